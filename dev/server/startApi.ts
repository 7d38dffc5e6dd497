import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { seedLargeCompany } from '../demo/largeCompany';
import { seedDemo } from '../demo/seedDemo';
import { signInOver } from '../demo/member';
import { devDatabaseUrl, ensureDatabase, siblingDatabase } from './database';
import { createDevServer } from './devServer';

export const flags = parseArgs({
  options: { lan: { type: 'boolean' }, large: { type: 'boolean' } },
}).values;
const databaseUrl = flags.large
  ? siblingDatabase(devDatabaseUrl, 'standmark_large')
  : devDatabaseUrl;
export const apiPort = Number(process.env.PORT ?? 4000);

/** Creates the database if it is missing, migrates it, starts the API and seeds the demo once. */
export async function startApi(host: string, allowedOrigins: (string | RegExp)[]) {
  try {
    await ensureDatabase(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(`Cannot use PostgreSQL: ${message || code}`);
    console.error(
      'Start a PostgreSQL server and set DATABASE_URL, such as postgres://user:password@localhost/standmark_dev',
    );
    process.exit(1);
  }
  const server = await createDevServer({
    databaseUrl,
    photoDir: resolve(process.env.PHOTO_DIR ?? 'data/photos'),
    allowedOrigins,
    logger: { level: 'warn' },
  });
  await server.listen({ host, port: apiPort });
  if (flags.large) console.log('Loading the large company. The first time takes a few minutes.');
  await (flags.large ? seedLargeCompany : seedDemo)(signInOver(`http://127.0.0.1:${apiPort}`));
  return server;
}

export const loopbackOrigins = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
