import compress from '@fastify/compress';
import cors from '@fastify/cors';
import { COMMIT_TAGS_HEADER, limits } from '@standmark/domain';
import Fastify, { type FastifyInstance } from 'fastify';
import { runDaily } from './daily';
import { createPool, runMigrations } from './db/connection';
import { LiveUpdates } from './db/liveUpdates';
import { drainOnClose } from './http/draining';
import { answerError } from './http/errors';
import { logging, type LogOptions } from './http/logging';
import { addSecurityHeaders, requireTls } from './http/security';
import { serveWebApp } from './http/webApp';
import { addApi } from './routes';
import type { IdentityProvider } from './services/identity';
import { sweepPhotoFiles } from './services/photoFiles';

export interface ServerOptions {
  databaseUrl: string;
  identity: IdentityProvider;
  photoDir: string;
  /** Answer only calls that came over TLS: with this certificate, or through one of these proxies. */
  tls?: { certificate?: { cert: Buffer; key: Buffer }; proxies?: string[] };
  /** The folder of the built web app, to serve it beside the API. */
  webRoot?: string;
  /** Web apps on other origins that may call the API. */
  allowedOrigins?: (string | RegExp)[];
  clock?: () => Date;
  logger?: LogOptions;
}

/** An upload on a weak link may take any time, as long as it moves. */
const SILENT_CONNECTION_MS = 300_000;

function createHttpServer({ tls, logger }: ServerOptions): FastifyInstance {
  const node = { maxHeaderSize: limits.headerBytes };
  const options = {
    ...logging(logger),
    bodyLimit: limits.bodyBytes,
    connectionTimeout: SILENT_CONNECTION_MS,
    trustProxy: tls?.proxies,
    frameworkErrors: answerError,
    return503OnClosing: false,
  };
  return tls?.certificate
    ? Fastify({ ...options, https: { ...node, ...tls.certificate } })
    : Fastify({ ...options, http: node });
}

/** Migrates the database and builds the server. The caller makes it listen. */
export async function createServer(options: ServerOptions) {
  const { databaseUrl, identity, photoDir, clock = () => new Date() } = options;
  const server = createHttpServer(options);
  await runMigrations(databaseUrl);

  const warn = (err: unknown) => server.log.warn({ err }, 'Database connection trouble');
  const db = createPool(databaseUrl, warn);
  const live = new LiveUpdates(databaseUrl, db, warn);
  await live.listen();
  server.addHook('preClose', () => live.close());
  server.addHook('onClose', () => live.allAnnounced().then(() => db.$client.end()));
  drainOnClose(server);
  runDaily(server, (signal) => sweepPhotoFiles({ db, photoDir, clock }, signal));

  addSecurityHeaders(server);
  if (options.tls) requireTls(server);
  await server.register(cors, {
    origin: options.allowedOrigins ?? false,
    methods: ['GET', 'POST', 'PATCH'],
    exposedHeaders: [COMMIT_TAGS_HEADER, 'content-disposition'],
    maxAge: 7200,
  });
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await addApi(server, { db, live, identity, photoDir, clock, log: server.log });
  await serveWebApp(server, options.webRoot);
  return server;
}
