import type { Block, Order } from './records';

/** Sent and not rejected: its blocks can be planned, logged and measured. */
export const isLiveOrder = ({ status }: Order) => status !== 'draft' && status !== 'rejected';

export const isAccepted = ({ status }: Order) =>
  status === 'planned' || status === 'in_progress' || status === 'completed';

export const isShelved = (block: Block) => block.shelvedReason !== undefined;
