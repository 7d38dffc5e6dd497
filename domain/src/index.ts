export * from './access/actor';
export * from './access/audience';
export * from './access/stamps';
export * from './calendar';
export * from './input/codes';
export * from './input/numbers';
export * from './lists';
export * from './model/enums';
export * from './model/inputs';
export * from './model/limits';
export * from './model/messages';
export * from './model/payloads';
export * from './model/protocol';
export * from './model/records';
export * from './model/refusal';
export * from './model/states';
export {
  day as daySchema,
  id as idSchema,
  point as pointSchema,
  withoutNulls,
  type LatLng,
} from './model/values';
export * from './records/overlay';
export * from './records/records';
export * from './records/recordSet';
export * from './rules/applyChange';
export { assessmentChange } from './rules/assessments';
export { replaceLinkCode } from './rules/company';
export { removeWithChildren, type Context, type Situation } from './rules/context';
export * from './rules/customers';
export { markPhotoUploaded, ownPhoto } from './rules/entries';
export * from './rules/membership';
export { unassignedBlocks } from './rules/orderMoves';
export * from './rules/requests';
export { needsRework } from './rules/rework';
export * from './fieldwork';
export * from './geometry';
export * from './imports';
export * from './optimiser';
export * from './orders';
export * from './planning';
export * from './quality';
