// Log lines hold only the fields named here, so no token, code or user's text can reach one.
import { DrizzleQueryError } from 'drizzle-orm';
import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

export interface LogOptions {
  level: string;
  /** Standard output when left out. */
  stream?: { write(line: string): void };
}

/** A failed query's own message and stack list its parameters, so the deepest cause speaks. */
export function describeError(error: Error & { code?: string }): {
  type: string;
  message: string;
  stack: string;
  code?: string;
  query?: string;
} {
  if (!(error.cause instanceof Error)) {
    const { name: type, message, code, stack = '' } = error;
    return { type, message, code, stack };
  }
  return {
    ...describeError(error.cause),
    ...(error instanceof DrizzleQueryError && { query: error.query.slice(0, 500) }),
  };
}

class OneLinePerCall extends LogController {
  override incomingRequest() {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ) {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        address: request.ip,
        userId: request.person?.account.id,
        err: error ?? undefined,
      },
      'Answered',
    );
  }
}

export const logging = (options?: LogOptions) => ({
  logger: options && { ...options, serializers: { err: describeError } },
  logController: new OneLinePerCall(),
});
