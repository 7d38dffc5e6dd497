import { pageBytes } from '@standmark/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { actorIn, withTags, type Api } from '../http/api';
import { bearerToken } from '../http/authentication';
import type { Runtime } from '../runtime';
import { noteSync } from '../services/sessions';
import { pull } from '../sync/pull';

const query = z.object({
  since: z.string().optional(),
  maxBytes: z.coerce.number().min(pageBytes.least).max(pageBytes.most).default(pageBytes.usual),
  /** Seconds to wait for news when there is none. */
  wait: z.coerce.number().min(0).max(55).default(0),
});

/** Aborts after `seconds`, or as soon as the caller has been answered or has left. */
function patienceOf({ raw }: Pick<FastifyReply, 'raw'>, seconds: number) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), seconds * 1000);
  raw.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

export function syncRoutes(api: Api, runtime: Runtime) {
  api.get('/sync', { schema: { querystring: query } }, async (request, reply) => {
    const actor = actorIn(request);
    const { wait } = request.query;
    await noteSync(runtime, request.person, bearerToken(request));
    return withTags(
      reply,
      await pull(runtime, actor, request.query, wait > 0 ? patienceOf(reply, wait) : undefined),
    );
  });
}
