// A test server with the dev entry's web build. `serverProcess.ts` starts it and talks to it.
import { resolve } from 'node:path';
import { seedDemo } from '../../../dev/demo/seedDemo';
import { startTestServer } from '../../support/testServer';

void startTestServer({ webRoot: resolve('dev/dist') }).then((server) => {
  const commands = { seed: () => seedDemo(server.signIn), restart: () => server.restart() };
  process.on('message', (name) => commands[name]().then(() => process.send(name)));
  process.on('disconnect', () => server.stop().then(() => process.exit()));
  process.send(server.url);
});
