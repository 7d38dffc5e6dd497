// What every route file uses.
import { COMMIT_TAGS_HEADER, formatTags, refusal, type Tagged } from '@standmark/domain';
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

/** Runs work whose signal aborts when the caller has left. */
export async function whileCallerWaits<Result>(
  { raw }: Pick<FastifyReply, 'raw'>,
  work: (signal: AbortSignal) => Promise<Result>,
) {
  const caller = new AbortController();
  raw.on('close', () => caller.abort());
  try {
    return await work(caller.signal);
  } catch (error) {
    // A caller who gave up is no fault of the server's.
    throw caller.signal.aborted ? refusal('bad_request') : error;
  }
}
