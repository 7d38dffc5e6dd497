import {
  boundaryPreview,
  epsgCode,
  isContractor,
  loggedKeys,
  mayWriteOrders,
  productionPreview,
  refusal,
  type Actor,
} from '@standmark/domain';
import { z } from 'zod';
import { actorIn, whileCallerWaits, type Api } from '../http/api';
import { MULTIPART, uploadedFile } from '../http/upload';
import { receiveFile } from '../imports/receiveFile';
import { runReader } from '../imports/runReader';
import { createAdmission } from '../processes/admission';
import type { Runtime } from '../runtime';
import { readAround } from '../sync/locate';

const calls = [
  {
    kind: 'boundaries',
    summary: 'Preview the blocks in a GIS file',
    documentedBody: z.object({ file: uploadedFile, epsg: epsgCode.optional() }),
    reply: boundaryPreview,
    isFor: mayWriteOrders,
  },
  {
    kind: 'production',
    summary: 'Preview the work logs in a StanForD 2010 .hpr or .fpr file',
    documentedBody: z.object({ file: uploadedFile }),
    reply: productionPreview,
    isFor: (actor: Actor) => isContractor(actor) && actor.ownModules.includes('harvesting'),
  },
] as const;

export function importRoutes(api: Api, { db }: Runtime) {
  const { admit, inTurn } = createAdmission();

  for (const { kind, isFor, ...description } of calls) {
    const schema = { ...description, consumes: [MULTIPART] };
    api.post(`/imports/${kind}`, { schema }, async (request, reply) => {
      const actor = actorIn(request);
      if (!isFor(actor)) throw refusal('forbidden');
      const company = { entity: 'company', id: actor.companyId } as const;
      const keysOf = (machineKey: string) =>
        readAround(db, actor, company, (records) => loggedKeys(records, machineKey));
      const json = await whileCallerWaits(reply, (signal) =>
        admit(actor.companyId, () =>
          receiveFile(request, kind, (job) =>
            inTurn(() => runReader(kind, job, { signal, loggedKeys: keysOf })),
          ),
        ),
      );
      return reply.type('application/json; charset=utf-8').send(json);
    });
  }
}
