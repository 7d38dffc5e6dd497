export const MEGABYTE = 1024 * 1024;

/** Sizes above any real file. A file past them is refused. */
export const importLimits = {
  uploadMb: { boundaries: 50, production: 300 },
  /** Nothing moves on the connection while a file waits for its turn and is read. */
  waitMs: 240_000,
  unpackedMb: 250,
  filesInZip: 2000,
  layers: 200,
  shapes: 100_000,
  points: 3_000_000,
  xmlDepth: 64,
  /** Stems or loads. */
  items: 1_000_000,
  sites: 500,
  daysPerSite: 400,
  shiftsPerDay: 50,
  /** With these two, an imported log stays under 300 KB. */
  keyListLength: 200_000,
  splitRows: 150,
  splitNameLength: 80,
} as const;

export type ImportKind = keyof typeof importLimits.uploadMb;

export const overUploadLimit = (kind: ImportKind) =>
  `The file is too large: the limit is ${importLimits.uploadMb[kind]} MB`;
