// Small StanForD 2010 files.
import { fileOf } from './upload';

const tags = (values) =>
  Object.entries(values)
    .map(([name, value]) => (value == null ? '' : `<${name}>${value}</${name}>\n`))
    .join('');

const definitions = [
  {
    OperatorDefinition: tags({ OperatorKey: 1, ContactInformation: tags({ LastName: 'Private' }) }),
  },
  { SpeciesGroupDefinition: tags({ SpeciesGroupName: 'Spruce', SpeciesGroupKey: 1 }) },
  { SpeciesGroupDefinition: tags({ SpeciesGroupName: 'Björk', SpeciesGroupKey: 2 }) },
  ...['Sawlog', 'Pulp'].map((ProductName, index) => ({
    ProductDefinition: tags({
      ProductKey: index + 1,
      ClassifiedProductDefinition: tags({ ProductName, SpeciesGroupKey: 1 }),
    }),
  })),
  ...['North site', 'South site'].map((ObjectName, index) => ({
    ObjectDefinition: tags({
      ObjectName,
      ObjectKey: index + 1,
      StartDate: '2026-02-27T07:00:00+02:00',
    }),
  })),
];

const piles = [1, 2].map((key) => ({
  LocationDefinition: tags({ LocationKey: 10 + key, ObjectKey: key }),
  DeliveryDefinition: tags({ DeliveryKey: 20 + key, ProductKey: key }),
}));

/** What stands before and after the stems or loads. */
export const frameOf = (root, MachineKey, more = []) => [
  `<?xml version="1.0" encoding="utf-8"?>\n<${root} xmlns="urn:skogforsk:stanford2010">\n<Machine>\n` +
    [{ MachineKey, MachineBaseModel: 'H900' }, ...definitions, ...more].map(tags).join(''),
  `</Machine>\n</${root}>\n`,
];

const logOf = ([product, m3], suffix) => `<Log><ProductKey>${product}</ProductKey>
  <LogVolume logVolumeCategory="m3 (price)" logMeasurementCategory="Machine">9</LogVolume>
  <LogVolume logVolumeCategory="m3sub${suffix}" logMeasurementCategory="Machine">${m3 / 2}</LogVolume>
  <LogVolume logVolumeCategory="m3sob${suffix}" logMeasurementCategory="Machine">${m3}</LogVolume>
  <CuttingCategory><CuttingReason>Automatic</CuttingReason></CuttingCategory>
  <LogMeasurement logMeasurementCategory="Machine">
    ${['Butt ob', 'Butt ub', 'Mid ob', 'Mid ub', 'Top ob', 'Top ub']
      .map((place) => `<LogDiameter logDiameterCategory="${place}">212</LogDiameter>`)
      .join('\n    ')}
    <LogLength>490</LogLength>
  </LogMeasurement>
</Log>`;

/** By default 0.75 m³ in two logs, inside the block that the test builders make. */
export function stem(key, fields = {}) {
  const { site = 1, species = 1, time = '2026-03-02T08:00:00+02:00', bunched = false } = fields;
  const {
    logs = [
      [1, 0.5],
      [2, 0.25],
    ],
    lat = 62.2406,
    lng = 25.7415,
  } = fields;
  const body = logs.map((log) => logOf(log, bunched ? 'Estimated' : '')).join('');
  const kind =
    logs.length === 0 ? 'SingleTreeFelled' : `${bunched ? 'Multi' : 'Single'}TreeProcessed`;
  return `<Stem>${tags({ StemKey: key, ObjectKey: site, SpeciesGroupKey: species, HarvestDate: time })}
<StemCoordinates receiverPosition="Base machine position">
  <Latitude latitudeCategory="${lat < 0 ? 'South' : 'North'}">${Math.abs(lat)}</Latitude>
  <Longitude longitudeCategory="${lng < 0 ? 'West' : 'East'}">${Math.abs(lng)}</Longitude>
</StemCoordinates>${tags({ [`${kind}Stem`]: body })}</Stem>\n`;
}

/** Each part is `[site, product, m3]`. */
export function load(key, time, ...parts) {
  const partOf = ([
    site,
    product,
    m3,
  ]) => `<PartialLoad>${tags({ DeliveryKey: 20 + product, LocationKey: 10 + site })}
  <LoadVolume loadVolumeCategory="Volume, m3sub">${m3}</LoadVolume>
  <LoadVolume loadVolumeCategory="Volume, m3sob">${m3}</LoadVolume></PartialLoad>`;
  return tags({ Load: tags({ LoadKey: key, UnloadingTime: time }) + parts.map(partOf).join('') });
}

export const hpr = (machine, ...stems) =>
  fileOf('report.hpr', frameOf('HarvestedProduction', machine).join(stems.join('')));
export const fpr = (machine, ...loads) =>
  fileOf('report.fpr', frameOf('ForwardedProduction', machine, piles).join(loads.join('')));
