import { isPlanner } from '@standmark/domain';
import { later } from './later';
import type { Routes, TabSpec } from './types';

export const planTab: TabSpec = {
  name: 'Plan',
  icon: 'calendar',
  root: later('PlanScreen'),
  isFor: isPlanner,
};

export const planRoutes: Routes = {
  Assign: {
    component: later('AssignScreen'),
    path: 'assign',
    isForm: true,
    isFor: isPlanner,
  },
  ProposePlan: {
    component: later('ProposePlanScreen'),
    path: 'propose',
    isForm: true,
    isFor: isPlanner,
  },
};
