import { isPlanner } from '@standmark/domain';
import { PlanScreen } from '@screens/Plan/PlanScreen';
import type { Routes, TabSpec } from './types';

export const planTab: TabSpec = {
  name: 'Plan',
  icon: 'calendar',
  root: PlanScreen,
  isFor: isPlanner,
};

export const planRoutes: Routes = {};
