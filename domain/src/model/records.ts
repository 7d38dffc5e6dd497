// Records as they are stored and synced. A field without a value is left out.
import { z } from 'zod';
import * as enums from './enums';
import { period, splitRow } from './inputs';
import { day, id, instant, point } from './values';

const text = z.string();
const number = z.number();
const moduleList = z.array(z.enum(enums.modules));

const targets = z
  .object({
    stemsPerHaMin: number,
    stemsPerHaMax: number,
    damagePctMax: number,
    stripRoadMaxM: number,
  })
  .partial();

/** Names travel with what people enter, since the other side never gets the list of users. */
const entry = {
  id,
  blockId: id,
  byCompanyId: id,
  userId: id,
  userName: text,
  photoIds: z.array(id),
  createdAt: instant,
};

/** Parents come before their children. */
export const recordSchemas = {
  company: z.object({
    id,
    name: text,
    businessId: text,
    country: text,
    kind: z.enum(enums.companyKinds),
    modules: moduleList,
    linkCode: text.optional(),
    /** The contractor that keeps this customer until it has an account of its own. */
    managedBy: id.optional(),
    createdAt: instant,
  }),
  user: z.object({
    id,
    authSubject: text,
    name: text,
    companyId: id,
    role: z.enum(enums.roles),
    status: z.enum(enums.userStatuses),
    modules: moduleList.optional(),
  }),
  invite: z.object({
    id,
    code: text,
    companyId: id,
    role: z.enum(enums.roles),
    modules: moduleList.optional(),
    expiresAt: instant,
    usedBy: id.optional(),
    /** The contractor that hands `companyId` over with this invite. */
    handedOverBy: id.optional(),
  }),
  customerLink: z.object({ id, contractorId: id, customerId: id, createdAt: instant }),
  resource: z.object({
    id,
    companyId: id,
    name: text,
    type: z.enum(enums.resourceTypes),
    module: z.enum(enums.modules),
    status: z.enum(enums.resourceStatuses),
    dailyOutput: number.optional(),
    outputUnit: z.enum(enums.units).optional(),
    workdays: z.array(number).optional(),
    outages: z.array(period).optional(),
  }),
  order: z.object({
    id,
    customerId: id,
    contractorId: id,
    /** Given by the server when the order is sent. */
    number: number.optional(),
    workType: z.enum(enums.modules),
    dueDate: day,
    notes: text,
    targets,
    status: z.enum(enums.orderStatuses),
    rejectReason: text.optional(),
    /** The name of the planner who wrote the order for the customer. */
    recordedBy: text.optional(),
    reworkOf: id.optional(),
    updatedAt: instant,
  }),
  block: z.object({
    id,
    orderId: id,
    name: text,
    areaHa: number,
    boundary: z.array(point),
    holes: z.array(z.array(point)).optional(),
    state: z.enum(enums.blockStates),
    instructions: text.optional(),
    expectedQuantity: number.optional(),
    expectedUnit: z.enum(enums.units).optional(),
    workableFrom: day.optional(),
    workableUntil: day.optional(),
    shelvedReason: text.optional(),
    reworkOrderId: id.optional(),
  }),
  assignment: z.object({
    id,
    orderId: id,
    blockId: id,
    resourceId: id,
    resourceName: text,
    start: day,
    end: day,
    sequence: number,
    pinned: z.boolean().optional(),
  }),
  workLog: z.object({
    ...entry,
    date: day,
    /** Never sent to a customer. */
    hours: number.optional(),
    quantity: number,
    unit: z.enum(enums.units),
    stage: z.enum(enums.stages).optional(),
    resourceId: id.optional(),
    resourceName: text.optional(),
    /** From a machine file: the machine, the keys of its stems or loads, and what they gave. */
    machineKey: text.optional(),
    itemKeys: text.optional(),
    split: z.array(splitRow).optional(),
  }),
  qualityPlot: z.object({
    ...entry,
    lat: number,
    lng: number,
    accuracyM: number.optional(),
    radiusM: number,
    stemCount: number,
    meanHeightM: number,
    damagedStems: number,
    stripRoadWidthM: number.optional(),
    stemsPerHa: number,
    notes: text,
    /** Counts edits, so that an assessment can tell that a plot changed under it. */
    revision: number,
  }),
  assessment: z.object({
    id,
    blockId: id,
    byUserId: id,
    byUserName: text,
    avgStemsPerHa: number,
    damagePct: number,
    avgStripRoadM: number.optional(),
    plotCount: number,
    plotIds: z.array(id),
    targets,
    verdict: z.enum(enums.verdicts),
    comment: text,
    createdAt: instant,
  }),
  note: z.object({
    ...entry,
    text,
    kind: z.enum(enums.noteKinds).optional(),
    lat: number.optional(),
    lng: number.optional(),
    internal: z.boolean().optional(),
    receivedAt: instant,
  }),
  photo: z.object({
    id,
    userId: id,
    /** These three are set once a log, plot or note lists the photo. */
    blockId: id.optional(),
    ownerEntity: z.enum(enums.photoOwners).optional(),
    ownerId: id.optional(),
    /** Set once the file has reached the server. */
    remoteKey: text.optional(),
    takenAt: instant,
    lat: number.optional(),
    lng: number.optional(),
  }),
  event: z.object({
    id,
    orderId: id,
    blockId: id.optional(),
    kind: z.enum(enums.eventKinds),
    userId: id,
    userName: text,
    byCompanyId: id,
    detail: z
      .object({
        reason: text,
        resourceName: text,
        start: day,
        end: day,
        verdict: z.enum(enums.verdicts),
        before: z.record(text, number),
        after: z.record(text, number),
      })
      .partial()
      .optional(),
    /** When it was done, and when the server heard of it: days apart without a signal. */
    createdAt: instant,
    receivedAt: instant,
  }),
};

export type Entity = keyof typeof recordSchemas;
export type RecordMap = { [E in Entity]: z.infer<(typeof recordSchemas)[E]> };
export type RecordOf<E extends Entity> = RecordMap[E];
export const entities = Object.keys(recordSchemas) as Entity[];

export type Company = RecordOf<'company'>;
export type User = RecordOf<'user'>;
export type Invite = RecordOf<'invite'>;
export type CustomerLink = RecordOf<'customerLink'>;
export type Resource = RecordOf<'resource'>;
export type Order = RecordOf<'order'>;
export type Block = RecordOf<'block'>;
export type Assignment = RecordOf<'assignment'>;
export type WorkLog = RecordOf<'workLog'>;
export type QualityPlot = RecordOf<'qualityPlot'>;
export type Assessment = RecordOf<'assessment'>;
export type Note = RecordOf<'note'>;
export type Photo = RecordOf<'photo'>;
export type HistoryEvent = RecordOf<'event'>;
export type Targets = Order['targets'];

/** The signed-in person, who has no company or role until they create or join one. */
export const account = recordSchemas.user.extend({
  companyId: id.nullable(),
  role: z.enum(enums.roles).nullable(),
});
export type Account = z.infer<typeof account>;
