import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from './db/connection';
import type { LiveUpdates } from './db/liveUpdates';
import type { IdentityProvider } from './services/identity';

/** What a running server's routes and services work with. */
export interface Runtime {
  db: Pool;
  live: LiveUpdates;
  identity: IdentityProvider;
  photoDir: string;
  clock: () => Date;
  log: FastifyBaseLogger;
}
