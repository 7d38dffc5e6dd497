import { byId, fieldMessages, limits, parseOrRefuse, photoSizes } from '@standmark/domain';
import { z } from 'zod';
import { actorIn, withTags, type Api } from '../http/api';
import type { Runtime } from '../runtime';
import { readPhoto, uploadPhoto } from '../services/photos';

const upload = byId.extend({ file: z.instanceof(Buffer, { error: fieldMessages.required }) });
const sizeQuery = z.object({ size: z.enum(photoSizes).default('full') });

export function photoRoutes(api: Api, runtime: Runtime) {
  api.post('/photos', async (request, reply) => {
    const actor = actorIn(request);
    const parts = new Map<string, unknown>();
    for await (const part of request.parts({
      limits: { fileSize: limits.photoBytes, files: 1, fields: 10 },
    })) {
      parts.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
    const { id, file } = parseOrRefuse(upload, Object.fromEntries(parts));
    return withTags(reply, await uploadPhoto(runtime, actor, id, file));
  });

  api.get(
    '/photos/:id',
    { schema: { params: byId, querystring: sizeQuery } },
    async (request, reply) => {
      const picture = await readPhoto(
        runtime,
        actorIn(request),
        request.params.id,
        request.query.size,
      );
      return reply.type('image/jpeg').send(picture);
    },
  );
}
