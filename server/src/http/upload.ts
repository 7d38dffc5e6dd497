import { fieldMessages, refusal } from '@standmark/domain';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { actorIn } from './api';

export const MULTIPART = 'multipart/form-data';
export const uploadedFile = z.file(fieldMessages.required);

/** A `preValidation` hook that makes a member's multipart form, with its one file, the body. */
export const readUpload = (maxBytes: number) => async (request: FastifyRequest) => {
  actorIn(request);
  const fields = new Map<string, unknown>();
  const limits = { fileSize: maxBytes, files: 1, fields: 10 };
  try {
    for await (const part of request.parts({ limits })) {
      const value =
        part.type === 'file'
          ? new File([new Uint8Array(await part.toBuffer())], part.filename)
          : part.value;
      fields.set(part.fieldname, value);
    }
  } catch (error) {
    // The parser's errors for a broken or cut-off form carry no status.
    throw (error as FastifyError).statusCode ? error : refusal('bad_request');
  }
  request.body = Object.fromEntries(fields);
};
