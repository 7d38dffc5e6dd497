import { setImmediate } from 'node:timers/promises';
import { createHttp, Unreachable } from '@services/http';
import { createHttpApi } from '@services/httpApi';
import { createFakeApi } from '../fake/fakeApi';
import { setUpCompanies, setUpJob } from '../support/builders';
import { startProxy } from '../support/proxy';
import { TestDevice } from '../support/testDevice';

/** An accepted order, and a field worker's synced phone. A test may replace calls on its `api`. */
export async function onSite(backend = createFakeApi(), options = {}) {
  const team = await setUpCompanies(backend.signIn);
  const job = await setUpJob(team, 'planned');
  const api = { ...team.field.api };
  const phone = await TestDevice.synced(team.field, { api, ...options });
  const onServer = async (entity) => (await team.admin.records()).all(entity);
  return { ...job, resourceId: team.resourceId, backend, team, api, phone, onServer };
}

/** Has `instead(real, ...input)` answer the next call. */
export function nextCall(api, name, instead) {
  const real = api[name];
  api[name] = (...input) => {
    api[name] = real;
    return instead(() => real(...input), ...input);
  };
}

export const dropped = () => Promise.reject(new Unreachable('The link dropped'));

/** A promise for a test to hold something up with. */
export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}

/** Mocks the timers, and returns the way to let seconds pass. */
export function mockTime(test) {
  test.mock.timers.enable({ apis: ['setTimeout'] });
  return async (seconds = 0) => {
    for (let passed = 0; passed <= seconds; passed++) {
      if (passed > 0) test.mock.timers.tick(1000);
      for (let turn = 0; turn < 10; turn++) await setImmediate();
    }
  };
}

/** A person's API through a proxy that lasts for one test. */
export async function behindProxy(test, server, { token }, answer, timeoutMs?) {
  const { url, stop } = await startProxy(server.url, answer);
  test.after(stop);
  return createHttpApi(createHttp(url, timeoutMs)).withToken(token);
}
