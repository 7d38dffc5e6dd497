import { Refusal, refusal } from '@standmark/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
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
