// Two linked companies on the fake server, whose clock moves a second at each reading.
import { randomUUID } from 'node:crypto';
import { actorOf } from '@standmark/domain';
import { createFakeApi } from '../../../../test/fake/fakeApi';
import { setUpCompanies } from '../../../../test/support/builders';

export async function office() {
  let now = Date.now();
  const { signIn } = createFakeApi({ clock: () => new Date((now += 1000)) });
  return { signIn, ...(await setUpCompanies(signIn)) };
}

/** What a person's device holds after a sync. */
export async function viewpointOf(person) {
  const records = await person.records();
  const actor = actorOf(records.get('user', person.id), records.get('company', person.companyId));
  return { records, actor, newId: randomUUID };
}
