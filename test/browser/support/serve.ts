// The server that browser tests share, in a process of its own. It tells its parent the address.
import { seedDemo } from '../../../dev/demo/seedDemo';
import { startTestServer } from '../../support/testServer';

void startTestServer({ webRoot: process.argv[2] }).then(async (server) => {
  process.on('disconnect', () => server.stop().then(() => process.exit()));
  await seedDemo(server.signIn);
  process.send(server.url);
});
