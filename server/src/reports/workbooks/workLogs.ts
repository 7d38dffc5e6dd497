import {
  isContractor,
  partyField,
  type Period,
  type Stage,
  type Unit,
  type WorkLog,
} from '@standmark/domain';
import type { Source } from '../job';
import type { Site } from '../sites';
import { inNameOrder, rounded } from '../wording';
import { createWorkbook, partyColumn, siteColumns, type Column } from './workbook';

interface Line {
  site: Site;
  log: WorkLog;
}

interface Group {
  names: (string | number | undefined)[];
  /** One for each column of amounts. */
  sums: number[];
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

/** The sheet of totals by one subject. Groups go by id, so namesakes stay apart. */
function totalsBy(
  subject: string,
  naming: Column<Line>[],
  amounts: Column<Line>[],
  idOf: (line: Line) => unknown,
) {
  const groups = new Map<unknown, Group>();
  const total: Group = { names: ['Total'], sums: [] };
  const plus = (line: Line, group?: Group) =>
    amounts.map(({ value }, index) => (group?.sums[index] ?? 0) + Number(value(line) ?? 0));
  const columns = [
    ...naming.map((column, index): Column<Group> => ({
      ...column,
      value: ({ names }) => names[index],
    })),
    // Rounding drops the binary noise of sums such as 0.1 + 0.2.
    ...amounts.map((column, index): Column<Group> => ({
      ...column,
      value: ({ sums }) => rounded(sums[index] ?? 0, 6),
    })),
  ];
  return {
    /** Lines come by date, so a group carries the name on its latest log. */
    add(line: Line) {
      const names = naming.map(({ value }) => value(line));
      groups.set(idOf(line), { names, sums: plus(line, groups.get(idOf(line))) });
      total.sums = plus(line, total);
    },
    writeTo(book: ReturnType<typeof createWorkbook>) {
      const rows = [...groups.values()].sort((a, b) => inNameOrder(a.names.join(), b.names.join()));
      book.addSheet(`By ${subject}`, rows, columns, total);
    },
  };
}

export async function writeWorkLogs(source: Source, period: Period, lines: AsyncIterable<Line>) {
  const { actor } = source;
  const book = createWorkbook(source, period);
  const amounts = isContractor(actor) ? [hours, ...quantities] : quantities;
  const party = partyColumn(actor);
  const logs = book.startSheet<Line>('Work logs', [
    { title: 'Date', format: 'day', value: ({ log }) => log.date },
    ...siteColumns(actor),
    resource,
    person,
    ...amounts,
  ]);
  const totals = [
    totalsBy(
      party.title.toLowerCase(),
      [party],
      amounts,
      ({ site }) => site.order[partyField(actor)],
    ),
    totalsBy('block', siteColumns(actor), amounts, ({ log }) => log.blockId),
    totalsBy('resource', [resource], amounts, ({ log }) => log.resourceId),
    totalsBy('person', [person], amounts, ({ log }) => log.userId),
  ];
  for await (const line of lines) for (const sheet of [logs, ...totals]) sheet.add(line);
  logs.end();
  for (const sheet of totals) sheet.writeTo(book);
  await book.finish(
    'Cut and at roadside are the same wood at two stages. Never add them together.',
  );
}
