import assert from 'node:assert/strict';
import { it } from 'node:test';
import { blockStates, isShelved, needsRework, orderStatuses } from '@standmark/domain';
import { seedDemo } from '../../dev/demo/seedDemo';
import { logins } from '../../dev/logins';
import { onBothBackends } from './backends';

onBothBackends('The demo', (signIn) => {
  it('is seeded once, through the rules, with work in every state', async () => {
    await seedDemo(signIn);
    await seedDemo(signIn);
    const records = await (await signIn(logins.planner)).records();
    const [blocks, orders] = [records.all('block'), records.all('order')];
    assert.deepEqual([blocks.length, records.all('resource').length], [60, 6]);
    assert.ok(blocks.every(({ areaHa }) => areaHa >= 1 && areaHa <= 12));
    assert.deepEqual(new Set(blocks.map(({ state }) => state)), new Set(blockStates));
    assert.deepEqual(
      new Set(['draft', ...orders.map(({ status }) => status)]),
      new Set(orderStatuses),
    );
    assert.ok(
      blocks.some(isShelved) &&
        blocks.some((block) => needsRework(records, block)) &&
        blocks.some(({ reworkOrderId }) => reworkOrderId),
    );
  });
});
