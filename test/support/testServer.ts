import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signInOver } from '../../dev/demo/member';
import {
  devDatabaseUrl,
  dropDatabase,
  ensureDatabase,
  siblingDatabase,
} from '../../dev/server/database';
import { createDevServer } from '../../dev/server/devServer';

/** An empty database and photo folder, on the server that `npm run dev` uses. */
export async function createScratchStore() {
  const databaseUrl = siblingDatabase(
    devDatabaseUrl,
    `standmark_test_${randomBytes(6).toString('hex')}`,
  );
  await ensureDatabase(databaseUrl);
  const photoDir = await mkdtemp(join(tmpdir(), 'standmark-photos-'));
  const remove = () =>
    Promise.all([dropDatabase(databaseUrl), rm(photoDir, { recursive: true, force: true })]);
  return { databaseUrl, photoDir, remove };
}

/** The real server on a free loopback port, over a throw-away database. */
export async function startTestServer(options = {}) {
  const { remove, ...store } = await createScratchStore();
  let server;
  async function listen(port) {
    server = await createDevServer({ ...store, logger: { level: 'error' }, ...options });
    return server.listen({ host: '127.0.0.1', port });
  }
  const url = await listen(0);
  return {
    ...store,
    url,
    signIn: signInOver(url),
    /** Stops it, runs `whileDown`, and starts a new one at the same address. */
    async restart(whileDown = async () => {}) {
      await server.close();
      await whileDown();
      await listen(Number(new URL(url).port));
    },
    async stop() {
      await server.close();
      await remove();
    },
  };
}
