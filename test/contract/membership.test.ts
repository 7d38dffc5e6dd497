import assert from 'node:assert/strict';
import { it } from 'node:test';
import { changes, DAY_MS } from '@standmark/domain';
import { found, hire, link } from '../../dev/demo/member';
import { newPerson, setUpCompanies } from '../support/builders';
import { onBothBackends, refusedWith } from './backends';

const editUser = (id, fields) => ({ entity: 'user', op: 'update', payload: { id, ...fields } });

onBothBackends('Membership', (signIn, time) => {
  it('makes a founder the admin, and refuses a company with no module', async () => {
    const person = await newPerson(signIn);
    const { fields } = await refusedWith(
      found(person, 'contractor', { name: ' ', modules: [] }),
      422,
      'invalid',
    );
    assert.deepEqual(fields, { name: 'Fill this in', modules: 'Choose at least one module' });
    await refusedWith(person.records(), 403, 'no_company');
    await found(person, 'contractor', { name: 'Spruce Oy' });
    assert.equal((await person.api.me()).role, 'admin');
    await refusedWith(found(person, 'customer', { name: 'Second' }), 422, 'already_member');
  });

  it('takes an invite however it is typed, once, for 7 days, unless withdrawn', async () => {
    const { admin } = await setUpCompanies(signIn);
    const invite = () => admin.api.createInvite({ role: 'field', modules: ['management'] });
    const [used, withdrawn, expired] = [await invite(), await invite(), await invite()];
    const redeem = async (code) => (await newPerson(signIn)).api.redeemInvite(code);
    assert.match(used.code, /^[A-HJ-NP-Z2-9]{8}$/);
    time.aheadMs += 6.9 * DAY_MS;
    const user = await redeem(` ${used.code.slice(0, 4).toLowerCase()} - ${used.code.slice(4)}`);
    assert.deepEqual(
      [user.companyId, user.role, user.status, user.modules],
      [admin.companyId, 'field', 'active', ['management']],
    );
    await admin.save(changes.remove('invite', withdrawn.id));
    for (const { code } of [used, withdrawn])
      await refusedWith(redeem(code), 404, 'invite_not_valid');
    time.aheadMs += 0.2 * DAY_MS;
    assert.equal(
      (await refusedWith(redeem(expired.code), 404, 'invite_not_valid')).message,
      'Invite not valid',
    );
  });

  it('keeps roles to the company’s kind, to admins, and one admin active', async () => {
    const { admin, planner, buyer } = await setUpCompanies(signIn);
    await refusedWith(buyer.api.createInvite({ role: 'field' }), 422, 'role_not_available');
    await refusedWith(planner.api.createInvite({ role: 'field' }), 403, 'forbidden');
    await refusedWith(planner.save(editUser(planner.id, { role: 'admin' })), 403, 'forbidden');
    await refusedWith(admin.save(editUser(admin.id, { role: 'planner' })), 422, 'last_admin');
    await refusedWith(admin.save(editUser(admin.id, { status: 'deactivated' })), 422, 'last_admin');
  });

  it('shuts a deactivated user out at once, and lets them join another company', async () => {
    const [first, second] = [await setUpCompanies(signIn), await setUpCompanies(signIn)];
    await first.admin.save(editUser(first.field.id, { status: 'deactivated' }));
    await refusedWith(first.field.records(), 401, 'deactivated');
    const moved = await hire(
      second.admin,
      await signIn({ subject: first.field.subject, name: first.field.name }),
      'field',
    );
    assert.equal((await moved.records()).get('user', moved.id).companyId, second.admin.companyId);
    assert.equal((await first.admin.records()).get('user', moved.id), undefined);
  });

  it('replaces a link code and keeps the links', async () => {
    const { admin, buyer } = await setUpCompanies(signIn);
    const old = (await buyer.records()).get('company', buyer.companyId).linkCode;
    await link(admin, buyer);
    await refusedWith(admin.api.linkCustomer(old), 404, 'link_code_not_valid');
    const seen = await admin.records();
    assert.deepEqual(
      [seen.all('customerLink').length, seen.get('company', buyer.companyId).linkCode],
      [1, undefined],
    );
  });

  it('lets only a sole member leave, which also ends the company’s links', async () => {
    const { admin } = await setUpCompanies(signIn);
    await refusedWith(admin.api.leaveCompany(admin.companyId), 422, 'cannot_leave');
    const alone = await found(await newPerson(signIn), 'customer', { name: 'Wrong tap' });
    await link(admin, alone);
    assert.equal((await alone.api.leaveCompany(alone.companyId)).companyId, null);
    assert.equal((await admin.records()).get('company', alone.companyId), undefined);
  });
});
