import { isPlanner } from '@standmark/domain';
import { MoreScreen } from '@screens/More/MoreScreen';
import { ResourceScreen } from '@screens/More/ResourceScreen';
import { ResourcesScreen } from '@screens/More/ResourcesScreen';
import type { Routes, TabSpec } from './types';

export const moreTab: TabSpec = {
  name: 'More',
  icon: 'menu',
  root: MoreScreen,
  isList: true,
  isFor: () => true,
};

export const moreRoutes: Routes = {
  Resources: { component: ResourcesScreen, path: 'resources', isFor: isPlanner },
  Resource: { component: ResourceScreen, path: 'resource', isForm: true, isFor: isPlanner },
};
