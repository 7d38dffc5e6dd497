import { byId, limits, photoSizes, recordSchemas } from '@standmark/domain';
import { z } from 'zod';
import { actorIn, fileReply, withTags, type Api } from '../http/api';
import { MULTIPART, readUpload, uploadedFile } from '../http/upload';
import type { Runtime } from '../runtime';
import { readPhoto, uploadPhoto } from '../services/photos';

const upload = {
  summary: 'Upload a photo’s file, after its record',
  consumes: [MULTIPART],
  body: byId.extend({ file: uploadedFile }),
  reply: recordSchemas.photo.or(byId),
};
const download = {
  summary: 'Get a photo or its thumbnail',
  params: byId,
  querystring: z.object({ size: z.enum(photoSizes).default('full') }),
  ...fileReply('image/jpeg'),
};

export function photoRoutes(api: Api, runtime: Runtime) {
  api.post(
    '/photos',
    { schema: upload, preValidation: readUpload(limits.photoBytes) },
    async (request, reply) => {
      const { id, file } = request.body;
      const bytes = Buffer.from(await file.arrayBuffer());
      return withTags(reply, await uploadPhoto(runtime, actorIn(request), id, bytes));
    },
  );

  api.get('/photos/:id', { schema: download }, async (request, reply) => {
    const { params, query } = request;
    const picture = await readPhoto(runtime, actorIn(request), params.id, query.size);
    return reply.type('image/jpeg').send(picture);
  });
}
