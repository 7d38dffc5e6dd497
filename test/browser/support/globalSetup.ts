import { fork } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

/** Serves the dev entry's web build, which `npm run build:dev` makes, with the demo seeded. */
export default async function startSharedServer() {
  const server = fork(resolve('test/browser/support/serve.ts'), [resolve('dev/dist')], {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(server, 'exit');
  const [url] = await Promise.race([once(server, 'message'), exit]);
  if (typeof url !== 'string') throw new Error('The test server did not start');
  process.env.APP_URL = url;
  return async () => {
    server.disconnect();
    await exit;
  };
}
