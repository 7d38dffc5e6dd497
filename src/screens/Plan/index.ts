export { AssignScreen } from './AssignScreen';
export { PlanScreen } from './PlanScreen';
