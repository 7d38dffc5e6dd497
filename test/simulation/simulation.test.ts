import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { runHistory } from './history';
import { startWorld } from './world';

describe('the sync simulation', () => {
  let world;
  before(async () => (world = await startWorld()));
  after(() => world.stop());

  async function runHistories(count) {
    for (let seed = 1; seed <= count; seed++) await runHistory(world, seed);
  }

  /** Breaks the server from inside its database, for one test. */
  async function sabotage(test, when, action) {
    await world.database.query(`
      create function sabotage() returns trigger language plpgsql as $$ begin ${action} end $$;
      create trigger sabotage ${when} for each row execute function sabotage()`);
    test.after(() => world.database.query('drop function sabotage cascade'));
  }

  it('finds nothing lost, doubled, stale or leaked', () => runHistories(6));

  it('catches a server that keeps no receipts', async (test) => {
    await sabotage(test, 'before insert on receipts', 'return null;');
    await assert.rejects(runHistories(30), /Not once:/);
  });

  it('catches a server that does not restamp records whose audience has changed', async (test) => {
    await sabotage(
      test,
      'before update on feed',
      `if new.size = old.size and new.staff <> old.staff then new.version = old.version; end if;
       return new;`,
    );
    await assert.rejects(runHistories(30), /Stale:/);
  });
});
