import { entities, idSchema, pageBytes, recordSchemas, type Entity } from '@standmark/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { actorIn, withTags, type Api } from '../http/api';
import type { Runtime } from '../runtime';
import { noteSync } from '../services/sessions';
import { pull } from '../sync/pull';

const query = z.object({
  since: z.string().optional(),
  maxBytes: z.coerce.number().min(pageBytes.least).max(pageBytes.most).default(pageBytes.usual),
  /** Seconds to wait for news when there is none. */
  wait: z.coerce.number().min(0).max(55).default(0),
});

const perEntity = (item: (entity: Entity) => z.ZodType) =>
  z.object(
    Object.fromEntries(entities.map((entity) => [entity, z.array(item(entity)).optional()])),
  );

const schema = {
  summary: 'Get the next page of changed records',
  querystring: query,
  reply: z.object({
    records: perEntity((entity) => recordSchemas[entity]),
    removed: perEntity(() => idSchema),
    cursor: z.string(),
    more: z.boolean(),
    reset: z.boolean(),
    progress: z.number(),
  }),
};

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
  api.get('/sync', { schema }, async (request, reply) => {
    const actor = actorIn(request);
    const { wait } = request.query;
    await noteSync(runtime, request.person);
    return withTags(
      reply,
      await pull(runtime, actor, request.query, wait > 0 ? patienceOf(reply, wait) : undefined),
    );
  });
}
