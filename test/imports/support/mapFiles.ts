// Small GIS files, written without GDAL, so that the reader is not checked against itself.
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { fileOf } from './upload';

/** A closed clockwise ring. */
export const box = (x, y, width, height = width) => [
  [x, y],
  [x, y + height],
  [x + width, y + height],
  [x + width, y],
  [x, y],
];

export async function zipOf(name, members, options = {}) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [path, content] of Object.entries(members))
    await zip.add(path, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  return fileOf(name, await zip.close());
}

const ints = (...values) => Buffer.from(Int32Array.from(values).buffer);
const bigEndian = (...values) => ints(...values).swap32();
const doubles = (values) => Buffer.from(Float64Array.from(values).buffer);
const POLYGON = 5;

function extentOf(points) {
  const edge = (pick, axis) =>
    points.reduce((best, point) => pick(best, point[axis]), points[0][axis]);
  return doubles([edge(Math.min, 0), edge(Math.min, 1), edge(Math.max, 0), edge(Math.max, 1)]);
}

function shpRecord({ rings }, index) {
  const points = rings.flat();
  const starts = rings.map((_, ring) => rings.slice(0, ring).flat().length);
  const body = Buffer.concat([
    ints(POLYGON),
    extentOf(points),
    ints(rings.length, points.length, ...starts),
    doubles(points.flat()),
  ]);
  return Buffer.concat([bigEndian(index + 1, body.length / 2), body]);
}

/** One text field, NAME, in Latin-1, which only the header's byte 29 tells. */
function dbfOf(names) {
  const width = 40;
  const header = Buffer.alloc(64);
  header[0] = 3;
  header.writeUInt32LE(names.length, 4);
  header.writeUInt16LE(header.length + 1, 8);
  header.writeUInt16LE(width + 1, 10);
  header[29] = 0x57;
  header.write('NAME', 32);
  header.write('C', 43);
  header[48] = width;
  const rows = names.map((name) => ` ${name.padEnd(width)}`).join('');
  return Buffer.concat([header, Buffer.from(`\r${rows}`, 'latin1')]);
}

/** The members of a zipped Shapefile of `{ name, rings }` shapes. */
export function shapefile(base, shapes, prj?) {
  const records = shapes.map(shpRecord);
  const withHeader = (parts) =>
    Buffer.concat([
      bigEndian(9994, 0, 0, 0, 0, 0, 50 + Buffer.concat(parts).length / 2),
      ints(1000, POLYGON),
      extentOf(shapes.flatMap(({ rings }) => rings.flat())),
      doubles([0, 0, 0, 0]),
      ...parts,
    ]);
  let end = 100;
  const index = records.map(({ length }) =>
    bigEndian(((end += length) - length) / 2, length / 2 - 4),
  );
  return {
    [`${base}.shp`]: withHeader(records),
    [`${base}.shx`]: withHeader(index),
    [`${base}.dbf`]: dbfOf(shapes.map(({ name }) => name)),
    ...(prj && { [`${base}.prj`]: prj }),
  };
}

const mercator = (datum, spheroid, [lat, lng, scale, east, north]) =>
  `PROJCS["Grid",GEOGCS["GCS_${datum}",DATUM["D_${datum}",SPHEROID[${spheroid}]],PRIMEM["Greenwich",0],` +
  `UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["Latitude_Of_Origin",${lat}],` +
  `PARAMETER["Central_Meridian",${lng}],PARAMETER["Scale_Factor",${scale}],PARAMETER["False_Easting",${east}],` +
  `PARAMETER["False_Northing",${north}],UNIT["Meter",1]]`;

export const utmPrj = (datum = 'ETRS_1989', meridian = 27) =>
  mercator(datum, '"GRS_1980",6378137,298.257222101', [0, meridian, 0.9996, 500_000, 0]);
export const britishPrj = (datum) =>
  mercator(datum, '"Airy_1830",6377563.396,299.3249646', [49, -2, 0.9996012717, 400_000, -100_000]);

export const geoJson = (geometries, more = {}) =>
  JSON.stringify({
    type: 'FeatureCollection',
    ...more,
    features: Object.entries(geometries).map(([name, geometry]) => ({
      type: 'Feature',
      properties: { name },
      geometry,
    })),
  });
export const polygon = (...coordinates) => ({ type: 'Polygon', coordinates });

export const placemark = (code, ring) => `<Placemark>
  <ExtendedData><Data name="stand"><value>${code}</value></Data></ExtendedData>
  <Polygon><outerBoundaryIs><LinearRing>
    <coordinates>${ring.join('\n')}</coordinates>
  </LinearRing></outerBoundaryIs></Polygon>
</Placemark>`;

export const kml = (content) => `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;

export function gpxTrack(...segments) {
  const points = (line) =>
    line.map(([lng, lat]) => `<trkpt lat="${lat}" lon="${lng}"/>`).join('\n');
  const track = segments.map((line) => `<trkseg>${points(line)}</trkseg>`).join('');
  return `<gpx version="1.1"><trk><name>Walk</name>${track}</trk></gpx>`;
}
