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

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The caller, who must be an active member of a company. */
export function actorIn({ person }: FastifyRequest) {
  if (person.actor) return person.actor;
  throw refusal(person.account.companyId ? 'deactivated' : 'no_company');
}

export function withTags<Body>(reply: Pick<FastifyReply, 'header'>, { body, tags }: Tagged<Body>) {
  reply.header(COMMIT_TAGS_HEADER, formatTags(tags));
  return body;
}
