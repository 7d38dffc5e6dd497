import { limits, parseOrRefuse, Refusal, refusal } from '@standmark/domain';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { isOutage } from '../db/connection';

function asRefusal(error: FastifyError) {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return refusal('unavailable');
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return refusal('too_large');
  return statusCode < 500 ? refusal('bad_request', { message }) : refusal('server_error');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, body } = asRefusal(error);
  if (status >= 500) request.log.error({ err: error }, 'A call failed');
  return reply.status(status).type('application/json').send(body);
}

/** Checking a million wrong items one by one would take seconds, so they are counted first. */
function checkOutline(body: unknown) {
  let listItems = 0;
  function visit(value: unknown, depth: number) {
    if (typeof value !== 'object' || value === null) return;
    if (depth > limits.jsonDepth) throw refusal('too_deep');
    if (Array.isArray(value)) listItems += value.length;
    if (listItems > limits.listItemsPerBody) throw refusal('too_large');
    for (const inner of Object.values(value)) visit(inner, depth + 1);
  }
  visit(body, 1);
}

/** Bad input and every other failure answer as `{ code, message, fields? }`. */
export function answerErrorsAlike(server: FastifyInstance) {
  server.setValidatorCompiler<z.ZodType>(({ schema }) => (data: unknown) => {
    try {
      checkOutline(data);
      return { value: parseOrRefuse(schema, data ?? {}) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  // Reply schemas document the API. Checking a page of records against them would only cost time.
  server.setSerializerCompiler(() => (data) => JSON.stringify(data));
  server.setErrorHandler(answerError);
}
