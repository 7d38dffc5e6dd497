// An order and all under it, which live in the contractor's space.
import * as domain from '@standmark/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision as real,
  foreignKey,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { instant, oneOf } from './columns';
import { keyedBySpace, recordKey } from './companyTables';

interface Keyed {
  spaceId: PgColumn;
  id: PgColumn;
}

/** The key, the foreign key and the index of a table whose rows belong to a parent. */
const childOf = (
  parent: Keyed,
  name: string,
  t: Keyed & { spaceId: ExtraConfigColumn },
  parentId: ExtraConfigColumn,
) => [
  keyedBySpace(t),
  foreignKey({
    name: `${name}_fk`,
    columns: [t.spaceId, parentId],
    foreignColumns: [parent.spaceId, parent.id],
  }),
  index(name).on(t.spaceId, parentId),
];

const authorship = () => ({
  byCompanyId: uuid().notNull(),
  userId: uuid().notNull(),
  userName: text().notNull(),
  createdAt: instant().notNull(),
});
const entry = () => ({
  ...recordKey(),
  blockId: uuid().notNull(),
  ...authorship(),
  photoIds: uuid().array().notNull(),
});

export const orders = pgTable(
  'orders',
  {
    ...recordKey(),
    customerId: uuid().notNull(),
    contractorId: uuid().notNull(),
    number: integer(),
    workType: text({ enum: domain.modules }).notNull(),
    dueDate: date().notNull(),
    notes: text().notNull(),
    targets: jsonb().notNull(),
    status: text({ enum: domain.orderStatuses }).notNull(),
    rejectReason: text(),
    recordedBy: text(),
    reworkOf: uuid(),
    updatedAt: instant().notNull(),
  },
  (t) => [
    keyedBySpace(t),
    uniqueIndex('orders_by_number').on(t.spaceId, t.number),
    index('orders_by_customer').on(t.spaceId, t.customerId),
    oneOf('order_work_type', t.workType, domain.modules),
    oneOf('order_status', t.status, domain.orderStatuses),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    ...recordKey(),
    orderId: uuid().notNull(),
    name: text().notNull(),
    areaHa: real().notNull(),
    boundary: json().notNull(),
    holes: json(),
    state: text({ enum: domain.blockStates }).notNull(),
    instructions: text(),
    expectedQuantity: real(),
    expectedUnit: text({ enum: domain.units }),
    workableFrom: date(),
    workableUntil: date(),
    shelvedReason: text(),
    reworkOrderId: uuid(),
  },
  (t) => [
    ...childOf(orders, 'blocks_by_order', t, t.orderId),
    oneOf('block_state', t.state, domain.blockStates),
    check('block_area', sql`${t.areaHa} > 0 and ${t.areaHa} <= 10000`),
  ],
);

export const assignments = pgTable(
  'assignments',
  {
    ...recordKey(),
    orderId: uuid().notNull(),
    blockId: uuid().notNull(),
    /** No foreign key: past work outlives a deleted resource. */
    resourceId: uuid().notNull(),
    resourceName: text().notNull(),
    start: date().notNull(),
    end: date().notNull(),
    sequence: integer().notNull(),
    pinned: boolean(),
  },
  (t) => [
    ...childOf(blocks, 'assignments_by_block', t, t.blockId),
    index('assignments_by_order').on(t.spaceId, t.orderId),
    index('assignments_by_resource').on(t.spaceId, t.resourceId, t.end),
    check('assignment_dates', sql`${t.end} >= ${t.start}`),
  ],
);

export const workLogs = pgTable(
  'work_logs',
  {
    ...entry(),
    date: date().notNull(),
    hours: real().notNull(),
    quantity: real().notNull(),
    unit: text({ enum: domain.units }).notNull(),
    stage: text({ enum: domain.stages }),
    resourceId: uuid(),
    resourceName: text(),
    machineKey: text(),
    itemKeys: text(),
    split: json(),
  },
  (t) => [
    ...childOf(blocks, 'work_logs_by_block', t, t.blockId),
    index('work_logs_by_machine').on(t.spaceId, t.machineKey),
    oneOf('work_log_unit', t.unit, domain.units),
    oneOf('work_log_stage', t.stage, domain.stages),
    check('work_log_amounts', sql`${t.hours} > 0 and ${t.hours} <= 24 and ${t.quantity} >= 0`),
  ],
);

export const qualityPlots = pgTable(
  'quality_plots',
  {
    ...entry(),
    lat: real().notNull(),
    lng: real().notNull(),
    accuracyM: real(),
    radiusM: real().notNull(),
    stemCount: integer().notNull(),
    meanHeightM: real().notNull(),
    damagedStems: integer().notNull(),
    stripRoadWidthM: real(),
    stemsPerHa: real().notNull(),
    notes: text().notNull(),
    revision: integer().notNull(),
  },
  (t) => [
    ...childOf(blocks, 'quality_plots_by_block', t, t.blockId),
    check('plot_radius', sql`${t.radiusM} between 1 and 20`),
    check(
      'plot_stems',
      sql`${t.stemCount} between 0 and 500 and ${t.damagedStems} between 0 and ${t.stemCount}`,
    ),
    check('plot_height', sql`${t.meanHeightM} between 0 and 60`),
  ],
);

export const assessments = pgTable(
  'assessments',
  {
    ...recordKey(),
    blockId: uuid().notNull(),
    byUserId: uuid().notNull(),
    byUserName: text().notNull(),
    avgStemsPerHa: real().notNull(),
    damagePct: real().notNull(),
    avgStripRoadM: real(),
    plotCount: integer().notNull(),
    plotIds: uuid().array().notNull(),
    targets: jsonb().notNull(),
    verdict: text({ enum: domain.verdicts }).notNull(),
    comment: text().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    keyedBySpace(t),
    foreignKey({
      name: 'assessments_by_block_fk',
      columns: [t.spaceId, t.blockId],
      foreignColumns: [blocks.spaceId, blocks.id],
    }),
    uniqueIndex('one_assessment_per_block').on(t.spaceId, t.blockId),
    oneOf('assessment_verdict', t.verdict, domain.verdicts),
    check('assessment_plots', sql`${t.plotCount} >= 3`),
  ],
);

export const notes = pgTable(
  'notes',
  {
    ...entry(),
    text: text().notNull(),
    kind: text({ enum: domain.noteKinds }),
    lat: real(),
    lng: real(),
    internal: boolean(),
    receivedAt: instant().notNull(),
  },
  (t) => [
    ...childOf(blocks, 'notes_by_block', t, t.blockId),
    oneOf('note_kind', t.kind, domain.noteKinds),
  ],
);

export const photos = pgTable(
  'photos',
  {
    ...recordKey(),
    userId: uuid().notNull(),
    blockId: uuid(),
    ownerEntity: text({ enum: domain.photoOwners }),
    ownerId: uuid(),
    remoteKey: text(),
    takenAt: instant().notNull(),
    lat: real(),
    lng: real(),
  },
  (t) => childOf(blocks, 'photos_by_block', t, t.blockId),
);

export const events = pgTable(
  'events',
  {
    ...recordKey(),
    orderId: uuid().notNull(),
    blockId: uuid(),
    kind: text({ enum: domain.eventKinds }).notNull(),
    detail: jsonb(),
    ...authorship(),
    receivedAt: instant().notNull(),
  },
  (t) => [
    ...childOf(orders, 'events_by_order', t, t.orderId),
    index('events_by_block').on(t.spaceId, t.blockId),
  ],
);
