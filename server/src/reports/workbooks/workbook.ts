import { isContractor, type Actor, type Period } from '@standmark/domain';
import ExcelJS from 'exceljs';
import type { Source } from '../job';
import type { Site } from '../sites';
import { clockIn, wordFor } from '../wording';

const formats = {
  /** Stays text when the cell is edited, too, even if it starts with "=". */
  text: '@',
  number: 'General',
  whole: '0',
  decimal: '0.0#',
  day: 'yyyy-mm-dd',
  time: 'yyyy-mm-dd hh:mm',
};

export interface Column<Row> {
  title: string;
  /** In characters. */
  width?: number;
  format: keyof typeof formats;
  /** Days and times are given as `YYYY-MM-DD` and `YYYY-MM-DD HH:mm`. */
  value: (row: Row) => string | number | undefined;
}

export const partyColumn = (actor: Actor): Column<{ site: Site }> => {
  const party = isContractor(actor) ? 'customer' : 'contractor';
  return { title: wordFor(party), width: 28, format: 'text', value: ({ site }) => site[party] };
};

export const siteColumns = (actor: Actor): Column<{ site: Site }>[] => [
  partyColumn(actor),
  { title: 'Order', format: 'whole', value: ({ site }) => site.order.number },
  { title: 'Block', width: 24, format: 'text', value: ({ site }) => site.block.name },
  { title: 'Work type', format: 'text', value: ({ site }) => wordFor(site.order.workType) },
];

function cellOf<Row>({ format, value }: Column<Row>, row: Row) {
  const content = value(row);
  if (typeof content !== 'string') return content ?? null;
  // A spreadsheet has no time zones, and the library writes a date's UTC fields.
  if (format === 'day' || format === 'time') return new Date(`${content}Z`);
  // XML has no place for these two, and Excel would refuse the whole file.
  return content.replace(/[\uFFFE\uFFFF]/g, '') || null;
}

/** Rows are written out as they are added. */
export function createWorkbook({ records, actor, now, timeZone, path }: Source, period: Period) {
  const book = new ExcelJS.stream.xlsx.WorkbookWriter({
    filename: path,
    useStyles: true,
    useSharedStrings: true,
  });
  book.creator = book.lastModifiedBy = 'Standmark';

  function startSheet<Row>(name: string, columns: Column<Row>[]) {
    const sheet = book.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
    sheet.columns = columns.map(({ title, width, format }) => ({
      width: width ?? Math.max(12, title.length + 5),
      style: { numFmt: formats[format] },
    }));
    const cellsOf = (row: Row) => columns.map((column) => cellOf(column, row));
    sheet.addRow(columns.map(({ title }) => title)).font = { bold: true };
    let lastRow = 1;
    return {
      add(row: Row) {
        sheet.addRow(cellsOf(row)).commit();
        lastRow++;
      },
      end(total?: Row) {
        if (total) sheet.addRow(cellsOf(total)).font = { bold: true };
        else sheet.autoFilter = { from: 'A1', to: { row: lastRow, column: columns.length } };
        sheet.commit();
      },
    };
  }

  function addSheet<Row>(name: string, rows: readonly Row[], columns: Column<Row>[], total?: Row) {
    const sheet = startSheet(name, columns);
    for (const row of rows) sheet.add(row);
    sheet.end(total);
  }

  function finish(remark: string) {
    const facts = Object.entries({
      Company: records.get('company', actor.companyId)?.name,
      Period: `${period.start} – ${period.end}`,
      'Made by': actor.name,
      'Made at': `${clockIn(timeZone)(now)} (${timeZone})`,
      Note: remark,
    });
    addSheet('About', facts, [
      { title: 'Fact', format: 'text', value: ([fact]) => fact },
      { title: 'Value', width: 100, format: 'text', value: ([, value]) => value },
    ]);
    return book.commit();
  }

  return { startSheet, addSheet, finish };
}
