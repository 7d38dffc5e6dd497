// What every route file uses.
import { COMMIT_TAGS_HEADER, formatTags, type Tagged } from '@standmark/domain';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { activeActor } from '../db/accounts';

declare module 'fastify' {
  /** For the OpenAPI document. */
  interface FastifySchema {
    reply?: z.ZodType;
    /** The whole body, where the handler rather than `body` checks it. */
    documentedBody?: z.ZodType;
  }
}

export const fileReply = (...types: string[]) => ({ produces: types, reply: z.file() });

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The caller, who must be an active member of a company. */
export const actorIn = ({ person }: FastifyRequest) => activeActor(person);

export function withTags<Body>(reply: Pick<FastifyReply, 'header'>, { body, tags }: Tagged<Body>) {
  reply.header(COMMIT_TAGS_HEADER, formatTags(tags));
  return body;
}
