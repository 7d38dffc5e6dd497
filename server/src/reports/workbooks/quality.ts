import type { Assessment, ListedPlot, Period } from '@standmark/domain';
import type { Source } from '../job';
import type { Site } from '../sites';
import { clockIn, verdictText, wordFor } from '../wording';
import { createWorkbook, siteColumns, type Column } from './workbook';

/** A record with its block, and its time on the reader's clock. */
type Line<Fields> = Fields & { site: Site; time: string };

const plotColumns: Column<Line<ListedPlot>>[] = [
  { title: 'Plot', format: 'whole', value: (plot) => plot.number },
  { title: 'Measured', width: 18, format: 'time', value: (plot) => plot.time },
  { title: 'Side', format: 'text', value: (plot) => wordFor(plot.side) },
  { title: 'Person', width: 24, format: 'text', value: (plot) => plot.userName },
  { title: 'Radius m', format: 'number', value: (plot) => plot.radiusM },
  { title: 'Stems', format: 'whole', value: (plot) => plot.stemCount },
  { title: 'Damaged', format: 'whole', value: (plot) => plot.damagedStems },
  { title: 'Stems/ha', format: 'whole', value: (plot) => plot.stemsPerHa },
  { title: 'Mean height m', format: 'decimal', value: (plot) => plot.meanHeightM },
  { title: 'Strip road m', format: 'decimal', value: (plot) => plot.stripRoadWidthM },
  { title: 'Latitude', format: 'number', value: (plot) => plot.lat },
  { title: 'Longitude', format: 'number', value: (plot) => plot.lng },
  { title: 'GPS accuracy m', format: 'whole', value: (plot) => plot.accuracyM },
  { title: 'After assessment', format: 'text', value: (plot) => (plot.isLate ? 'Yes' : 'No') },
  { title: 'Notes', width: 60, format: 'text', value: (plot) => plot.notes },
];

const assessmentColumns: Column<Line<Assessment>>[] = [
  { title: 'Area ha', format: 'decimal', value: ({ site }) => site.block.areaHa },
  { title: 'Assessed', width: 18, format: 'time', value: ({ time }) => time },
  { title: 'Person', width: 24, format: 'text', value: ({ byUserName }) => byUserName },
  { title: 'Verdict', width: 24, format: 'text', value: ({ verdict }) => verdictText(verdict) },
  { title: 'Plots', format: 'whole', value: ({ plotCount }) => plotCount },
  { title: 'Stems/ha', format: 'whole', value: ({ avgStemsPerHa }) => avgStemsPerHa },
  { title: 'Min stems/ha', format: 'number', value: ({ targets }) => targets.stemsPerHaMin },
  { title: 'Max stems/ha', format: 'number', value: ({ targets }) => targets.stemsPerHaMax },
  { title: 'Damage %', format: 'decimal', value: ({ damagePct }) => damagePct },
  { title: 'Max damage %', format: 'number', value: ({ targets }) => targets.damagePctMax },
  { title: 'Strip road m', format: 'decimal', value: ({ avgStripRoadM }) => avgStripRoadM },
  { title: 'Max strip road m', format: 'number', value: ({ targets }) => targets.stripRoadMaxM },
  { title: 'Comment', width: 60, format: 'text', value: ({ comment }) => comment },
];

export async function writeQuality(source: Source, period: Period, sites: AsyncIterable<Site>) {
  const book = createWorkbook(source, period);
  const place = siteColumns(source.actor);
  const plots = book.startSheet('Plots', [...place, ...plotColumns]);
  const assessments = book.startSheet('Assessments', [...place, ...assessmentColumns]);
  const clock = clockIn(source.timeZone);
  const linesOf = <Fields extends { createdAt: string }>(site: Site, records: Fields[]) =>
    records
      .map((record) => ({ ...record, site, time: clock(record.createdAt) }))
      .filter(({ time }) => period.start <= time && time.slice(0, 10) <= period.end);
  for await (const site of sites) {
    linesOf(site, site.plots).forEach(plots.add);
    linesOf(site, site.assessment ? [site.assessment] : []).forEach(assessments.add);
  }
  plots.end();
  assessments.end();
  await book.finish(
    'An assessment rests on all the plots before it, also those of earlier periods.',
  );
}
