import { isAdmin, refusal } from '@standmark/domain';
import { z } from 'zod';
import { lastSyncsIn } from '../db/accounts';
import { ping } from '../db/connection';
import { actorIn, type Api } from '../http/api';
import { bearerToken } from '../http/authentication';
import type { Runtime } from '../runtime';
import { signIn, signOut } from '../services/sessions';

export function publicRoutes(api: Api, runtime: Runtime) {
  api.get('/health', async () => {
    await ping(runtime.db).catch(() => Promise.reject(refusal('unavailable')));
    return { status: 'ok' };
  });

  api.post(
    '/auth/google',
    { schema: { body: z.object({ idToken: z.string().max(8192) }) } },
    (request) => signIn(runtime, request.body.idToken),
  );
}

export function sessionRoutes(api: Api, runtime: Runtime) {
  api.get('/auth/me', (request) => request.person.account);

  api.post('/auth/sign-out', async (request) => {
    await signOut(runtime, bearerToken(request));
    return {};
  });

  api.get('/users/last-sync', (request) => {
    const actor = actorIn(request);
    if (!isAdmin(actor)) throw refusal('forbidden');
    return lastSyncsIn(runtime.db, actor.companyId);
  });
}
