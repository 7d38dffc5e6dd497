// The paper and type of a report.
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { inks } from './colours';

export type Pdf = PDFKit.PDFDocument;

/** In points, on A4. */
export const LEFT = 44;
export const WIDTH = 595.28 - 2 * LEFT;
export const CORNER = 8;
const FOOT = 56;
/** A page stays in memory until its footer is written. */
export const MOST_OPEN_PAGES = 100;

const { resolve } = createRequire(import.meta.url);
const inter = (weight: string) => resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
const [regular, semiBold] = [inter('400Regular'), inter('600SemiBold')];

const styles = {
  title: { font: semiBold, size: 22, ink: inks.text },
  heading: { font: semiBold, size: 12, ink: inks.text },
  strong: { font: semiBold, size: 9, ink: inks.text },
  body: { font: regular, size: 9, ink: inks.text },
  label: { font: semiBold, size: 7.5, ink: inks.secondary },
  caption: { font: regular, size: 8, ink: inks.secondary },
};

export interface Phrase {
  text: string;
  style?: keyof typeof styles;
  ink?: string;
}

/** The font would draw a box for a tab or a carriage return in pasted text. */
const printable = ({ text }: Phrase) => text.replace(/(?!\n)\p{Cc}/gu, ' ');

const styled = (pdf: Pdf, { style = 'body', ink = styles[style].ink }: Phrase) =>
  pdf.font(styles[style].font).fontSize(styles[style].size).fillColor(ink);

export const heightOf = (pdf: Pdf, phrase: Phrase, width = WIDTH) =>
  phrase.text ? styled(pdf, phrase).heightOfString(printable(phrase), { width }) : 0;

interface Place extends Pick<PDFKit.Mixins.TextOptions, 'width' | 'height' | 'align' | 'ellipsis'> {
  x?: number;
  y?: number;
}

/** Writes at the cursor unless told where, and leaves the cursor under the text. */
export function write(pdf: Pdf, phrase: Phrase, { x = LEFT, y = pdf.y, ...box }: Place = {}) {
  if (phrase.text) styled(pdf, phrase).text(printable(phrase), x, y, { width: WIDTH, ...box });
}

/** Cuts text to one line, which never starts a page. */
export const oneLine = { height: 12, ellipsis: true };

/** Starts a page unless this much fits on the present one. Gives the cursor's height. */
export function makeRoom(pdf: Pdf, height: number) {
  if (pdf.y + height > pdf.page.maxY() && pdf.y > pdf.page.margins.top) pdf.addPage();
  return pdf.y;
}

/** A heading stays with the first `following` points of its section. */
export function heading(pdf: Pdf, text: string, following = 50) {
  pdf.y += 16;
  makeRoom(pdf, 22 + following);
  write(pdf, { text, style: 'heading' });
  pdf.y += 5;
}

export function createPdf(title: string, footer: string) {
  const pdf = new PDFDocument({
    size: 'A4',
    margins: { top: LEFT, left: LEFT, right: LEFT, bottom: FOOT },
    font: regular,
    bufferPages: true,
    lang: 'en',
    displayTitle: true,
    info: { Title: title, Creator: 'Standmark' },
  });
  pdf.lineGap(1.5);
  const bytes = buffer(pdf);

  function writeFooters(ofTotal = '') {
    const { start, count } = pdf.bufferedPageRange();
    for (let page = start; page < start + count; page++) {
      pdf.switchToPage(page);
      const place = { ...oneLine, y: pdf.page.height - FOOT + 20 };
      write(pdf, { text: footer, style: 'caption' }, { ...place, width: WIDTH - 60 });
      write(pdf, { text: `${page + 1}${ofTotal}`, style: 'caption' }, { ...place, align: 'right' });
    }
  }

  /** Starts a part of the report on a new page, with a bookmark. */
  function startPart(name: string) {
    if (pdf.bufferedPageRange().count >= MOST_OPEN_PAGES) {
      writeFooters();
      pdf.flushPages();
    }
    pdf.addPage().outline.addItem(name);
  }

  /** The pages of a long report are numbered without their total, which comes too late. */
  function finish() {
    const { start, count } = pdf.bufferedPageRange();
    writeFooters(start === 0 ? ` / ${count}` : '');
    pdf.end();
    return bytes;
  }

  return { pdf, startPart, finish };
}
