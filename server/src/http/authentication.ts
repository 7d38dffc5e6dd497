import { COMMIT_TAGS_HEADER, parseTags, refusal } from '@standmark/domain';
import type { FastifyRequest } from 'fastify';
import type { Person, Session } from '../db/accounts';
import type { Runtime } from '../runtime';
import { sessionWithToken } from '../services/sessions';
import type { Api } from './api';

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
  api.addHook('onRequest', async (request) => {
    const seen = parseTags(String(request.headers[COMMIT_TAGS_HEADER] ?? ''));
    request.session = await sessionWithToken(runtime, bearerToken(request), seen);
    request.person = request.session.person;
    if (!request.session.knowsSeen) throw refusal('restored');
  });
}
