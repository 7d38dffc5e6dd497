// The production server as an operator runs it: the start script, in a process of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, globalAgent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { parseEnv } from 'node:util';
import { generate } from 'selfsigned';
import { createHttp } from '@services/http';
import { createHttpApi } from '@services/httpApi';
import { memberOf } from '../../../dev/demo/member';
import { scripts } from '../../../package.json';
import { createScratchStore } from '../../support/scratchStore';
import { clientIds, createSigner, listenOnLoopback } from './google';

/** Blank values for the other settings keep a developer's own `.env` out. */
export const environmentWith = (settings) => ({
  ...process.env,
  ...parseEnv(readFileSync('.env.example', 'utf8')),
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  ...settings,
});

/** `SERVER_ROOT` names another copy of the project to run, such as one with only the server installed. */
export function launch(settings) {
  const child = spawn(scripts.start, {
    shell: true,
    cwd: process.env.SERVER_ROOT,
    env: environmentWith(settings),
  });
  const errors = text(child.stderr);
  const ended = once(child, 'close').then(async ([code]) => ({ code, errors: await errors }));
  return { child, ended };
}

function untilListening({ child, ended }, log) {
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      log.push(line);
      const [, url] = /listening at ([^"]+)/.exec(line) ?? [];
      if (url) resolve(url);
    });
    void ended.then(({ errors }) => reject(new Error(errors)));
  });
}

async function writeCertificate(folder) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  await writeFile(join(folder, 'cert.pem'), cert);
  await writeFile(join(folder, 'key.pem'), key);
  globalAgent.options.ca = cert;
  return { cert, key };
}

/** A database, a photo folder, a certificate and local signing keys, to start servers on. */
export async function createDeployment() {
  const store = await createScratchStore();
  const folder = await mkdtemp(join(tmpdir(), 'standmark-deployment-'));
  const certificate = await writeCertificate(folder);
  const signer = createSigner();
  const keyServer = createServer(certificate, signer.publishKeys);
  const defaults = {
    DATABASE_URL: store.databaseUrl,
    PHOTO_DIR: store.photoDir,
    WEB_DIR: join(folder, 'web'),
    TLS_CERT_FILE: join(folder, 'cert.pem'),
    TLS_KEY_FILE: join(folder, 'key.pem'),
    NODE_EXTRA_CA_CERTS: join(folder, 'cert.pem'),
    HOST: '127.0.0.1',
    PORT: '0',
    GOOGLE_WEB_CLIENT_ID: clientIds.web,
    GOOGLE_KEYS_URL: `https://127.0.0.1:${await listenOnLoopback(keyServer)}`,
  };
  const launched = [];

  async function start(settings = {}) {
    const server = launch({ ...defaults, ...settings });
    launched.push(server);
    const log = [];
    const url = await untilListening(server, log);
    const http = createHttp(url, 120_000);
    const api = createHttpApi(http);
    return {
      ...server,
      url,
      log,
      http,
      signIn: async ({ subject, name }) =>
        memberOf(api, await api.signIn(await signer.idToken({ sub: subject, name }))),
      /** Someone who signed in at another server, calling this one. */
      as: ({ token, ...user }) => memberOf(api, { token, user }),
    };
  }

  async function remove() {
    for (const { child } of launched) child.kill('SIGKILL');
    await Promise.all(launched.map(({ ended }) => ended));
    keyServer.close();
    await store.remove();
    await rm(folder, { recursive: true });
  }

  return { settings: defaults, folder, certificate, start, remove };
}
