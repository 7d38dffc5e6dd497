// Streams a StanForD 2010 file as small trees: one for each child of a Machine or of the header.
import { createReadStream } from 'node:fs';
import { importLimits } from '@standmark/domain';
import { SaxesParser } from 'saxes';
import { checkCount, damaged, notUtf8 } from '../problems';

export interface Element {
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: Element[];
}

/** All else is skipped with its children: people's details, and the makers' own extensions. */
const wanted = new Set(
  `HarvestedProduction HarvestedProductionHeader ForwardedProduction ForwardedProductionHeader
  CreationDate Machine MachineKey MachineBaseManufacturer MachineBaseModel
  SpeciesGroupDefinition SpeciesGroupKey SpeciesGroupName
  ProductDefinition ClassifiedProductDefinition UnclassifiedProductDefinition ProductKey ProductName
  ObjectDefinition ObjectKey ObjectName ObjectUserID StartDate EndDate
  Stem StemKey HarvestDate StemCoordinates Latitude Longitude
  SingleTreeProcessedStem MultiTreeProcessedStem Log LogVolume
  LocationDefinition LocationKey DeliveryDefinition DeliveryKey DeliveryName
  Load LoadKey UnloadingTime PartialLoad LoadVolume`.split(/\s+/),
);

/**
 * Most of a harvester's file, and of no use here. Cutting it out costs far less than parsing it.
 * Only whole, well-formed elements match, so any damage is left for the parser to find.
 */
const MEASUREMENTS =
  /<(StemDiameters|StemGrade|BoomPositioning|LogMeasurement|CuttingCategory)(?: [\w ="]*)?>\s*(?:<(\w+)(?: [\w ="]*)?>[\w ]*<\/\2>\s*)*<\/\1>\s*/g;

/** The root and a Machine lie above each element that is handed out. */
const RECORD_DEPTH = 2;

export const childrenNamed = (parent: Element, name: string) =>
  parent.children.filter((child) => child.name === name);

export const textOf = (parent: Element | undefined, name: string) =>
  parent?.children.find((child) => child.name === name)?.text ?? '';

function parserInto(finished: Element[]) {
  const parser = new SaxesParser();
  const open: Element[] = [];
  let skippedDepth = 0;

  function addText(text: string) {
    const element = open.at(-1);
    if (element && skippedDepth === 0 && open.length > RECORD_DEPTH) element.text += text;
  }
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ name: qualified, attributes }) => {
    const name = skippedDepth === 0 && qualified.slice(qualified.indexOf(':') + 1);
    if (name && wanted.has(name)) open.push({ name, attributes, text: '', children: [] });
    else skippedDepth++;
    checkCount(open.length + skippedDepth, importLimits.xmlDepth, 'levels of nesting');
  });
  parser.on('closetag', () => {
    const element = skippedDepth === 0 && open.pop();
    if (!element) return void skippedDepth--;
    element.text = element.children.length > 0 ? '' : element.text.trim();
    if (element.text.includes('\uFFFD')) throw notUtf8();
    (open.length > RECORD_DEPTH ? open.at(-1)?.children : finished)?.push(element);
  });
  parser.on('error', () => {
    throw damaged('The file');
  });
  return parser;
}

/** In the file's order, a batch at a time. A Machine comes after its children, and empty. */
export async function* elementsOf(path: string) {
  const finished: Element[] = [];
  const parser = parserInto(finished);
  for await (const chunk of createReadStream(path, 'utf8')) {
    const text = chunk.replace(MEASUREMENTS, '');
    parser.write(parser.position === 0 ? text.trimStart() : text);
    yield finished.splice(0);
  }
  parser.close();
}
