export { AssignScreen } from './AssignScreen';
export { PlanScreen } from './PlanScreen';
export { ProposePlanScreen } from './ProposePlanScreen';
