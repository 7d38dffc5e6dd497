import { lazyScreen } from '@services/lazyScreen';
import type { Routes } from './types';

// One bundle for all four, so that what they share stays out of the first one too.
const screens = () => import('@screens/Block');

export const blockRoutes: Routes = {
  Block: {
    component: lazyScreen(async () => (await screens()).BlockScreen),
    path: 'block/:blockId',
  },
  WorkLog: {
    component: lazyScreen(async () => (await screens()).WorkLogScreen),
    path: 'block/:blockId/log',
    isForm: true,
  },
  Plot: {
    component: lazyScreen(async () => (await screens()).PlotScreen),
    path: 'block/:blockId/plot',
    isForm: true,
  },
  Note: {
    component: lazyScreen(async () => (await screens()).NoteScreen),
    path: 'block/:blockId/note',
    isForm: true,
  },
};
