import { hasWork } from '@standmark/domain';
import { later } from './later';
import type { Routes } from './types';

export const reportsRoutes: Routes = {
  Exports: {
    component: later('ExportsScreen'),
    path: 'exports',
    isFor: hasWork,
  },
};
