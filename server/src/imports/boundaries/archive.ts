import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, join, posix } from 'node:path';
import { Writable } from 'node:stream';
import { groupBy, importLimits, MEGABYTE } from '@standmark/domain';
import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { checkCount, damaged, tooLarge, unreadable } from '../problems';

export interface Source {
  path: string;
  fileName: string;
}

const mainParts = ['.shp', '.gpkg', '.geojson', '.json', '.kml', '.gpx'];
const sideParts = ['.shx', '.dbf', '.prj', '.cpg'];

const brokenZip = () => Promise.reject(damaged('The zip file'));

async function listMembers(path: string) {
  // The reader stops at a member's stated size, so the stated sizes can be trusted.
  const zip = new ZipReader(new Uint8ArrayReader(new Uint8Array(await readFile(path))), {
    checkSignature: true,
    useWebWorkers: false,
  });
  const entries = await zip.getEntries().catch(brokenZip);
  checkCount(entries.length, importLimits.filesInZip, 'files');
  if (entries.some(({ encrypted }) => encrypted))
    throw unreadable('The zip file has a password. Zip the files again without one');
  const bytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (bytes > importLimits.unpackedMb * MEGABYTE)
    throw tooLarge(`the limit is ${importLimits.unpackedMb} MB unpacked`);
  return entries.flatMap((entry) => {
    const { dir, base, name, ext } = posix.parse(entry.filename.replaceAll('\\', '/'));
    const extension = ext.toLowerCase();
    // macOS adds a "._" twin of every file.
    const isWanted = [...mainParts, ...sideParts].includes(extension) && !name.startsWith('._');
    const family = `${dir}/${name}`.toLowerCase();
    return isWanted && !entry.directory ? { entry, fileName: base, extension, family } : [];
  });
}

/** Unpacks the map files beside the zip, under numbers: no name in it decides where a file goes. */
export async function unpack(zipPath: string) {
  const sources: Source[] = [];
  const families = groupBy(await listMembers(zipPath), ({ family }) => family);
  for (const [number, members] of [...families.values()].entries()) {
    for (const { entry, fileName, extension } of members) {
      const path = join(dirname(zipPath), `${number}${extension}`);
      await entry.getData(Writable.toWeb(createWriteStream(path))).catch(brokenZip);
      if (mainParts.includes(extension)) sources.push({ path, fileName });
    }
  }
  return sources;
}
