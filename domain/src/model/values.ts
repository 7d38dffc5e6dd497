import { z } from 'zod';
import { modules } from './enums';
import { limits } from './limits';
import { fieldMessages as say } from './messages';

const requiredOr = (message: string) => ({
  error: (issue: { input?: unknown }) =>
    issue.input == null || issue.input === '' ? say.required : message,
});

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /[\0\uD800-\uDFFF]/u;
const storableText = z
  .string(say.required)
  .trim()
  .refine((value) => !unstorable.test(value), say.unreadable_text);
const plausibleYear = /^(19|20|21)/;

export const id = z.guid(requiredOr(say.not_an_id)).toLowerCase();
export const name = storableText.min(1, say.required).max(limits.nameLength, say.name_too_long);
export const text = storableText.max(limits.textLength, say.text_too_long);
export const requiredText = text.min(1, say.required);
export const day = z.iso.date(requiredOr(say.not_a_date)).regex(plausibleYear, say.not_a_date);
export const instant = z.iso
  .datetime({ offset: true, abort: true, error: say.not_a_time })
  .regex(plausibleYear, say.not_a_time)
  .overwrite((value) => new Date(value).toISOString());

export const choice = <const Options extends readonly string[]>(options: Options) =>
  z.enum(options, say.choose);

const distinct = <Item>(items: Item[]) => [...new Set(items)];
export const moduleList = z
  .array(choice(modules), say.modules_required)
  .min(1, say.modules_required)
  .overwrite(distinct);
export const idList = (most: number, message?: string) =>
  z.array(id).max(most, message).overwrite(distinct);

const number = z.number(requiredOr(say.not_a_number));
export const between = (min: number, max: number, message: string) =>
  number.min(min, message).max(max, message);
export const aboveZero = (max: number, message: string) => number.gt(0, message).max(max, message);
export const amount = number.min(0, say.not_negative).max(limits.quantity, say.too_large_number);
export const positiveAmount = number
  .gt(0, say.not_positive)
  .max(limits.quantity, say.too_large_number);
export const weekdayList = z
  .array(z.int().min(1).max(7))
  .min(1, say.workdays_required)
  .overwrite(distinct);

export const latitude = between(-90, 90, say.latitude_range);
export const longitude = between(-180, 180, say.longitude_range);
export const point = z.object({ lat: latitude, lng: longitude });
export type LatLng = z.infer<typeof point>;

export type WithoutNulls<T> = { [Key in keyof T]: Exclude<T[Key], null> };

/** A payload clears a field with null; a record leaves it out. */
export function withoutNulls<T extends object>(values: T): WithoutNulls<T> {
  const kept: Partial<T> = {};
  for (const key in values) if (values[key] != null) kept[key] = values[key];
  return kept as WithoutNulls<T>;
}
