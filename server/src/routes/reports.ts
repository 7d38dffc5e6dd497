import { byId, mediaTypes, period, type ReportFormat } from '@standmark/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { actorIn, fileReply, whileCallerWaits, type Api } from '../http/api';
import { createAdmission } from '../processes/admission';
import { createSpare } from '../processes/startProcess';
import type { Subject } from '../reports/job';
import { makeFile } from '../reports/makeFile';
import type { Runtime } from '../runtime';

function isTimeZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const zone = z.object({
  timeZone: z
    .string()
    .refine(isTimeZone, 'Give a time zone such as Europe/Helsinki')
    .default('UTC')
    .describe('The IANA time zone of the dates and times in the file'),
});
const zonedPeriod = period.safeExtend(zone.shape);

const files = {
  block: { name: 'block-report', format: 'pdf', summary: 'Get a block’s quality report' },
  order: { name: 'order-report', format: 'pdf', summary: 'Get an order’s quality report' },
  workLogs: { name: 'work-logs', format: 'xlsx', summary: 'Get a period’s work logs and totals' },
  quality: { name: 'quality', format: 'xlsx', summary: 'Get a period’s plots and assessments' },
  geojson: { name: 'blocks-and-plots', format: 'geojson', summary: 'Get all blocks and plots' },
} satisfies Record<Subject['kind'], { name: string; format: ReportFormat; summary: string }>;

const described = (kind: Subject['kind']) => ({
  summary: files[kind].summary,
  ...fileReply(mediaTypes[files[kind].format]),
});

export function reportRoutes(api: Api, { db, photoDir, clock }: Runtime) {
  const { admit, inTurn } = createAdmission();
  const spare = createSpare();
  api.addHook('onClose', async () => spare.dismiss());
  const databaseUrl = String(db.$client.options.connectionString);

  async function send(reply: FastifyReply, subject: Subject, timeZone = 'UTC') {
    const actor = actorIn(reply.request);
    const job = { subject, actor, now: clock().toISOString(), timeZone, databaseUrl, photoDir };
    const { name, format } = files[subject.kind];
    const { size, contents } = await whileCallerWaits(reply, (signal) =>
      admit(actor.companyId, () => inTurn(() => makeFile(format, job, signal, spare.start))),
    );
    return reply
      .type(mediaTypes[format])
      .header('content-disposition', `attachment; filename="${name}.${format}"`)
      .header('content-length', size)
      .send(contents);
  }

  for (const kind of ['block', 'order'] as const) {
    const schema = { ...described(kind), params: byId, querystring: zone };
    api.get(`/reports/${kind}s/:id`, { schema }, ({ params, query }, reply) =>
      send(reply, { kind, id: params.id }, query.timeZone),
    );
  }

  for (const kind of ['workLogs', 'quality'] as const) {
    const schema = { ...described(kind), querystring: zonedPeriod };
    api.get(`/reports/${files[kind].name}`, { schema }, ({ query }, reply) =>
      send(reply, { kind, period: query }, query.timeZone),
    );
  }

  api.get('/reports/geojson', { schema: described('geojson') }, (_request, reply) =>
    send(reply, { kind: 'geojson' }),
  );
}
