import { COMMIT_TAGS_HEADER, parseTags, Refusal, refusal } from '@standmark/domain';
import type { FastifyRequest } from 'fastify';
import type { Person, Session } from '../db/accounts';
import type { Runtime } from '../runtime';
import { sessionWithToken } from '../services/sessions';
import type { Api } from './api';
import { addressCounter } from './rates';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session;
    person: Person;
  }
}

export const bearerToken = ({ headers }: FastifyRequest) =>
  /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1];

/** Guards every route of `api`, before any body is read. */
export function requireSession(api: Api, runtime: Runtime) {
  api.decorateRequest('session');
  api.decorateRequest('person');
  const countBadToken = addressCounter(api);
  api.addHook('onRequest', async (request, reply) => {
    const seen = parseTags(String(request.headers[COMMIT_TAGS_HEADER] ?? ''));
    try {
      request.session = await sessionWithToken(runtime, bearerToken(request), seen);
    } catch (error) {
      // Only after the look-up, so that nobody can shut out the others behind their address.
      if (error instanceof Refusal) await countBadToken(request, reply);
      throw error;
    }
    request.person = request.session.person;
    if (!request.session.knowsSeen) throw refusal('restored');
  });
}
