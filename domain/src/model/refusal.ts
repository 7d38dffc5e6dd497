import { z } from 'zod';
import { errors, type ErrorCode } from './messages';

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  /** A message per field, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** With a 409: the server's version. */
  record: z.unknown().optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

/** A definite "no" from the rules or the API, as opposed to a failure to reach them. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export function refusal(code: ErrorCode, details: Partial<Omit<ErrorBody, 'code'>> = {}) {
  const [status, message] = errors[code];
  return new Refusal(status, { code, message, ...details });
}

/** A refusal whose message belongs beside one field. */
export const fieldRefusal = (field: string, code: ErrorCode) =>
  refusal(code, { fields: { [field]: errors[code][1] } });

export function issuesByField(issues: readonly z.core.$ZodIssue[]) {
  const fields: Record<string, string> = {};
  for (const issue of issues.slice(0, 50)) fields[issue.path.join('.')] ??= issue.message;
  return fields;
}

export function invalidInput({ issues }: z.ZodError) {
  const fields = issuesByField(issues);
  const [only, ...others] = Object.values(fields);
  return refusal('invalid', { fields, ...(only && others.length === 0 && { message: only }) });
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw invalidInput(result.error);
}
