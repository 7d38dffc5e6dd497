import { errors, fieldMessages, type ErrorCode } from '@standmark/domain';

const errorTexts = Object.fromEntries(
  Object.entries(errors).map(([code, [, text]]) => [code, text]),
) as Record<ErrorCode, string>;

/** The domain's own messages, which the API gives in English. */
export const rules = { ...fieldMessages, ...errorTexts };
