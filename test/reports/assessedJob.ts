import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { changes } from '@standmark/domain';
import { found, link } from '../../dev/demo/member';
import {
  aLog,
  anAssessment,
  aNote,
  aPlot,
  newPerson,
  setUpCompanies,
  setUpJob,
  square,
} from '../support/builders';

export const names = { contractor: 'Metsä & Skog Åberg Øy', customer: 'Ūkio miškai Ķēniņš' };
export const blockName = '=1+1 Ёлкино';
/** Each photo is told from the others by its width. */
export const photoWidths = { plot: 60, hazard: 70, internal: 80 };

async function saveWithPhoto(person, build, fields, width) {
  const id = randomUUID();
  await person.save(build({ ...fields, photoIds: [id] }));
  const create = { width, height: 45, channels: 3, background: 'olivedrab' };
  await person.api.uploadPhoto(id, new Blob([await sharp({ create }).jpeg().toBuffer()]));
}

/** An assessed block with all that a file can hold, beside another customer's work. */
export async function setUpAssessedJob(signIn) {
  const team = await setUpCompanies(signIn, names);
  const { field, planner, inspector, resourceId } = team;
  const targets = { stemsPerHaMin: 900, stemsPerHaMax: 1300, damagePctMax: 5, stripRoadMaxM: 4.5 };
  const pond = [
    { lat: 62.2409, lng: 25.7404 },
    { lat: 62.2409, lng: 25.7409 },
    { lat: 62.2411, lng: 25.7406 },
  ];
  const job = await setUpJob(team, 'in_progress', {
    order: { targets },
    blocks: [{ name: blockName, boundary: square().reverse(), holes: [pond] }, {}],
  });
  const { blockId } = job;
  const plot = (stemCount, step) => ({ blockId, stemCount, lng: 25.74 + 0.0004 * step });
  // Half past midnight on 1 April in Helsinki.
  const atMonthEnd = (change) => ({ ...change, madeAt: '2026-03-31T21:30:00Z' });

  await field.save(
    aLog({ blockId, resourceId, date: '2026-03-01', hours: 0.1, quantity: 100 }),
    aLog({ blockId, resourceId, date: '2026-03-31', hours: 0.2, quantity: 60 }),
    aLog({ blockId, resourceId, date: '2026-04-01', quantity: 7 }),
    changes.finishBlock(blockId),
    atMonthEnd(aPlot({ ...plot(10, 1), damagedStems: 1, notes: '=HYPERLINK("x")\u0007\uFFFF' })),
    aPlot({ ...plot(11, 2), stripRoadWidthM: 4.2 }),
  );
  await planner.save(
    aLog({ blockId, date: '2026-03-15', hours: 5, quantity: 90, stage: 'roadside' }),
  );
  await saveWithPhoto(field, aPlot, plot(12, 3), photoWidths.plot);
  // One at a time: plots of one batch share their time, and would be numbered by their random ids.
  for (const step of [4, 5]) await inspector.save(aPlot(plot(11, step)));
  await planner.save(
    anAssessment({ blockId, verdict: 'accepted_remarks', comment: 'Кора повреждена' }),
  );
  await inspector.save(aPlot(plot(2, 6)));

  const pin = { blockId, kind: 'hazard', lat: 62.241, lng: 25.7425 };
  await saveWithPhoto(field, aNote, pin, photoWidths.hazard);
  for (const author of [planner, inspector])
    await saveWithPhoto(
      author,
      aNote,
      { ...pin, text: 'Secret', internal: true },
      photoWidths.internal,
    );

  const rival = await found(await newPerson(signIn), 'customer', { name: 'Rival Timber' });
  await link(team.admin, rival);
  const rivalJob = await setUpJob({ ...team, inspector: rival }, 'received', {
    blocks: [{ name: 'Rival Ridge' }],
  });
  await planner.save(
    aLog({ blockId: rivalJob.blockId, date: '2026-03-10', hours: 2, quantity: 25 }),
    atMonthEnd(aPlot({ blockId: rivalJob.blockId })),
  );
  return { team, job, rival, rivalJob };
}
