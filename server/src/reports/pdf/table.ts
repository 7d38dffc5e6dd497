import { sum } from '@standmark/domain';
import { inks } from './colours';
import { heightOf, LEFT, makeRoom, WIDTH, write, type Pdf, type Phrase } from './page';

const PADDING = 4;
const GUTTER = 8;

export interface TableColumn<Row> {
  title: string;
  /** Its share of the page's width, against the other columns'. */
  weight: number;
  align?: 'right';
  cell: (row: Row) => Phrase | string | number | undefined;
}

/** Ruled rows under titles that repeat on each page. A remark runs across, under its row. */
export function drawTable<Row>(
  pdf: Pdf,
  rows: readonly Row[],
  columns: TableColumn<Row>[],
  remarkOn: (row: Row) => string = () => '',
) {
  const unit = (WIDTH + GUTTER) / sum(columns.map(({ weight }) => weight));
  const placed = columns.map((column, index) => ({
    ...column,
    x: LEFT + unit * sum(columns.slice(0, index).map(({ weight }) => weight)),
    width: unit * column.weight - GUTTER,
  }));
  const indent = placed[1]?.x ?? LEFT;
  const remarkBox = { x: indent, width: LEFT + WIDTH - indent };

  function measured(phraseIn: (column: TableColumn<Row>) => Phrase, remarkText = '') {
    const cells = placed.map((column) => ({ ...column, phrase: phraseIn(column) }));
    const remark: Phrase = { text: remarkText, style: 'caption' };
    const height = Math.max(...cells.map(({ phrase, width }) => heightOf(pdf, phrase, width)));
    return { cells, remark, height };
  }

  function draw({ cells, remark, height }: ReturnType<typeof measured>) {
    const y = pdf.y + PADDING;
    for (const { phrase, x, width, align } of cells) write(pdf, phrase, { x, y, width, align });
    pdf.y = y + height;
    write(pdf, remark, remarkBox);
    pdf.y += PADDING / 2;
    pdf.rect(LEFT, pdf.y, WIDTH, 0.5).fill(inks.line);
  }

  const titles = measured(({ title }) => ({ text: title, style: 'label' }));
  for (const [index, row] of rows.entries()) {
    const line = measured(({ cell }) => {
      const content = cell(row) ?? '–';
      return typeof content === 'object' ? content : { text: String(content) };
    }, remarkOn(row));
    const before = pdf.y;
    const height = titles.height + line.height + heightOf(pdf, line.remark, remarkBox.width);
    if (makeRoom(pdf, height + 3 * PADDING) < before || index === 0) draw(titles);
    draw(line);
  }
}
