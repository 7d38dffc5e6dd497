import { isContractor } from '@standmark/domain';
import { later } from './later';
import type { Routes } from './types';

export const importsRoutes: Routes = {
  MachineFile: {
    component: later('MachineFileScreen'),
    path: 'machine-file/:blockId',
    isForm: true,
    isFor: isContractor,
  },
};
