// What the server reads from a file. Nothing of it is stored until the user saves.
import { z } from 'zod';
import { splitRow } from '../model/inputs';
import { day, point } from '../model/values';

const text = z.string();
const number = z.number();

/** A coordinate system as people give it: "27700" or "EPSG:27700". A blank is none. */
export const epsgCode = z
  .string()
  .trim()
  .regex(/^((EPSG)?[:\s]*\d{4,6})?$/i, 'Give an EPSG code as a number, such as 27700')
  .transform((code) => Number(code.replace(/\D/g, '')) || undefined);

const previewBlock = z.object({
  /** The index in the layer. The parts of a multi-part shape share it. */
  feature: number,
  attributes: z.record(text, z.union([text, number, z.boolean(), z.null()])),
  boundary: z.array(point),
  holes: z.array(z.array(point)),
  areaHa: number,
  /** Why this cannot be a block. */
  problem: text.optional(),
  sliver: z.boolean().optional(),
  repaired: z.boolean().optional(),
  /** The straight line that closes a track whose ends lie far apart. */
  closingGapM: number.optional(),
});

const previewLayer = z.object({
  name: text,
  blocks: z.array(previewBlock),
  /** The coordinate system that the layer was read in. */
  crs: text.optional(),
  /** Why the layer has no blocks until `epsg` is given. */
  crsProblem: text.optional(),
});

export const boundaryPreview = z.object({
  layers: z.array(previewLayer),
  /** Files of other formats that lay beside a zip's Shapefiles. */
  skippedFiles: z.array(text).optional(),
});

const productionDay = z.object({
  /** Null for stems or loads without a date. */
  date: day.nullable(),
  count: number,
  m3sob: number,
  /** Estimated from the time stamps. */
  hours: number.optional(),
  itemKeys: text,
  split: z.array(splitRow),
});

const productionSite = z.object({
  name: text,
  stems: number.optional(),
  logs: number.optional(),
  loads: number.optional(),
  m3sob: number,
  m3sub: number,
  split: z.array(splitRow),
  machineKey: text,
  machineName: text,
  /** Only what no work log holds yet. The figures above cover the whole file. */
  days: z.array(productionDay),
  alreadyLogged: z.object({ count: number, m3sob: number }),
  /** Logs or partial loads for which the file gives no volume over bark. */
  withoutVolume: number,
  /** For stems or loads without a date. */
  suggestedDate: day.optional(),
  /** An even sample of the new stems' positions. */
  positions: z.array(point),
});

export const productionPreview = z.object({
  kind: z.enum(['hpr', 'fpr']),
  objects: z.array(productionSite),
});

export type PreviewBlock = z.infer<typeof previewBlock>;
export type PreviewLayer = z.infer<typeof previewLayer>;
export type BoundaryPreview = z.infer<typeof boundaryPreview>;
export type ProductionDay = z.infer<typeof productionDay>;
export type ProductionSite = z.infer<typeof productionSite>;
export type ProductionPreview = z.infer<typeof productionPreview>;
export type ProductionKind = ProductionPreview['kind'];
