import type { FastifyInstance } from 'fastify';

const SWEEP_MS = 50;
/** Inside the 10 s that a container gets to stop. A device sends again whatever is cut off. */
const PATIENCE_MS = 8000;

/** On close, lets the calls in hand finish, and ends each kept-alive connection once it is idle. */
export function drainOnClose(app: FastifyInstance) {
  const { server } = app;
  app.addHook('preClose', async () => {
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS).unref();
    const deadline = setTimeout(() => server.closeAllConnections(), PATIENCE_MS).unref();
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}
