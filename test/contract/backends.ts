import assert from 'node:assert/strict';
import { after, before, describe } from 'node:test';
import { createFakeApi } from '../fake/fakeApi';
import { startTestServer } from '../support/testServer';

const backends = { 'the fake': createFakeApi, 'the real server': startTestServer };

/** Runs the same tests against the fake and against the real server on PostgreSQL. */
export function onBothBackends(topic, defineTests) {
  for (const [name, start] of Object.entries(backends)) {
    describe(`${topic}, on ${name}`, () => {
      const time = { aheadMs: 0 };
      let backend;
      before(async () => {
        backend = await start({ clock: () => new Date(Date.now() + time.aheadMs) });
      });
      after(() => backend.stop?.());
      defineTests((login) => backend.signIn(login), time);
    });
  }
}

/** Asserts that a call is refused with this status and code, and returns the error's body. */
export async function refusedWith(call, status, code) {
  const error = await call.then(
    () => assert.fail(`Expected ${status} ${code}`),
    (thrown) => thrown,
  );
  assert.deepEqual([error.status, error.body?.code], [status, code], error.message);
  return error.body;
}
