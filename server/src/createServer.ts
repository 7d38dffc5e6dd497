import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { COMMIT_TAGS_HEADER, limits } from '@standmark/domain';
import Fastify, { type FastifyServerOptions } from 'fastify';
import { connect, runMigrations } from './db/connection';
import { LiveUpdates } from './db/liveUpdates';
import type { Api } from './http/api';
import { requireSession } from './http/authentication';
import { answerErrorsAlike } from './http/errors';
import { serveWebApp } from './http/webApp';
import { changeRoutes } from './routes/changes';
import { companyRoutes } from './routes/companies';
import { importRoutes } from './routes/imports';
import { photoRoutes } from './routes/photos';
import { reportRoutes } from './routes/reports';
import { publicRoutes, sessionRoutes } from './routes/sessions';
import { syncRoutes } from './routes/sync';
import type { IdentityProvider, Runtime } from './runtime';

export interface ServerOptions {
  databaseUrl: string;
  identity: IdentityProvider;
  photoDir: string;
  /** The folder of the built web app, to serve it beside the API. */
  webRoot?: string;
  /** Web apps on other origins that may call the API. */
  allowedOrigins?: (string | RegExp)[];
  clock?: () => Date;
  logger?: FastifyServerOptions['logger'];
}

const signedInRoutes = [
  sessionRoutes,
  companyRoutes,
  changeRoutes,
  syncRoutes,
  photoRoutes,
  importRoutes,
  reportRoutes,
];

/** Migrates the database and builds the server. The caller makes it listen. */
export async function createServer(options: ServerOptions) {
  const { databaseUrl, identity, photoDir, clock = () => new Date() } = options;
  await runMigrations(databaseUrl);

  const server = Fastify({ logger: options.logger, bodyLimit: limits.bodyBytes });
  const warn = (error: unknown) => server.log.warn(error, 'Database connection trouble');
  const { db, close } = connect(databaseUrl, warn);
  const live = new LiveUpdates(databaseUrl, db, warn);
  const runtime: Runtime = { db, live, identity, photoDir, clock };
  await live.listen();
  server.addHook('preClose', () => live.close());
  server.addHook('onClose', close);

  answerErrorsAlike(server);
  await server.register(cors, {
    origin: options.allowedOrigins ?? false,
    methods: ['GET', 'POST', 'PATCH'],
    exposedHeaders: [COMMIT_TAGS_HEADER, 'content-disposition'],
    maxAge: 7200,
  });
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await server.register(multipart);
  await serveWebApp(server, options.webRoot);
  publicRoutes(server.withTypeProvider(), runtime);
  await server.register(async (api: Api) => {
    requireSession(api, runtime);
    for (const addRoutes of signedInRoutes) addRoutes(api, runtime);
  });
  return server;
}
