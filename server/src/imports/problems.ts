import { refusal } from '@standmark/domain';

export const unreadable = (message: string) => refusal('unreadable_file', { message });

export const damaged = (what: string, detail?: string) =>
  unreadable(
    `${what} is cut short or damaged${detail ? ` (${detail})` : ''}. Export or copy it again`,
  );

export const notUtf8 = () => unreadable('The file’s text is not UTF-8. Save it as UTF-8');

export const tooLarge = (reason: string) =>
  refusal('too_large', { message: `The file is too large: ${reason}` });

export function checkCount(count: number, most: number, things: string) {
  if (count > most) throw tooLarge(`it holds more than ${most.toLocaleString('en')} ${things}`);
}
