import { anAssessment, aNote, aPlot, setUpJob } from './builders';

export const targets = { stemsPerHaMin: 900, stemsPerHaMax: 1100, damagePctMax: 5 };

/** An order whose only block has a pinned hazard and the verdict "rejected". */
export async function setUpRejectedJob(team) {
  const job = await setUpJob(team, 'done', { order: { targets } });
  const { blockId } = job;
  await team.field.save(
    aNote({ blockId, kind: 'hazard', lat: 62.2406, lng: 25.7425 }),
    ...[1, 2, 3].map(() => aPlot({ blockId })),
    anAssessment({ blockId, verdict: 'rejected', comment: 'Too dense in the north half' }),
  );
  return job;
}
