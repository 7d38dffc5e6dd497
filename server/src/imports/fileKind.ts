// What a file is, by its first bytes. Phones and mail programs rename files.
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const HEAD_BYTES = 16_384;

const signatures = {
  zip: /^PK[\x03\x05]/,
  gpkg: /^SQLite format 3\0/,
  shp: /^\0\0\x27\x0a/,
  geojson: /^(\xef\xbb\xbf)?\s*\{/,
  utf16: /^(\xff\xfe|\xfe\xff)/,
  hpr: /<(\w+:)?HarvestedProduction[\s>]/,
  fpr: /<(\w+:)?ForwardedProduction[\s>]/,
  kml: /<(\w+:)?kml[\s>]/,
  gpx: /<gpx[\s>]/,
};
export type FileKind = keyof typeof signatures;

export const headOf = (path: string) => buffer(createReadStream(path, { end: HEAD_BYTES }));

export async function kindOf(path: string) {
  const head = (await headOf(path)).toString('latin1');
  return (Object.keys(signatures) as FileKind[]).find((kind) => signatures[kind].test(head));
}
