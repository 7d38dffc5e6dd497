export * from './measurePlan';
export * from './proposePlan';
export type * from './types';
