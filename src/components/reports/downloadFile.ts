import { mediaTypes, type Period, type ReportFormat } from '@standmark/domain';
import { Unreachable } from '@services/http';
import { saveFile } from '@services/saveFile';
import { services } from '@store/services';
import { online } from '@store/session';

export interface FileRequest {
  url: string;
  /** Without its extension. */
  name: string;
  format: ReportFormat;
  period?: Period;
}

/** The server says nothing until the file is made, and it may be making others first. */
const PATIENCE_MS = 120_000;
/** File systems allow 255 bytes, and a letter may take three. */
const NAME_LENGTH = 70;

/** Fetches a file from the server and saves it. Gives its name, or nothing if the user cancels. */
export async function downloadFile({ url, name, format, period }: FileRequest) {
  const params = { ...period, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
  const { data, headers } = await online((_api, token) =>
    services().http.transfer<ArrayBuffer>(
      { url, params, token, responseType: 'arraybuffer' },
      PATIENCE_MS,
    ),
  );
  // A captive portal answers 200 to anything.
  if (!String(headers['content-type']).startsWith(mediaTypes[format]))
    throw new Unreachable('The answer is not the file');
  const safeName = [...name.replace(/[\s\\/:*?"<>|%#]+/g, ' ')].slice(0, NAME_LENGTH).join('');
  return saveFile(`${safeName.trim()}.${format}`, mediaTypes[format], data);
}
