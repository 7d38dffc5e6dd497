import fastifyStatic from '@fastify/static';
import { refusal } from '@standmark/domain';
import type { FastifyInstance } from 'fastify';

/** Serves the built web app, if there is one. Each of its screens has an address of its own. */
export async function serveWebApp(server: FastifyInstance, root: string | undefined) {
  if (root) await server.register(fastifyStatic, { root });
  server.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (root && wantsPage) return reply.sendFile('index.html');
    throw refusal('not_found');
  });
}
