// Reads the server's files back as a recipient's programs would.
import ExcelJS from 'exceljs';
import { extractText, getDocumentProxy } from 'unpdf';

export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = (await extractText(pdf)).text.map((page) => page.replace(/\s+/g, ' '));
  // Of a report's objects, only pictures have a width.
  const widths = [...bytes.toString('latin1').matchAll(/\/Width (\d+)/g)];
  return { pages, text: pages.join(' '), pictureWidths: widths.map(([, width]) => Number(width)) };
}

/** Each sheet's rows, as values by column title. */
export async function readWorkbook(bytes) {
  const { worksheets } = await new ExcelJS.Workbook().xlsx.load(bytes);
  const rowsOf = (sheet) => {
    const [, titles, ...rows] = sheet.getSheetValues();
    return rows.map((row) => Object.fromEntries(row.flatMap((value, at) => [[titles[at], value]])));
  };
  return Object.fromEntries(worksheets.map((sheet) => [sheet.name, rowsOf(sheet)]));
}
