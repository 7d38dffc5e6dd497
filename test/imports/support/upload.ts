import assert from 'node:assert/strict';

export const fileOf = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

/** Posts a file to `/imports/<kind>` as `person`. */
export async function upload(url, person, kind, { name, buffer }, fields = {}) {
  const form = new FormData();
  form.append('file', new Blob([buffer]), name);
  for (const [field, value] of Object.entries(fields)) form.append(field, String(value));
  const response = await fetch(`${url}/imports/${kind}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${person.token}` },
    body: form,
  });
  return { status: response.status, ...(await response.json()) };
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
