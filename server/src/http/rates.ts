// These stop a runaway client, and each server counts for itself. See also services/codes.ts.
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { limits, refusal } from '@standmark/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** One subscriber holds a whole IPv6 network, so that counts as one address. */
export const addressOf = (request: FastifyRequest) => normalizeIP(request.ip);

export const countCalls = (server: FastifyInstance) =>
  server.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    // Only a refusal tells of the allowance.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () => refusal('too_many_requests'),
  });

/** Counts a call without a session, and refuses one too many. Each counter has its own allowance. */
export const addressCounter = (api: FastifyInstance) =>
  api.rateLimit({ max: limits.openCallsPerAddressMinute }).bind(api);

export const limitByAddress = (api: FastifyInstance) =>
  api.addHook('onRequest', addressCounter(api));

export const limitByPerson = (api: FastifyInstance) =>
  api.addHook(
    'onRequest',
    api.rateLimit({
      max: limits.callsPerPersonMinute,
      keyGenerator: ({ person }) => person.account.id,
    }),
  );
