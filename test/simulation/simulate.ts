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

async function main() {
  const world = await startWorld();
  let failed = 0;
  for (let done = 1; done <= histories; done++) {
    const seed = from + done - 1;
    await runHistory(world, seed).catch((error) => {
      failed++;
      console.error(`Seed ${seed}: ${error.stack}`);
    });
    if (done % 50 === 0) console.log(`${done} histories, ${failed} failed`);
  }
  await world.stop();
  console.table({ histories, failed, ...world.totals, seconds: Math.round(process.uptime()) });
  process.exitCode = failed > 0 ? 1 : 0;
}

void main();
