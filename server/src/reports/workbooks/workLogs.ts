import {
  groupBy,
  isContractor,
  partyField,
  sum,
  type Period,
  type Stage,
  type Unit,
  type WorkLog,
} from '@standmark/domain';
import type { Source } from '../job';
import { sitesIn, type Site } from '../sites';
import { inNameOrder, rounded } from '../wording';
import { createWorkbook, isWithin, partyColumn, siteColumns, type Column } from './workbook';

interface Line {
  site: Site;
  log: WorkLog;
}

interface Group {
  names: (string | number | undefined)[];
  lines: Line[];
}

const quantity = (title: string, unit: Unit, stage?: Stage): Column<Line> => ({
  title,
  format: unit === 'seedlings' ? 'whole' : 'decimal',
  value: ({ log }) => (log.unit === unit && log.stage === stage ? log.quantity : undefined),
});

/** Cut and at roadside are the same wood. In columns of their own, no sum can add them up. */
const quantities = [
  quantity('Cut m³', 'm3', 'cut'),
  quantity('At roadside m³', 'm3', 'roadside'),
  quantity('Treated ha', 'ha'),
  quantity('Seedlings', 'seedlings'),
];
const hours: Column<Line> = { title: 'Hours', format: 'decimal', value: ({ log }) => log.hours };
const name = { width: 24, format: 'text' } as const;
const resource: Column<Line> = {
  ...name,
  title: 'Resource',
  value: ({ log }) => log.resourceName ?? 'Not named',
};
const person: Column<Line> = { ...name, title: 'Person', value: ({ log }) => log.userName };

/** Rounding drops the binary noise of sums such as 0.1 + 0.2. */
const summed = (column: Column<Line>): Column<Group> => ({
  ...column,
  value: ({ lines }) => rounded(sum(lines.map((line) => Number(column.value(line) ?? 0))), 6),
});

export function workLogWorkbook(source: Source, period: Period) {
  const { records, actor } = source;
  const book = createWorkbook(source, period);
  const amounts = isContractor(actor) ? [hours, ...quantities] : quantities;
  const all = sitesIn(records)
    .flatMap((site) =>
      records.where('workLog', 'blockId', site.block.id).map((log) => ({ site, log })),
    )
    .filter(({ log }) => isWithin(period, log.date))
    .sort((a, b) => a.log.date.localeCompare(b.log.date));

  /** Groups go by id, so namesakes stay apart, and carry the name on their latest log. */
  function addTotals(subject: string, columns: Column<Line>[], idOf: (line: Line) => unknown) {
    const groups = [...groupBy(all, idOf).values()]
      .map((lines): Group => ({
        names: lines.slice(-1).flatMap((latest) => columns.map(({ value }) => value(latest))),
        lines,
      }))
      .sort((a, b) => inNameOrder(a.names.join(), b.names.join()));
    const naming = columns.map((column, index): Column<Group> => ({
      ...column,
      value: ({ names }) => names[index],
    }));
    const total = { names: ['Total'], lines: all };
    book.addSheet(`By ${subject}`, groups, [...naming, ...amounts.map(summed)], total);
  }

  book.addSheet<Line>('Work logs', all, [
    { title: 'Date', format: 'day', value: ({ log }) => log.date },
    ...siteColumns(actor),
    resource,
    person,
    ...amounts,
  ]);
  const party = partyColumn(actor);
  addTotals(party.title.toLowerCase(), [party], ({ site }) => site.order[partyField(actor)]);
  addTotals('block', siteColumns(actor), ({ log }) => log.blockId);
  addTotals('resource', [resource], ({ log }) => log.resourceId);
  addTotals('person', [person], ({ log }) => log.userId);
  return book.finish(
    'Cut and at roadside are the same wood at two stages. Never add them together.',
  );
}
