import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@standmark/domain';
import type { FastifyInstance } from 'fastify';

/** Runs a chore as the server starts to listen, and then every day. Closing aborts and awaits it. */
export function runDaily(server: FastifyInstance, chore: (signal: AbortSignal) => Promise<void>) {
  const closing = new AbortController();
  const { signal } = closing;
  let running: Promise<void> | undefined;

  async function repeat() {
    while (!signal.aborted) {
      await chore(signal).catch((err: unknown) => server.log.warn({ err }, 'A daily chore failed'));
      await sleep(DAY_MS, undefined, { signal }).catch(() => {});
    }
  }

  server.addHook('onListen', async () => {
    running = repeat();
  });
  server.addHook('preClose', async () => {
    closing.abort();
    await running;
  });
}
