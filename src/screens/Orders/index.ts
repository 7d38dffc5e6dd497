export { DraftBlockScreen } from './DraftBlockScreen';
export { OrderEditorScreen } from './OrderEditorScreen';
export { OrderScreen } from './OrderScreen';
