import { randomUUID } from 'node:crypto';
import {
  byId,
  changes,
  changeSchema,
  companyFields,
  invalidInput,
  limits,
  newAssessment,
  parseOrRefuse,
  reasonFields,
  type ChangeRequest,
} from '@standmark/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { actorIn, withTags, type Api } from '../http/api';
import type { Runtime } from '../runtime';
import { pushChange, pushChanges } from '../sync/push';

const batch = z.object({
  changes: z.array(z.looseObject({ id: z.string() })).max(limits.changesPerBatch),
});
const dated = changeSchema.pick({ madeAt: true });

export function changeRoutes(api: Api, runtime: Runtime) {
  /** The calls with a path of their own are changes too. Their id comes as `Idempotency-Key`. */
  async function pushNamed(
    request: FastifyRequest,
    reply: FastifyReply,
    change: ChangeRequest,
    madeAt?: string | null,
  ) {
    const id = request.headers['idempotency-key'] ?? randomUUID();
    return withTags(
      reply,
      await pushChange(
        runtime,
        actorIn(request),
        parseOrRefuse(changeSchema, { ...change, id, madeAt }),
      ),
    );
  }

  api.post('/changes', { schema: { body: changeSchema } }, async (request, reply) =>
    withTags(reply, await pushChange(runtime, actorIn(request), request.body)),
  );

  api.post('/changes/batch', { schema: { body: batch } }, async (request, reply) => {
    // One malformed change is refused alone, so that it cannot hold a backlog up.
    const parsed = request.body.changes.map((change) => ({
      id: change.id,
      ...changeSchema.safeParse(change),
    }));
    const pushed = await pushChanges(
      runtime,
      actorIn(request),
      parsed.flatMap(({ data }) => data ?? []),
    );
    const answers = withTags(reply, pushed).values();
    return {
      results: parsed.map(({ id, error }) =>
        error ? { id, status: 422, body: invalidInput(error).body } : answers.next().value,
      ),
    };
  });

  api.patch(
    '/companies/:id',
    { schema: { params: byId, body: companyFields.partial() } },
    (request, reply) =>
      pushNamed(request, reply, {
        entity: 'company',
        op: 'update',
        payload: { ...request.body, ...request.params },
      }),
  );

  api.post(
    '/orders/:id/send',
    { schema: { params: byId, body: dated.extend({ blockIds: z.array(z.string()).optional() }) } },
    (request, reply) =>
      pushNamed(
        request,
        reply,
        changes.sendOrder(request.params.id, request.body.blockIds),
        request.body.madeAt,
      ),
  );

  api.post('/orders/:id/accept', { schema: { params: byId, body: dated } }, (request, reply) =>
    pushNamed(request, reply, changes.acceptOrder(request.params.id), request.body.madeAt),
  );

  api.post(
    '/orders/:id/reject',
    { schema: { params: byId, body: dated.extend(reasonFields.shape) } },
    (request, reply) =>
      pushNamed(
        request,
        reply,
        changes.rejectOrder(request.params.id, request.body.reason),
        request.body.madeAt,
      ),
  );

  api.post(
    '/assessments',
    {
      schema: { body: newAssessment.extend(changeSchema.pick({ base: true, madeAt: true }).shape) },
    },
    (request, reply) => {
      const { base, madeAt, ...payload } = request.body;
      return pushNamed(
        request,
        reply,
        { entity: 'assessment', op: 'create', payload, base },
        madeAt,
      );
    },
  );
}
