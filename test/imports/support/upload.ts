import assert from 'node:assert/strict';
import { call, upload as formWith } from '../../production/support/calls';

export const fileOf = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

/** Posts a file to `/imports/<kind>` as `person`. */
export async function upload(url, person, kind, { name, buffer }, fields = {}) {
  const request = formWith(`/imports/${kind}`, name, buffer, fields);
  const { status, body } = await call({ url }, person, request);
  return { status, ...body };
}

export function assertRefused(reply, status, message) {
  assert.equal(reply.status, status, reply.message ?? `expected ${message}`);
  assert.match(reply.message, message);
}

export const assertNear = (actual, expected, tolerance, what = '') =>
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${what}: ${actual} is not ${expected} ± ${tolerance}`,
  );
