// Between a form's text and the values that the domain's schemas take.
import { z } from 'zod';
import { fieldMessages, issuesByField, readNumber, writeNumber } from '@standmark/domain';
import { decimalSeparator } from '@i18n/format';

/** A schema's values as a form holds them: numbers are text, and anything may be missing yet. */
export type Typed<Values> = { [Key in keyof Values]?: TypedValue<NonNullable<Values[Key]>> };
type TypedValue<Value> = Value extends number
  ? string
  : Value extends unknown[]
    ? Value
    : Value extends object
      ? Typed<Value>
      : Value;

const inner = (schema: z.core.$ZodType): z.core.$ZodType =>
  schema instanceof z.ZodOptional || schema instanceof z.ZodNullable
    ? inner(schema.unwrap())
    : schema;

function mapFields(
  schema: z.ZodObject,
  values: unknown,
  convert: (field: z.core.$ZodType, value: unknown, path: string) => unknown,
  prefix = '',
) {
  const converted: Record<string, unknown> = {};
  for (const [name, field] of Object.entries<z.core.$ZodType>(schema.shape)) {
    const value = (values as Record<string, unknown> | undefined)?.[name];
    const type = inner(field);
    converted[name] =
      type instanceof z.ZodObject
        ? mapFields(type, value, convert, `${prefix}${name}.`)
        : convert(field, value, prefix + name);
  }
  return converted;
}

export const numberText = (value: number) => writeNumber(value, decimalSeparator);

/** Stored values, such as a record or a refused payload, as a form holds them. */
export const toTyped = <Schema extends z.ZodObject>(schema: Schema, values: object) =>
  mapFields(schema, values, (_field, value) =>
    typeof value === 'number' ? numberText(value) : (value ?? undefined),
  ) as Typed<z.input<Schema>>;

/** Reads a form. A blank is never 0: it clears a field that may be cleared, and is an error elsewhere. */
export function fromTyped<Schema extends z.ZodObject>(schema: Schema, typed: unknown) {
  const unreadable: Record<string, string> = {};
  const values = mapFields(schema, typed, (field, value, path) => {
    const type = inner(field);
    const isBlank = value == null || (typeof value === 'string' && value.trim() === '');
    if (isBlank && z.safeParse(field, null).success) return null;
    if (!(type instanceof z.ZodNumber)) return value;
    if (isBlank) return undefined;
    const number = readNumber(String(value), type.maxValue ?? undefined);
    if (!number.problem) return number.value;
    unreadable[path] = fieldMessages[number.problem];
    return undefined;
  });
  const result = schema.safeParse(values);
  const problems = { ...issuesByField(result.error?.issues ?? []), ...unreadable };
  return result.success && Object.keys(problems).length === 0
    ? { values: result.data }
    : { problems };
}
