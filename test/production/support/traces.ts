import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { logins } from '../../../dev/logins';

const traces = [
  '/dev/id-token',
  'standmark-dev',
  'Test login',
  ...Object.values(logins).flatMap(Object.values),
];

/** The signs of the test logins in the code under a folder. */
export function tracesOfTestLogins(folder) {
  const files = readdirSync(folder, { recursive: true }).filter(
    (name) => /\.(js|ts|html|json)$/.test(name) && !name.includes('__tests__'),
  );
  assert.ok(
    files.some((name) => /\.[jt]s$/.test(name)),
    `${folder} holds no code`,
  );
  return files.flatMap((name) => {
    const code = readFileSync(join(folder, name), 'utf8');
    return traces.filter((trace) => code.includes(trace));
  });
}
