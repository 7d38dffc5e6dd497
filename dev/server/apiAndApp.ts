// `npm run dev`
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { apiPort, flags, loopbackOrigins, startApi } from './startApi';

const { lan } = flags;
const appPort = process.env.APP_PORT ?? '8081';
const lanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find((link) => link?.family === 'IPv4' && !link.internal)?.address;

async function main() {
  const host = (lan && lanAddress()) || 'localhost';
  const appUrl = `http://${host}:${appPort}`;
  const apiUrl = `http://${host}:${apiPort}`;
  const api = await startApi(lan ? '0.0.0.0' : '127.0.0.1', [loopbackOrigins, appUrl]);
  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      lan ? '--lan' : '--localhost',
      '--port',
      appPort,
    ],
    {
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        // Otherwise each screen stays blank for seconds, while it is bundled on first use.
        EXPO_NO_METRO_LAZY: '1',
        ...process.env,
        API_URL: apiUrl,
      },
    },
  );
  console.log(`\nStandmark: ${appUrl}\nAPI:       ${apiUrl}\n`);
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (code) => api.close().then(() => process.exit(code)));
}

void main();
