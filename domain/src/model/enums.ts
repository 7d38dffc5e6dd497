export const modules = ['harvesting', 'management', 'improvement'] as const;
export const companyKinds = ['contractor', 'customer'] as const;
export const roles = ['admin', 'planner', 'field', 'customer_inspector'] as const;
export const userStatuses = ['active', 'deactivated'] as const;
export const resourceTypes = ['harvester', 'forwarder', 'crew', 'other'] as const;
export const resourceStatuses = ['active', 'inactive'] as const;
export const orderStatuses = [
  'draft',
  'received',
  'planned',
  'in_progress',
  'completed',
  'rejected',
] as const;
/** In the order that a block passes through them. */
export const blockStates = ['open', 'assigned', 'in_progress', 'done', 'assessed'] as const;
export const units = ['m3', 'ha', 'seedlings'] as const;
export const stages = ['cut', 'roadside'] as const;
export const verdicts = ['accepted', 'accepted_remarks', 'rejected'] as const;
export const noteKinds = ['landing', 'access', 'hazard', 'protected'] as const;
export const photoOwners = ['workLog', 'qualityPlot', 'note'] as const;
export const photoSizes = ['full', 'thumbnail'] as const;
export const eventKinds = [
  'order_sent',
  'order_recorded',
  'order_accepted',
  'order_rejected',
  'order_completed',
  'assigned',
  'moved',
  'unassigned',
  'block_started',
  'block_done',
  'block_shelved',
  'block_unshelved',
  'plot_edited',
  'plot_deleted',
  'assessed',
  'rework_ordered',
] as const;

export type Module = (typeof modules)[number];
export type CompanyKind = (typeof companyKinds)[number];
export type Role = (typeof roles)[number];
export type ResourceType = (typeof resourceTypes)[number];
export type OrderStatus = (typeof orderStatuses)[number];
export type BlockState = (typeof blockStates)[number];
export type Unit = (typeof units)[number];
export type Stage = (typeof stages)[number];
export type Verdict = (typeof verdicts)[number];
export type NoteKind = (typeof noteKinds)[number];
export type PhotoOwner = (typeof photoOwners)[number];
export type PhotoSize = (typeof photoSizes)[number];
export type EventKind = (typeof eventKinds)[number];

/** The units that work is logged in; the first is the default. */
export const unitsOf: Record<Module, readonly [Unit, ...Unit[]]> = {
  harvesting: ['m3'],
  management: ['ha', 'seedlings'],
  improvement: ['seedlings', 'ha'],
};

export const rolesOf: Record<CompanyKind, readonly Role[]> = {
  contractor: ['admin', 'planner', 'field'],
  customer: ['admin', 'customer_inspector'],
};

export const hasReached = (state: BlockState, wanted: BlockState) =>
  blockStates.indexOf(state) >= blockStates.indexOf(wanted);
