import { dirname } from 'node:path';
import {
  importLimits,
  refusal,
  ringsOf,
  type BoundaryPreview,
  type PreviewLayer,
} from '@standmark/domain';
import { kindOf } from '../fileKind';
import { checkCount, damaged, notUtf8, unreadable } from '../problems';
import type { Job } from '../protocol';
import { unpack, type Source } from './archive';
import { blocksOf } from './blocks';
import type { Crs } from './gdal';
import { readGeoJson, readGeoPackage, readShapefile } from './gisFormats';
import { crsNamed } from './placement';
import { readGpx, readKml } from './xmlFormats';

const FORMATS = 'zipped Shapefile, GeoPackage, GeoJSON, KML, KMZ or GPX';

const readers = {
  shp: readShapefile,
  gpkg: readGeoPackage,
  geojson: readGeoJson,
  kml: readKml,
  gpx: readGpx,
};

const askForCrs = (problem: string) => {
  const message = `${problem}. Give the coordinate system’s EPSG code`;
  return refusal('crs_required', { message, fields: { epsg: message } });
};

/** In a project folder with Shapefiles, other map files are usually copies made for viewing. */
async function sourcesIn(upload: Source): Promise<{ sources: Source[]; skipped?: Source[] }> {
  const kind = await kindOf(upload.path);
  if (kind === 'shp')
    throw unreadable('A Shapefile has several parts. Zip the .shp with its .dbf, .shx and .prj');
  if (kind === 'hpr' || kind === 'fpr')
    throw unreadable(
      `This is a machine file, which is imported on a block. Choose a ${FORMATS} file`,
    );
  if (!kind) throw unreadable(`This format is not supported. Choose a ${FORMATS} file`);
  if (kind !== 'zip') return { sources: [upload] };
  const members = await unpack(upload.path);
  if (members.length === 0)
    throw unreadable('The zip holds no Shapefile (.shp), GeoPackage, GeoJSON, KML or GPX file');
  const shapefiles = members.filter(({ path }) => path.endsWith('.shp'));
  if (shapefiles.length === 0) return { sources: members };
  return { sources: shapefiles, skipped: members.filter((each) => !shapefiles.includes(each)) };
}

async function layersOf(source: Source, fallback: Crs | undefined) {
  const kind = await kindOf(source.path);
  if (kind === 'utf16') throw notUtf8();
  if (!kind || kind === 'zip' || kind === 'hpr' || kind === 'fpr')
    throw damaged(`“${source.fileName}”`);
  return readers[kind](source, fallback);
}

export async function readBoundaries({ epsg, ...upload }: Job): Promise<BoundaryPreview> {
  const { sources, skipped = [] } = await sourcesIn(upload);
  const fallback = epsg ? await crsNamed(`EPSG:${epsg}`, dirname(upload.path)) : undefined;
  if (epsg && !fallback) throw askForCrs(`EPSG:${epsg} is not a known coordinate system`);

  const layers: PreviewLayer[] = [];
  let [shapes, points] = [0, 0];
  for (const source of sources) {
    for (const { features, isWalked, ...layer } of await layersOf(source, fallback)) {
      checkCount((shapes += features.length), importLimits.shapes, 'shapes');
      const blocks = blocksOf(features, isWalked);
      for (const ring of blocks.flatMap(ringsOf)) points += ring.length;
      checkCount(points, importLimits.points, 'points');
      if (blocks.length > 0 || layer.crsProblem) layers.push({ ...layer, blocks });
      checkCount(layers.length, importLimits.layers, 'layers');
    }
  }
  const [first] = layers;
  if (!first) throw unreadable('The file holds no polygons or tracks that could be blocks');
  if (first.crsProblem && layers.every(({ crsProblem }) => crsProblem))
    throw askForCrs(first.crsProblem);
  const skippedFiles = skipped.map(({ fileName }) => fileName);
  return { layers, ...(skippedFiles.length > 0 && { skippedFiles }) };
}
