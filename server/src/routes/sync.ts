import { entities, idSchema, pageBytes, recordSchemas, type Entity } from '@standmark/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Patience } from '../db/liveUpdates';
import { actorIn, withTags, type Api } from '../http/api';
import type { Runtime } from '../runtime';
import { noteSync } from '../services/sessions';
import { pull } from '../sync/pull';

const querystring = z.object({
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
  querystring,
  reply: z.object({
    records: perEntity((entity) => recordSchemas[entity]),
    removed: perEntity(() => idSchema),
    cursor: z.string(),
    more: z.boolean(),
    reset: z.boolean(),
    progress: z.number(),
  }),
};

/** A few records are not worth packing, and a harder squeeze would make a first sync wait for it. */
const compress = { threshold: 4096, zlibOptions: { level: 2, chunkSize: 65_536 } };

const patienceOf = ({ raw }: Pick<FastifyReply, 'raw'>, seconds: number): Patience =>
  new Promise((resolve) => {
    if (raw.destroyed) return resolve('gone');
    const timer = setTimeout(resolve, seconds * 1000, 'waited');
    raw.on('close', () => {
      clearTimeout(timer);
      resolve('gone');
    });
  });

export function syncRoutes(api: Api, runtime: Runtime) {
  api.get('/sync', { schema, compress }, async (request, reply) => {
    const { session, query } = request;
    actorIn(request);
    const patience = query.wait > 0 ? patienceOf(reply, query.wait) : undefined;
    await noteSync(runtime, session);
    const page = await pull(runtime, session, query, patience);
    return withTags(reply.type('application/json'), page);
  });
}
