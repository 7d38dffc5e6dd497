import type { LatLng } from '../model/values';

export type CoordinateProblem = 'unreadable' | 'ambiguous' | 'not_degrees' | 'out_of_range';

const ROW_NUMBER = /^\d+([.:]\s|\))\s*/;
const LATITUDE = /LAT(ITUDE)?/g;
const LONGITUDE = /LONGITUDE|LONG?|LNG/g;
const TOKEN = /[NSEW]|[+-]?\d+(\.\d+)?(\s*°)?/g;
const ONLY_PUNCTUATION = /^[\s,;:=/|()[\]{}'"′″’”´]*$/;
/** "62,25" is one number or two; "62,1,25" can be split in two places. */
const UNCLEAR_COMMAS = /^[+-]?\d+,\d+(,\d+)?$/;
/** A dash between two numbers may be a minus sign or not, and a wrong guess is half a world away. */
const UNCLEAR_DASH = /\d-\d/;
/** No angle is this large, but a national grid's metres are. */
const GRID_FROM = 1000;

const withoutLabels = (text: string) => text.replace(LATITUDE, ' ').replace(LONGITUDE, ' ');

/** Leaves decimal points, and compass letters in place of the words "lat" and "lon". */
function standardised(text: string) {
  const bare = withoutLabels(text);
  const lettered = /[NSEW]/.test(bare) ? bare : text.replace(LONGITUDE, 'E').replace(LATITUDE, 'N');
  return /\d\.\d/.test(lettered) ? lettered : lettered.replace(/(\d+),(\d+)/g, '$1.$2');
}

const isLetter = (token: string) => /[NSEW]/.test(token);
const patternOf = (tokens: string[]) =>
  tokens.map((token) => (isLetter(token) ? 'L' : token.endsWith('°') ? '°' : '#')).join('');
/** Minutes and seconds need a letter or a degree sign, or they could be further columns. */
const ANGLE_PATTERN = /^(#|°#{0,2}|L[°#]#{0,2}|[°#]#{0,2}L)$/;

function angleOf(tokens: string[]) {
  const letter = tokens.find(isLetter) ?? '';
  const numbers = tokens.filter((token) => !isLetter(token));
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.map(parseFloat);
  const isSound =
    ANGLE_PATTERN.test(patternOf(tokens)) &&
    numbers.slice(0, -1).every((number) => !number.includes('.')) &&
    [minutes, seconds].every((part) => part >= 0 && part <= 60);
  if (!isSound) return undefined;
  const sign = /[SW]/.test(letter) || numbers[0]?.startsWith('-') ? -1 : 1;
  return {
    value: sign * (Math.abs(degrees) + minutes / 60 + seconds / 3600),
    axis: letter.replace('S', 'N').replace('W', 'E'),
  };
}

function readPlace(line: string): LatLng | CoordinateProblem {
  if (UNCLEAR_COMMAS.test(line)) {
    return line.split(',').every((part) => Number(part) >= GRID_FROM) ? 'not_degrees' : 'ambiguous';
  }
  if (UNCLEAR_DASH.test(line)) return 'unreadable';
  const text = standardised(line);
  const tokens = text.match(TOKEN) ?? [];
  if (tokens.length % 2 !== 0 || !ONLY_PUNCTUATION.test(text.replace(TOKEN, ''))) {
    return 'unreadable';
  }
  const first = angleOf(tokens.slice(0, tokens.length / 2));
  const second = angleOf(tokens.slice(tokens.length / 2));
  if (!first || !second || !['', 'NE', 'EN'].includes(first.axis + second.axis))
    return 'unreadable';
  const [lat, lng] = first.axis === 'E' ? [second.value, first.value] : [first.value, second.value];
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  return Math.max(Math.abs(lat), Math.abs(lng)) >= GRID_FROM ? 'not_degrees' : 'out_of_range';
}

const LONGEST_LINE = 200;

/**
 * Reads one place from each line, as people type or paste them. Latitude comes first, unless
 * letters or labels say otherwise. A problem names its line, counted from 1.
 */
export function readCoordinates(
  typed: string,
): { points: LatLng[]; problem?: never } | { problem: CoordinateProblem; line: number } {
  const lines = typed
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .split(/\r\n?|\n/);
  const points: LatLng[] = [];
  for (const [index, line] of lines.entries()) {
    const isBlankOrHeading = ONLY_PUNCTUATION.test(withoutLabels(line));
    if (isBlankOrHeading && line.search(LATITUDE) <= line.search(LONGITUDE)) continue;
    const place =
      line.length > LONGEST_LINE ? 'unreadable' : readPlace(line.trim().replace(ROW_NUMBER, ''));
    if (typeof place === 'string') return { problem: place, line: index + 1 };
    points.push(place);
  }
  return { points };
}

/** Always with decimal points, as maps and GPS units show them. Seven decimals are a centimetre. */
export const writeCoordinates = (points: LatLng[], decimals = 7) =>
  points
    .map(({ lat, lng }) =>
      [lat, lng]
        .map((angle) => angle.toFixed(decimals).replace(/(\.\d{5}\d*?)0+$/, '$1'))
        .join(', '),
    )
    .join('\n');
