// One history: six devices work and sync through mishaps, then all is mended and judged.
import { DAY_MS, Refusal } from '@standmark/domain';
import { Unreachable } from '@services/http';
import { TestDevice } from '../support/testDevice';
import { someDeed } from './deeds';
import { diceFor } from './dice';
import { createNetwork } from './network';
import { markers, Referee } from './referee';

const TURNS = 30;

async function setStage({ people, companyIds, startOver, database, count }, seed) {
  const dice = diceFor(seed);
  const referee = new Referee(database, companyIds);
  const network = createNetwork({ dice, referee, count });
  await startOver();
  await referee.readServer();
  const time = { aheadMs: 0 };
  const services = { newId: dice.id, clock: () => new Date(Date.now() + time.aheadMs) };
  const devices = [];
  for (const person of people)
    devices.push(await TestDevice.synced(person, { ...services, api: network.apiFor(person) }));
  return { dice, referee, network, devices, time, count };
}

/** Runs a user's action, and tells the referee what the app has promised or been let off. */
async function asUser({ referee, count }, device, action, mayGiveUp = false) {
  const before = new Set(device.replica.outbox.entries.map(({ change }) => change.id));
  await action().catch((error) => error instanceof Refusal || Promise.reject(error));
  for (const { change, state } of device.replica.outbox.entries) {
    if (mayGiveUp && state === 'dropped') referee.saved.delete(change.id);
    if (before.has(change.id)) continue;
    referee.saved.set(change.id, change);
    count('changes');
  }
}

function dealWithRefusal({ dice }, { replica, notSent }) {
  const { id, entity, op, payload } = dice.pick(notSent).change;
  if (dice.chance(0.3)) return replica.discard(id);
  const hasForm = op === 'create' && entity in markers;
  return hasForm && dice.chance(0.5)
    ? replica.submit([{ entity, op, payload }], id)
    : replica.resend(id);
}

async function takeTurn(stage, device) {
  const { dice, count } = stage;
  let writesLeft = dice.chance(0.2) ? dice.below(6) : Infinity;
  device.beforeWrite = () => writesLeft-- > 0 || device.kill();
  try {
    for (let deeds = dice.below(5); deeds > 0; deeds--) {
      const requests = await someDeed(device, dice);
      await asUser(stage, device, () => device.save(...requests));
    }
    if (device.notSent.length > 0 && dice.chance(0.5))
      await asUser(stage, device, () => dealWithRefusal(stage, device), true);
    if (dice.chance(0.6)) await device.sync();
  } catch (error) {
    if (!device.isDead && !(error instanceof Unreachable)) throw error;
  }
  writesLeft = Infinity;
  if (!device.isDead) return;
  count('kills');
  await device.start();
}

/** Syncs everyone until a whole round brings the server nothing new. */
async function syncAll({ devices, referee }) {
  const state = () =>
    [
      referee.accepted.size,
      ...devices.map(({ pending }) => pending.length),
      ...devices.map(({ replica }) => replica.outbox.restores),
    ].join();
  for (let before; before !== state();) {
    before = state();
    for (const device of devices) await device.sync();
  }
}

export async function runHistory(world, seed) {
  const stage = await setStage(world, seed);
  const { dice, referee, network, devices, count } = stage;
  const turnFor = (probability) => (dice.chance(probability) ? dice.below(TURNS) : -1);
  const restartAt = turnFor(0.1);
  const restoreAt = turnFor(0.2);
  const backUpAt = restoreAt < 0 ? -1 : dice.below(restoreAt);
  let restore;

  network.setReliable(false);
  for (let turn = 0; turn < TURNS; turn++) {
    if (turn === backUpAt) restore = await referee.backUp();
    await takeTurn(stage, dice.pick(devices));
    if (dice.chance(0.1)) await network.deliverDelayed();
    if (turn === restartAt) await world.server.restart().then(() => count('restarts'));
    if (turn === restoreAt) await restore().then(() => count('restores'));
  }
  await network.deliverDelayed();
  network.setReliable(true);
  await syncAll(stage);
  if (restoreAt >= 0) {
    // What a restored server goes on refusing comes under "Not sent" after a week.
    stage.time.aheadMs = 8 * DAY_MS;
    await syncAll(stage);
  }
  count('notSent', (await referee.judge(devices)).notSent);
}
