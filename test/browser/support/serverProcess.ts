import { fork } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

/** Serves what `npm run build:dev` has built, over a throw-away database, in a process of its own. */
export async function startServerProcess() {
  const child = fork(resolve('test/browser/support/serve.ts'), { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  async function answer() {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (typeof message !== 'string') throw new Error('The test server has stopped');
    return message;
  }
  return {
    url: await answer(),
    /** `seed` adds the demo; `restart` stops the server and starts a new one on the same data. */
    run: (command) => child.send(command) && answer(),
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
