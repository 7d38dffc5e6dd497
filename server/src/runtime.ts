import type { JWTVerifyGetKey } from 'jose';
import type { Database } from './db/connection';
import type { LiveUpdates } from './db/liveUpdates';

/** Whose ID tokens are believed. */
export interface IdentityProvider {
  keys: JWTVerifyGetKey;
  issuers: string[];
  clientIds: string[];
}

/** What a running server's routes and services work with. */
export interface Runtime {
  db: Database;
  live: LiveUpdates;
  identity: IdentityProvider;
  photoDir: string;
  clock: () => Date;
}
