import { later } from './later';
import type { Routes } from './types';

export const blockRoutes: Routes = {
  Block: {
    component: later('BlockScreen'),
    path: 'block/:blockId',
  },
  WorkLog: {
    component: later('WorkLogScreen'),
    path: 'block/:blockId/log',
    isForm: true,
  },
  Plot: {
    component: later('PlotScreen'),
    path: 'block/:blockId/plot',
    isForm: true,
  },
  Note: {
    component: later('NoteScreen'),
    path: 'block/:blockId/note',
    isForm: true,
  },
};
