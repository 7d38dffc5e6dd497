type Problem = 'required' | 'not_a_number' | 'many_separators' | 'ambiguous_number';
export type TypedNumber = { value: number; problem?: never } | { problem: Problem };

const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMALS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^([+-]?[1-9]\d{0,2}([\s'’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/**
 * Reads a number as people type it, with a decimal comma or point. "1,200" is refused as
 * ambiguous, unless 1200 is above `max` and so cannot be meant.
 */
export function readNumber(typed: string, max = Infinity): TypedNumber {
  const text = typed.trim().replace('−', '-');
  if (text === '') return { problem: 'required' };
  if (THOUSANDS_OR_DECIMALS.test(text) && Number(text.replace(/\D/g, '')) <= max) {
    return { problem: 'ambiguous_number' };
  }
  if (PLAIN.test(text)) return { value: Number(text.replace(',', '.')) };
  const [, whole, , decimals = '0'] = GROUPED.exec(text) ?? [];
  if (whole) return { value: Number(`${whole.replace(/[^\d-]/g, '')}.${decimals}`) };
  return {
    problem: /^[\d\s+-]*([.,][\d\s]*){2,}$/.test(text) ? 'many_separators' : 'not_a_number',
  };
}

/** Writes a number for a text field, so that `readNumber` reads it back as the same. */
export function writeNumber(value: number, decimalSeparator = '.') {
  const text = String(value).includes('e') ? value.toFixed(20) : String(value);
  return (THOUSANDS_OR_DECIMALS.test(text) ? `${text}0` : text).replace('.', decimalSeparator);
}
