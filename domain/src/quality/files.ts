/** The formats of the files that the server makes, by their extension. */
export const mediaTypes = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  geojson: 'application/geo+json',
} as const;

export type ReportFormat = keyof typeof mediaTypes;
