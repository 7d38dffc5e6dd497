import { randomUUID } from 'node:crypto';
import {
  byId,
  changes,
  changeSchema,
  companyFields,
  errorBody,
  invalidInput,
  limits,
  newAssessment,
  orderMove,
  parseOrRefuse,
  reasonFields,
  recordSchemas,
  type Change,
} from '@standmark/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { actorIn, withTags, type Api } from '../http/api';
import { anyChange, savedRecord } from '../openapi/changes';
import type { Runtime } from '../runtime';
import { pushChange, pushChanges } from '../sync/push';

const batchOf = <Item extends z.ZodType>(change: Item) =>
  z.object({ changes: z.array(change).max(limits.changesPerBatch) });
const dated = changeSchema.pick({ madeAt: true });
/** The calls with a path of their own are changes too. Their id comes in a header. */
const named = { headers: z.looseObject({ 'idempotency-key': changeSchema.shape.id.optional() }) };
const onOrder = { ...named, params: byId, reply: recordSchemas.order.or(byId) };

const calls = {
  one: {
    summary: 'Apply one change',
    body: changeSchema,
    documentedBody: anyChange,
    reply: savedRecord,
  },
  batch: {
    summary: 'Apply a backlog of changes in order',
    // One malformed change is refused alone, so that it cannot hold a backlog up.
    body: batchOf(z.looseObject({ id: z.string() })),
    documentedBody: batchOf(anyChange),
    reply: z.object({
      results: z.array(
        z.object({ id: z.string(), status: z.number(), body: errorBody.or(savedRecord) }),
      ),
    }),
  },
  editCompany: {
    ...named,
    summary: 'Edit a company',
    params: byId,
    body: companyFields.partial(),
    reply: recordSchemas.company,
  },
  send: {
    ...onOrder,
    summary: 'Send a draft order',
    body: dated.extend({ blockIds: orderMove.shape.blockIds }),
  },
  accept: { ...onOrder, summary: 'Accept an order whose blocks are all assigned', body: dated },
  reject: {
    ...onOrder,
    summary: 'Reject a received order',
    body: dated.extend(reasonFields.shape),
  },
  assess: {
    ...named,
    summary: 'Submit a block’s final assessment',
    body: newAssessment.extend(changeSchema.pick({ base: true, madeAt: true }).shape),
    reply: recordSchemas.assessment.or(byId),
  },
};

export function changeRoutes(api: Api, runtime: Runtime) {
  async function pushNamed(
    request: FastifyRequest,
    reply: FastifyReply,
    asked: Omit<Change, 'id'>,
  ) {
    const id = request.headers['idempotency-key'] ?? randomUUID();
    const change = parseOrRefuse(changeSchema, { ...asked, id });
    return withTags(reply, await pushChange(runtime, actorIn(request), change));
  }

  api.post('/changes', { schema: calls.one }, async (request, reply) =>
    withTags(reply, await pushChange(runtime, actorIn(request), request.body)),
  );

  // The limit on a body's size holds for what it inflates to.
  const decompress = { requestEncodings: ['gzip' as const] };
  api.post('/changes/batch', { schema: calls.batch, decompress }, async (request, reply) => {
    const parsed = request.body.changes.map((change) => ({
      id: change.id,
      ...changeSchema.safeParse(change),
    }));
    const wellFormed = parsed.flatMap(({ data }) => data ?? []);
    const pushed = await pushChanges(runtime, actorIn(request), wellFormed);
    const answers = withTags(reply, pushed).values();
    return {
      results: parsed.map(({ id, error }) =>
        error ? { id, status: 422, body: invalidInput(error).body } : answers.next().value,
      ),
    };
  });

  api.patch('/companies/:id', { schema: calls.editCompany }, (request, reply) => {
    const payload = { ...request.body, ...request.params };
    return pushNamed(request, reply, { entity: 'company', op: 'update', payload });
  });

  api.post('/orders/:id/send', { schema: calls.send }, (request, reply) => {
    const { blockIds, madeAt } = request.body;
    return pushNamed(request, reply, { ...changes.sendOrder(request.params.id, blockIds), madeAt });
  });

  api.post('/orders/:id/accept', { schema: calls.accept }, (request, reply) =>
    pushNamed(request, reply, { ...changes.acceptOrder(request.params.id), ...request.body }),
  );

  api.post('/orders/:id/reject', { schema: calls.reject }, (request, reply) => {
    const { reason, madeAt } = request.body;
    return pushNamed(request, reply, { ...changes.rejectOrder(request.params.id, reason), madeAt });
  });

  api.post('/assessments', { schema: calls.assess }, (request, reply) => {
    const { base, madeAt, ...payload } = request.body;
    return pushNamed(request, reply, { entity: 'assessment', op: 'create', payload, base, madeAt });
  });
}
