// `npm run simulate -- --histories 2000 [--from 1]`
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runHistory } from './history';
import { startWorld } from './world';

const { values } = parseArgs({
  options: {
    histories: { type: 'string', default: '100' },
    from: { type: 'string', default: '1' },
  },
});
const whole = z.coerce.number().int().positive();
const { histories, from } = z.object({ histories: whole, from: whole }).parse(values);

const totals = { histories: 0, failed: 0 };
let started = 0;
let isInterrupted = false;
// Ctrl+C ends the histories under way, drops the databases and prints the totals.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (isInterrupted = true));

async function runInOwnWorld() {
  const world = await startWorld(totals);
  while (started < histories && !isInterrupted) {
    const seed = from + started++;
    await runHistory(world, seed).catch((error) => {
      totals.failed++;
      console.error(`Seed ${seed}: ${error.stack}`);
    });
    if (++totals.histories % 50 === 0)
      console.log(`${totals.histories} run, ${totals.failed} failed`);
  }
  await world.stop();
}

// One history waits for PostgreSQL half of the time, so two fill a core.
void Promise.all([runInOwnWorld(), runInOwnWorld()]).then(() => {
  console.table({ ...totals, seconds: Math.round(process.uptime()) });
  process.exitCode = totals.failed > 0 ? 1 : 0;
});
