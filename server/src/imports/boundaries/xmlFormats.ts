// KML and GPX, which are always in WGS 84. A NetworkLink is never followed.
import { importLimits } from '@standmark/domain';
import { gpx, kmlWithFolders, type Folder, type Root } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { SaxesParser } from 'saxes';
import { checkCount, damaged } from '../problems';
import type { Source } from './archive';
import { nameOf, readText, WGS84, type Feature, type FeatureLayer } from './features';

/** xmldom would mend a file that is cut short, so a strict pass comes first. */
async function readDocument(source: Source) {
  const text = await readText(source);
  const strict = new SaxesParser();
  let depth = 0;
  strict.on('opentag', () => checkCount(++depth, importLimits.xmlDepth, 'levels of nesting'));
  strict.on('closetag', () => depth--);
  strict.on('error', () => {
    throw damaged(`“${source.fileName}”`, `at line ${strict.line}`);
  });
  strict.write(text).close();
  // togeojson finds elements only by their bare names.
  const prefix = /<(\w+:)kml[\s>]/.exec(text)?.[1];
  const bare = prefix ? text.replaceAll(`<${prefix}`, '<').replaceAll(`</${prefix}`, '</') : text;
  return new DOMParser().parseFromString(bare, 'text/xml');
}

/** What togeojson adds about drawing says nothing of a stand. */
const STYLING = /^(stroke|fill|icon|label-|style|visibility$|_gpxType$|@geometry-type$)/;

const withoutStyling = ({ geometry, properties }: Feature) => ({
  geometry,
  properties: Object.fromEntries(
    Object.entries(properties ?? {}).filter(([field]) => !STYLING.test(field)),
  ),
});

/** GIS programs show a placemark's name as the field "Name". */
function fromPlacemark({ geometry, properties }: Feature) {
  const { name, ...data } = properties ?? {};
  return withoutStyling({
    geometry,
    properties: { ['Name' in data ? 'name' : 'Name']: name, ...data },
  });
}

function layersIn({ children }: Root | Folder, name: string): FeatureLayer[] {
  const features = children.filter((child) => child.type === 'Feature').map(fromPlacemark);
  const folders = children.filter((child) => child.type === 'folder');
  return [
    { name, features, crs: WGS84 },
    ...folders.flatMap((folder) => layersIn(folder, String(folder.meta.name || name))),
  ];
}

/** Each folder is a layer. */
export async function readKml(source: Source) {
  const document = await readDocument(source);
  // Google Earth also takes a space after the comma in a position.
  for (const list of Array.from(document.getElementsByTagName('coordinates')))
    list.textContent = list.textContent?.replace(/,\s+/g, ',') ?? '';
  const title = Array.from(document.getElementsByTagName('name')).find(
    ({ parentNode }) => parentNode?.nodeName === 'Document',
  );
  return layersIn(kmlWithFolders(document), title?.textContent?.trim() || nameOf(source));
}

export async function readGpx(source: Source): Promise<FeatureLayer[]> {
  const { features } = gpx(await readDocument(source));
  return Object.entries({ tracks: 'trk', routes: 'rte' }).map(([name, type]) => ({
    name,
    features: features.filter((each) => each.properties?._gpxType === type).map(withoutStyling),
    crs: WGS84,
    isWalked: true,
  }));
}
