// GDAL runs in WebAssembly. It has no network, and sees only the folder of the file that it opens.
import { createRequire } from 'node:module';
import { dirname, relative } from 'node:path';
import type initGdalJs from 'gdal3.js';
import type { Feature } from './features';

/** The parts of PROJJSON that are read here. */
export interface CrsDescription {
  name?: string;
  datum?: { name: string; ellipsoid?: { semi_major_axis?: unknown; radius?: unknown } };
  datum_ensemble?: CrsDescription['datum'];
  base_crs?: CrsDescription;
  source_crs?: CrsDescription;
  components?: CrsDescription[];
  bbox?: Record<'south_latitude' | 'north_latitude' | 'west_longitude' | 'east_longitude', number>;
  usages?: Pick<CrsDescription, 'bbox'>[];
}

export interface Crs {
  wkt: string;
  projjson: CrsDescription;
}

interface LayerInfo {
  name: string;
  featureCount: number;
  geometryFields: { type: string; coordinateSystem?: Crs | null }[];
}

const require = createRequire(import.meta.url);
const ENTRY = 'gdal3.js/node';

/** GDAL logs a failure and carries on, so its log is the only sign of a partial result. */
const failures: string[] = [];

/** Loaded on first use, which KML, GPX and plain GeoJSON never come to. */
export const gdal = () =>
  (require(ENTRY) as typeof initGdalJs)({
    path: relative(process.cwd(), dirname(require.resolve('gdal3.js'))),
    env: { SHAPE_RESTORE_SHX: 'YES' },
    errorHandler: (message) => void (message.startsWith('ERROR') && failures.push(message)),
  });

/** The layers that have shapes, and what went wrong in opening them. */
export async function openLayers(path: string) {
  const { open, ogr2ogr, getFileBytes } = await gdal();
  failures.length = 0;
  const [dataset] = (await open(path)).datasets;
  if (!dataset) throw new Error(failures.join());
  const layers = (dataset.info as { layers: LayerInfo[] }).layers.flatMap((layer) => {
    const [shapes] = layer.geometryFields;
    if (!shapes || shapes.type.includes('Point')) return [];
    return {
      name: layer.name,
      count: layer.featureCount,
      crs: shapes.coordinateSystem ?? undefined,
      /** A shape that has no place in `crs` loses its geometry. */
      async readAs(crs: Crs) {
        failures.length = 0;
        const options =
          '-f GeoJSON -t_srs EPSG:4326 -dim XY -lco COORDINATE_PRECISION=9 -skipfailures';
        // As a bare argument, a layer's name could pass for an option.
        const query = `SELECT * FROM "${layer.name.replaceAll('"', '""')}"`;
        const output = await ogr2ogr(
          dataset,
          [...options.split(' '), '-s_srs', crs.wkt, '-sql', query],
          crypto.randomUUID(),
        );
        const { features } = JSON.parse(new TextDecoder().decode(await getFileBytes(output)));
        return { features: features as Feature[], failures: [...failures] };
      },
    };
  });
  return { layers, failures: [...failures] };
}
export type GdalLayer = Awaited<ReturnType<typeof openLayers>>['layers'][number];

/** A WGS 84 position's latitude in another geographic system. */
export async function latitudeIn(system: CrsDescription, lng: number, lat: number) {
  const target = JSON.stringify({ type: 'GeographicCRS', ...system });
  const options = ['-s_srs', 'EPSG:4326', '-t_srs', target];
  const [position] = await (await gdal()).gdaltransform([[lng, lat]], options);
  return position?.[1];
}
