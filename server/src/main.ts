// `npm start`
import { existsSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createServer } from './createServer';
import { describeError } from './http/logging';
import { googleIdentity } from './services/identity';
import { readSettings } from './settings';

async function preparePhotoDir(photoDir: string) {
  try {
    await mkdir(photoDir, { recursive: true });
    await access(photoDir, constants.W_OK);
  } catch (error) {
    throw new Error(`PHOTO_DIR cannot be written (${(error as Error).message})`);
  }
}

async function start() {
  if (existsSync('.env')) process.loadEnvFile();
  const { host, port, webDir, google, logLevel, ...settings } = readSettings(process.env);
  await preparePhotoDir(settings.photoDir);
  const hasWebApp = existsSync(join(webDir, 'index.html'));
  const server = await createServer({
    ...settings,
    identity: googleIdentity(google),
    webRoot: hasWebApp ? webDir : undefined,
    logger: { level: logLevel },
  });
  if (!hasWebApp) server.log.warn({ webDir }, 'Serving the API alone: the web app is not built');

  // A terminal's Ctrl-C comes twice, once through npm, so a second signal must not end the process.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.listen({ host, port });
  server.log.info({ signal: await stopSignal }, 'Stopping');
  await server.close();
}

try {
  await start();
} catch (error) {
  const { message, code } = describeError(error as Error);
  console.error(`Standmark cannot run:\n${message || code}\nSee docs/deployment.md.`);
  process.exit(1);
}
