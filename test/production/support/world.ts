// Companies in every relation to one job, and that job with a record of each kind.
import { randomUUID } from 'node:crypto';
import { hire, link } from '../../../dev/demo/member';
import {
  aLog,
  aNote,
  anAssessment,
  aPlot,
  idOf,
  newPerson,
  setUpCompanies,
  setUpJob,
} from '../../support/builders';
import { picture, update } from './calls';

/** Saves a new record and gives its id. */
export const saved = (member, change) => member.save(change).then(() => idOf(change));

export async function setUpAssessableJob(team) {
  const job = await setUpJob(team, 'done');
  await team.field.save(...[1, 2, 3].map(() => aPlot({ blockId: job.blockId })));
  return job;
}

async function withPhoto(member, build, fields) {
  const photoId = randomUUID();
  const id = await saved(member, build({ ...fields, photoIds: [photoId] }));
  await member.api.uploadPhoto(photoId, new Blob([await picture().jpeg().toBuffer()]));
  return [id, photoId];
}

export async function setUpFinishedJob(team) {
  const job = await setUpAssessableJob(team);
  const { blockId } = job;
  const [logId, photoId] = await withPhoto(team.field, aLog, { blockId });
  const [plotId] = await withPhoto(team.inspector, aPlot, { blockId });
  const [crewNoteId, crewPhotoId] = await withPhoto(team.field, aNote, { blockId, internal: true });
  const [buyerNoteId, buyerPhotoId] = await withPhoto(team.buyer, aNote, {
    blockId,
    internal: true,
  });
  const noteId = await saved(team.field, aNote({ blockId }));
  const assessmentId = await saved(team.planner, anAssessment({ blockId }));
  return {
    ...job,
    logId,
    photoId,
    plotId,
    crewNoteId,
    crewPhotoId,
    buyerNoteId,
    buyerPhotoId,
    noteId,
    assessmentId,
  };
}

export const roles = ['admin', 'planner', 'field', 'buyer', 'inspector'];

export async function setUpWorld(signIn) {
  const [own, linked, unrelated] = await Promise.all([1, 2, 3].map(() => setUpCompanies(signIn)));
  // A competitor that works for the same customer, and another customer of the same contractor.
  await link(linked.admin, own.buyer);
  await link(own.admin, linked.buyer);
  return {
    signIn,
    own,
    linked,
    unrelated,
    planter: await hire(own.admin, await newPerson(signIn), 'field', ['improvement']),
    job: await setUpFinishedJob(own),
  };
}

/** People who belong to no company. */
export async function setUpStrangers({ own, signIn }) {
  const deactivated = await hire(own.admin, await newPerson(signIn), 'admin');
  await own.admin.save(update('user', { id: deactivated.id, status: 'deactivated' }));
  return {
    signedOut: undefined,
    newcomer: await newPerson(signIn),
    deactivated: await signIn(deactivated),
  };
}
