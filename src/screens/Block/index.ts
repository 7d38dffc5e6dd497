export { BlockScreen } from './BlockScreen';
export { NoteScreen } from './NoteScreen';
export { PlotScreen } from './PlotScreen';
export { WorkLogScreen } from './WorkLogScreen';
