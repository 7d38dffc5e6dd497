import { isContractor } from '@standmark/domain';
import { lazyScreen } from '@services/lazyScreen';
import type { Routes } from './types';

export const importsRoutes: Routes = {
  MachineFile: {
    component: lazyScreen(
      async () => (await import('@screens/Imports/MachineFileScreen')).MachineFileScreen,
    ),
    path: 'machine-file/:blockId',
    isForm: true,
    isFor: isContractor,
  },
};
