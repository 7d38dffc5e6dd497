// What people enter. Forms, rules and the API all validate with these schemas.
import { z } from 'zod';
import { cleanRing, shapeProblem } from '../geometry/validity';
import { importLimits } from '../imports/importLimits';
import { parseKeys } from '../imports/keyRuns';
import { normaliseCode } from '../input/codes';
import * as enums from './enums';
import { limits } from './limits';
import { fieldMessages as say } from './messages';
import * as v from './values';

const inOrder = <T>(low: T | null | undefined, high: T | null | undefined) =>
  low == null || high == null || low <= high;
const at = (field: string, error: string) => ({ path: [field], error });

export const companyFields = z.object({
  name: v.name,
  businessId: v.name,
  country: v.name,
  modules: v.moduleList,
});
export const newCompany = companyFields.extend({ kind: v.choice(enums.companyKinds).optional() });
/** A private forest owner who phones has no business ID. */
export const managedCustomerFields = z.object({
  name: v.name,
  businessId: v.text.max(limits.nameLength, say.name_too_long).optional(),
  country: v.name.optional(),
});

export const userFields = z.object({
  name: v.name,
  role: v.choice(enums.roles),
  status: v.choice(enums.userStatuses),
  modules: v.moduleList.nullish(),
});

export const newInvite = z.object({
  role: v.choice(enums.roles),
  modules: v.moduleList.nullish(),
  /** Hands over a customer that has no account yet. */
  customerId: v.id.optional(),
});
const code = v.name.overwrite(normaliseCode);
export const inviteCodeFields = z.object({ code });
export const linkCodeFields = z.object({ linkCode: code });

export const period = z
  .object({ start: v.day, end: v.day })
  .refine(({ start, end }) => inOrder(start, end), at('end', say.end_before_start));
export type Period = z.infer<typeof period>;

export const resourceFields = z.object({
  name: v.name,
  type: v.choice(enums.resourceTypes),
  module: v.choice(enums.modules),
  status: v.choice(enums.resourceStatuses).optional(),
  dailyOutput: v.positiveAmount.nullish(),
  outputUnit: v.choice(enums.units).nullish(),
  /** ISO weekdays, Monday being 1. */
  workdays: v.weekdayList.nullish(),
  outages: z.array(period).max(limits.outagesPerResource).nullish(),
});

const targetFields = z
  .object({
    stemsPerHaMin: v.amount.nullish(),
    stemsPerHaMax: v.amount.nullish(),
    damagePctMax: v.between(0, 100, say.percent_range).nullish(),
    stripRoadMaxM: v.aboveZero(30, say.width_range).nullish(),
  })
  .refine(
    (targets) => inOrder(targets.stemsPerHaMin, targets.stemsPerHaMax),
    at('stemsPerHaMin', say.min_over_max),
  );

export const orderFields = z.object({
  workType: v.choice(enums.modules),
  dueDate: v.day,
  notes: v.text.optional(),
  targets: targetFields.optional(),
});
export const reasonFields = z.object({ reason: v.requiredText });

const ring = z.array(v.point, say.too_few_points).overwrite(cleanRing);
export const blockFields = z
  .object({
    name: v.name,
    /** Taken from the boundary when left out. */
    areaHa: v.aboveZero(10_000, say.area_range).optional(),
    boundary: ring,
    holes: z.array(ring).nullish(),
    instructions: v.text.nullish(),
    expectedQuantity: v.positiveAmount.nullish(),
    expectedUnit: v.choice(enums.units).nullish(),
    workableFrom: v.day.nullish(),
    workableUntil: v.day.nullish(),
  })
  .refine(
    (block) => inOrder(block.workableFrom, block.workableUntil),
    at('workableUntil', say.end_before_start),
  )
  .superRefine((block, context) => {
    const problem = shapeProblem(block);
    if (problem) context.addIssue({ code: 'custom', path: ['boundary'], message: say[problem] });
  });

export const assignmentFields = period.safeExtend({
  resourceId: v.id,
  sequence: v.amount.int(say.not_whole).optional(),
  /** A proposed plan leaves pinned work where it is. */
  pinned: z.boolean().nullish(),
});

export const photoFields = z.object({
  takenAt: v.instant.optional(),
  lat: v.latitude.nullish(),
  lng: v.longitude.nullish(),
});
export const newPhoto = photoFields.extend({ id: v.id });
export type NewPhoto = z.infer<typeof newPhoto>;

export const attachmentFields = z.object({
  photoIds: v.idList(limits.photosPerRecord, say.too_many_photos).optional(),
  /** Time and place of photos in `photoIds`, to save a change per photo. */
  photos: z.array(newPhoto).max(limits.photosPerRecord, say.too_many_photos).optional(),
});

export const workLogFields = attachmentFields
  .extend({
    date: v.day,
    hours: v.aboveZero(24, say.hours_range),
    quantity: v.amount,
    unit: v.choice(enums.units).optional(),
    stage: v.choice(enums.stages).nullish(),
    resourceId: v.id.nullish(),
  })
  .refine(
    (log) => log.unit !== 'seedlings' || Number.isInteger(log.quantity),
    at('quantity', say.not_whole),
  );

const splitName = v.text.max(importLimits.splitNameLength);
export const splitRow = z.object({ species: splitName, product: splitName, m3sob: v.amount });
export type SplitRow = z.infer<typeof splitRow>;

/** A log with what a machine file adds. No form has these fields, so a correction keeps them. */
export const importedLogFields = workLogFields
  .safeExtend({
    machineKey: v.name.optional(),
    itemKeys: z
      .string()
      .max(importLimits.keyListLength, { abort: true })
      .refine(parseKeys, 'List the keys in rising order, as in 7,500+100x3')
      .optional(),
    split: z.array(splitRow).max(importLimits.splitRows).optional(),
  })
  .refine(
    (log) => (log.machineKey === undefined) === (log.itemKeys === undefined),
    at('itemKeys', 'Give both machineKey and itemKeys'),
  );

const stems = v.between(0, 500, say.stems_range).int(say.not_whole);
export const plotFields = attachmentFields
  .extend({
    lat: v.latitude,
    lng: v.longitude,
    accuracyM: v.amount.nullish(),
    radiusM: v.between(1, 20, say.radius_range),
    stemCount: stems,
    meanHeightM: v.between(0, 60, say.height_range),
    damagedStems: stems,
    stripRoadWidthM: v.aboveZero(30, say.width_range).nullish(),
    notes: v.text.optional(),
  })
  .refine(
    (plot) => plot.stemCount < 0 || plot.damagedStems <= plot.stemCount,
    at('damagedStems', say.damaged_over_count),
  );

export const assessmentFields = z.object({
  verdict: v.choice(enums.verdicts),
  comment: v.text.optional(),
});

export const noteFields = attachmentFields
  .extend({
    text: v.requiredText,
    kind: v.choice(enums.noteKinds).nullish(),
    lat: v.latitude.nullish(),
    lng: v.longitude.nullish(),
    internal: z.boolean().nullish(),
  })
  .refine((note) => (note.lat == null) === (note.lng == null), at('lat', say.position_incomplete));
