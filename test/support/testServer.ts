import { signInOver } from '../../dev/demo/member';
import { createDevServer } from '../../dev/server/devServer';
import { createScratchStore } from './scratchStore';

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
