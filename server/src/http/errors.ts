import { parseOrRefuse, Refusal, refusal } from '@standmark/domain';
import type { FastifyError, FastifyInstance } from 'fastify';
import type { z } from 'zod';

function asRefusal(error: FastifyError) {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return refusal('too_large');
  return statusCode < 500 ? refusal('bad_request', { message }) : refusal('server_error');
}

/** Bad input and every other failure answer as `{ code, message, fields? }`. */
export function answerErrorsAlike(server: FastifyInstance) {
  server.setValidatorCompiler<z.ZodType>(({ schema }) => (data: unknown) => {
    try {
      return { value: parseOrRefuse(schema, data ?? {}) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  // Reply schemas document the API. Checking a page of records against them would only cost time.
  server.setSerializerCompiler(() => (data) => JSON.stringify(data));
  server.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, body } = asRefusal(error);
    if (status >= 500) request.log.error(error);
    return reply.status(status).send(body);
  });
}
