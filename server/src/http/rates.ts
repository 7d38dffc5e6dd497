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
    errorResponseBuilder: () => refusal('too_many_requests'),
  });

export const limitByAddress = (api: FastifyInstance) =>
  api.addHook('onRequest', api.rateLimit({ max: limits.openCallsPerAddressMinute }));

export const limitByPerson = (api: FastifyInstance) =>
  api.addHook(
    'onRequest',
    api.rateLimit({
      max: limits.callsPerPersonMinute,
      keyGenerator: ({ person }) => person.account.id,
    }),
  );
