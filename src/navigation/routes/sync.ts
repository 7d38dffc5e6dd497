import { lazyScreen } from '@services/lazyScreen';
import type { Routes } from './types';

export const syncRoutes: Routes = {
  Sync: {
    component: lazyScreen(async () => (await import('@screens/Sync/SyncScreen')).SyncScreen),
    path: 'sync',
  },
};
