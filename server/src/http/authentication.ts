import { COMMIT_TAGS_HEADER, parseTags, refusal } from '@standmark/domain';
import type { FastifyRequest } from 'fastify';
import type { Person } from '../db/accounts';
import { knowsCommits } from '../db/spaces';
import type { Runtime } from '../runtime';
import { personWithToken } from '../services/sessions';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifyRequest {
    person: Person;
  }
}

export const bearerToken = ({ headers }: FastifyRequest) =>
  /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1];

/** Guards every route of `api`, before any body is read. */
export function requireSession(api: Api, runtime: Runtime) {
  api.decorateRequest('person');
  api.addHook('onRequest', async (request) => {
    request.person = await personWithToken(runtime, bearerToken(request));
    const seen = parseTags(String(request.headers[COMMIT_TAGS_HEADER] ?? ''));
    if (!(await knowsCommits(runtime.db, seen))) throw refusal('restored');
  });
}
