import { account, isAdmin, refusal } from '@standmark/domain';
import { z } from 'zod';
import { lastSyncsIn } from '../db/accounts';
import { ping } from '../db/connection';
import { actorIn, type Api } from '../http/api';
import { bearerToken } from '../http/authentication';
import type { Runtime } from '../runtime';
import { signIn, signOut } from '../services/sessions';

const calls = {
  health: {
    summary: 'Check that the server and its database answer',
    security: [],
    reply: z.object({ status: z.literal('ok') }),
  },
  signIn: {
    summary: 'Trade a Google ID token for a session token',
    security: [],
    body: z.object({ idToken: z.string().max(8192) }),
    reply: z.object({ token: z.string(), user: account }),
  },
  me: { summary: 'Get the signed-in person', reply: account },
  signOut: { summary: 'End this session', reply: z.object({}) },
  lastSyncs: {
    summary: 'Get when each of the company’s users last synced',
    reply: z.record(z.guid(), z.iso.datetime()),
  },
};

export function publicRoutes(api: Api, runtime: Runtime) {
  api.get('/health', { schema: calls.health }, async () => {
    await ping(runtime.db).catch(() => Promise.reject(refusal('unavailable')));
    return { status: 'ok' };
  });

  api.post('/auth/google', { schema: calls.signIn }, ({ body }) => signIn(runtime, body.idToken));
}

export function sessionRoutes(api: Api, runtime: Runtime) {
  api.get('/auth/me', { schema: calls.me }, (request) => request.person.account);

  api.post('/auth/sign-out', { schema: calls.signOut }, async (request) => {
    await signOut(runtime, bearerToken(request));
    return {};
  });

  api.get('/users/last-sync', { schema: calls.lastSyncs }, (request) => {
    const actor = actorIn(request);
    if (!isAdmin(actor)) throw refusal('forbidden');
    return lastSyncsIn(runtime.db, actor.companyId);
  });
}
