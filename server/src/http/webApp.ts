import { relative } from 'node:path';
import fastifyStatic from '@fastify/static';
import { refusal } from '@standmark/domain';
import type { FastifyInstance } from 'fastify';

/** The build puts a hash of their contents in these files' names. */
const HASHED = /^(_expo|assets)\b.*[\da-f]{32}/;

/** Serves the built web app, if there is one. Each of its screens has an address of its own. */
export async function serveWebApp(server: FastifyInstance, root: string | undefined) {
  if (root) {
    await server.register(fastifyStatic, {
      root,
      dotfiles: 'ignore',
      cacheControl: false,
      setHeaders(response, path) {
        const isHashed = HASHED.test(relative(root, path));
        response.setHeader(
          'cache-control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  server.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (root && wantsPage) return reply.sendFile('index.html');
    throw refusal('not_found');
  });
}
