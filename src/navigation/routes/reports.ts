import { hasWork } from '@standmark/domain';
import { lazyScreen } from '@services/lazyScreen';
import type { Routes } from './types';

export const reportsRoutes: Routes = {
  Exports: {
    component: lazyScreen(
      async () => (await import('@screens/Quality/detailScreens')).ExportsScreen,
    ),
    path: 'exports',
    isFor: hasWork,
  },
};
