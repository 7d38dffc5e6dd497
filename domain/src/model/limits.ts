/** Sizes and rates above any real use. Input past them is refused. */
export const limits = {
  nameLength: 200,
  textLength: 4000,
  pointsPerBlock: 10_000,
  blocksPerOrder: 1000,
  photosPerRecord: 20,
  plotsPerBlock: 1000,
  changesPerBatch: 500,
  assignmentsPerPlanChange: 2000,
  outagesPerResource: 200,
  contractorsPerCustomer: 100,
  quantity: 10_000_000,
  bodyBytes: 4 * 1024 * 1024,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 70_000_000,
  jsonDepth: 16,
  /** More than a full body of boundary points has. */
  listItemsPerBody: 200_000,
  /** The address and the headers together. Both hold a position for each of a customer's contractors. */
  headerBytes: 64 * 1024,
  callsPerPersonMinute: 20_000,
  /** Sign-ins and health checks, which come without a session. */
  openCallsPerAddressMinute: 6000,
  wrongCodeMinutes: 15,
  wrongCodesPerPerson: 10,
  wrongCodesPerAddress: 500,
} as const;
