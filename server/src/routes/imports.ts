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
import { actorIn, type Api } from '../http/api';
import { MULTIPART, uploadedFile } from '../http/upload';
import { createAdmission } from '../imports/admission';
import { receiveFile } from '../imports/receiveFile';
import { runReader } from '../imports/runReader';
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
      const caller = new AbortController();
      reply.raw.on('close', () => caller.abort());
      const company = { entity: 'company', id: actor.companyId } as const;
      const options = {
        signal: caller.signal,
        loggedKeys: (machineKey: string) =>
          readAround(db, actor, company, (records) => loggedKeys(records, machineKey)),
      };
      try {
        const json = await admit(actor.companyId, () =>
          receiveFile(request, kind, (job) => inTurn(() => runReader(kind, job, options))),
        );
        return reply.type('application/json; charset=utf-8').send(json);
      } catch (error) {
        // A caller who gave up is no fault of the server's.
        throw caller.signal.aborted ? refusal('bad_request') : error;
      }
    });
  }
}
