export type TabName = 'Orders' | 'Plan' | 'Map' | 'Quality' | 'More';

/** A form opened from "Not sent" starts from that change's values, and replaces it when saved. */
interface Fixing {
  fixChangeId?: string;
}

/** Every screen that can be opened within a tab, with the parameters that it gets as props. */
export interface ScreenParams {
  Order: { orderId: string } & Fixing;
  OrderEditor: {
    orderId?: string;
    copyOf?: string;
    reworkOf?: string;
    step?: 'blocks' | 'preview';
  } & Fixing;
  DraftBlock: { orderId: string; blockId?: string } & Fixing;

  /** `blockIds` is a comma-separated list; `orderId` stands for that order's unassigned blocks. */
  Assign: {
    blockIds?: string;
    orderId?: string;
    resourceId?: string;
    assignmentId?: string;
  } & Fixing;
  ProposePlan: { orderId?: string; replanResourceId?: string };

  Block: { blockId: string };
  WorkLog: { blockId: string; logId?: string } & Fixing;
  Note: { blockId: string; noteId?: string } & Fixing;

  Plot: { blockId: string; plotId?: string } & Fixing;
  Assessment: { blockId: string } & Fixing;
  BlockQuality: { blockId: string };
  QualityOverview: object;

  MachineFile: { blockId: string };

  Exports: object;

  Company: object;
  Customers: object;
  Resources: object;
  Resource: { resourceId?: string } & Fixing;

  Sync: object;
}

export type ScreenName = keyof ScreenParams;
