// The production server's settings. `.env.example` describes each.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { issuesByField } from '@standmark/domain';
import { z } from 'zod';

const required = z.string('is missing');
const folder = required.transform((path) => resolve(path));
const fileContents = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch (error) {
    context.addIssue(`cannot be read (${(error as Error).message})`);
    return z.NEVER;
  }
});
const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const networkList = z
  .string()
  .transform((list) => list.split(',').map((item) => item.trim()))
  .refine(
    (list) => z.array(network).safeParse(list).success,
    'must list the proxy’s addresses, such as 127.0.0.1 or 10.0.0.0/8',
  );

const variables = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PHOTO_DIR: folder,
  WEB_DIR: folder.prefault('dist'),
  HOST: z.string().optional(),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(8443),
  TLS_CERT_FILE: fileContents.optional(),
  TLS_KEY_FILE: fileContents.optional(),
  TLS_PROXY: networkList.optional(),
  GOOGLE_KEYS_URL: z
    .url({ protocol: /^https$/, error: 'must be an https address' })
    .default('https://www.googleapis.com/oauth2/v3/certs'),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});

const clientIdsIn = (env: NodeJS.ProcessEnv) =>
  ['WEB', 'IOS', 'ANDROID'].flatMap((platform) => env[`GOOGLE_${platform}_CLIENT_ID`] ?? []);

/** The settings that are needed only when certain others are, or are not, given. */
function* missingAlternatives(env: NodeJS.ProcessEnv) {
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key, TLS_PROXY: proxy } = env;
  if (cert && !key) yield 'TLS_KEY_FILE is missing';
  if (key && !cert) yield 'TLS_CERT_FILE is missing';
  if (!cert && !key && !proxy)
    yield 'TLS_CERT_FILE and TLS_KEY_FILE are missing. Behind a proxy that does TLS, set TLS_PROXY instead';
  if (clientIdsIn(env).length === 0)
    yield 'GOOGLE_WEB_CLIENT_ID is missing, as are GOOGLE_IOS_CLIENT_ID and GOOGLE_ANDROID_CLIENT_ID';
}

/** Throws an error with a line for each setting that is missing or wrong. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  // A line left blank in `.env` sets nothing.
  const env = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = variables.safeParse(env);
  const problems = [
    ...Object.entries(issuesByField(error?.issues ?? [])).map((problem) => problem.join(' ')),
    ...missingAlternatives(env),
  ];
  if (!data || problems.length > 0) throw new Error(problems.join('\n'));

  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = data;
  return {
    databaseUrl: data.DATABASE_URL,
    photoDir: data.PHOTO_DIR,
    webDir: data.WEB_DIR,
    // Plain HTTP for a proxy leaves this machine only when the operator says so.
    host: data.HOST ?? (cert ? '0.0.0.0' : '127.0.0.1'),
    port: data.PORT,
    tls: { certificate: cert && key && { cert, key }, proxies: data.TLS_PROXY },
    google: { keysUrl: data.GOOGLE_KEYS_URL, clientIds: clientIdsIn(env) },
    logLevel: data.LOG_LEVEL,
  };
}
