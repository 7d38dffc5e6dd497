import { isPlanner } from '@standmark/domain';
import { lazyScreen } from '@services/lazyScreen';
import type { Routes, TabSpec } from './types';

// One chunk for all three, since what two chunks share would move into the first load.
const screens = () => import('@screens/Plan');

export const planTab: TabSpec = {
  name: 'Plan',
  icon: 'calendar',
  root: lazyScreen(async () => (await screens()).PlanScreen),
  isFor: isPlanner,
};

export const planRoutes: Routes = {
  Assign: {
    component: lazyScreen(async () => (await screens()).AssignScreen),
    path: 'assign',
    isForm: true,
    isFor: isPlanner,
  },
  ProposePlan: {
    component: lazyScreen(async () => (await screens()).ProposePlanScreen),
    path: 'propose',
    isForm: true,
    isFor: isPlanner,
  },
};
