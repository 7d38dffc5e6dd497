// The screens that a browser fetches after the first load. They are one part, since whatever two parts
// share, such as the gesture libraries, would move into the first load.
export { BlockScreen } from './Block/BlockScreen';
export { NoteScreen } from './Block/NoteScreen';
export { PlotScreen } from './Block/PlotScreen';
export { WorkLogScreen } from './Block/WorkLogScreen';
export { MachineFileScreen } from './Imports/MachineFileScreen';
export { MapScreen } from './Map/MapScreen';
export { CompanyScreen } from './More/CompanyScreen';
export { CustomersScreen } from './More/CustomersScreen';
export { MoreScreen } from './More/MoreScreen';
export { ResourceScreen } from './More/ResourceScreen';
export { ResourcesScreen } from './More/ResourcesScreen';
export { DraftBlockScreen } from './Orders/DraftBlockScreen';
export { OrderEditorScreen } from './Orders/OrderEditorScreen';
export { OrderScreen } from './Orders/OrderScreen';
export { AssignScreen } from './Plan/AssignScreen';
export { PlanScreen } from './Plan/PlanScreen';
export { ProposePlanScreen } from './Plan/ProposePlanScreen';
export { AssessmentScreen } from './Quality/AssessmentScreen';
export { BlockQualityScreen } from './Quality/BlockQualityScreen';
export { ExportsScreen } from './Quality/ExportsScreen';
export { OverviewScreen } from './Quality/OverviewScreen';
export { QualityScreen } from './Quality/QualityScreen';
export { SyncScreen } from './Sync/SyncScreen';
