import { later } from './later';
import type { Routes } from './types';

export const syncRoutes: Routes = {
  Sync: {
    component: later('SyncScreen'),
    path: 'sync',
  },
};
