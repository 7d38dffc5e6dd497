import { resolve } from 'node:path';
import { seedDemo } from '../demo/seedDemo';
import { signInOver } from '../demo/member';
import { devDatabaseUrl, ensureDatabase } from './database';
import { createDevServer } from './devServer';

export const apiPort = Number(process.env.PORT ?? 4000);

/** Creates the database if it is missing, migrates it, starts the API and seeds the demo once. */
export async function startApi(host: string, allowedOrigins: (string | RegExp)[]) {
  try {
    await ensureDatabase(devDatabaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(`Cannot use PostgreSQL: ${message || code}`);
    console.error(
      'Start a PostgreSQL server and set DATABASE_URL, such as postgres://user:password@localhost/standmark_dev',
    );
    process.exit(1);
  }
  const server = await createDevServer({
    databaseUrl: devDatabaseUrl,
    photoDir: resolve(process.env.PHOTO_DIR ?? 'data/photos'),
    allowedOrigins,
    logger: { level: 'warn' },
  });
  await server.listen({ host, port: apiPort });
  await seedDemo(signInOver(`http://127.0.0.1:${apiPort}`));
  return server;
}

export const loopbackOrigins = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
