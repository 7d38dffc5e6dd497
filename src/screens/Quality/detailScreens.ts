// Loaded as one part: what separate parts share would be moved into the first bundle.
export { AssessmentScreen } from './AssessmentScreen';
export { BlockQualityScreen } from './BlockQualityScreen';
export { ExportsScreen } from './ExportsScreen';
export { OverviewScreen } from './OverviewScreen';
