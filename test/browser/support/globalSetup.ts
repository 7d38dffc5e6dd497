import { startServerProcess } from './serverProcess';

export default async function startSharedServer() {
  const server = await startServerProcess();
  await server.run('seed');
  process.env.APP_URL = server.url;
  return server.stop;
}
