import { writeFile } from 'node:fs/promises';
import { Refusal, refusal } from '@standmark/domain';
import { createPool, inSnapshot, isOutage, type Database } from '../db/connection';
import { spaceOf } from '../sync/locate';
import { writeGeoJson } from './geoJson';
import type { Job, JobResult } from './job';
import { everything, readVisible } from './readVisible';
import { loggedWork, measuredSites } from './walk';

function reading<Result>({ databaseUrl }: Job, read: (snapshot: Database) => Promise<Result>) {
  // A lost connection also fails the query, which is what gets reported.
  const db = createPool(databaseUrl, () => {});
  return inSnapshot(db, read).finally(() => db.$client.end());
}

/** The libraries are large, so a new thread loads only the one that it needs. */
async function makeFile(job: Job) {
  const { actor, subject, path } = job;
  const sourceIn = async (db: Database) => ({ ...job, records: await readVisible(db, actor) });
  switch (subject.kind) {
    case 'block':
    case 'order': {
      const ref = { entity: subject.kind, id: subject.id };
      const records = await reading(job, async (db) =>
        readVisible(db, actor, [{ ...ref, spaceId: await spaceOf(db, actor, ref) }], everything),
      );
      const { blockReport, orderReport } = await import('./pdf/reports');
      const report = subject.kind === 'block' ? blockReport : orderReport;
      return writeFile(path, await report({ ...job, records }, subject.id));
    }
    case 'workLogs': {
      const { writeWorkLogs } = await import('./workbooks/workLogs');
      const { period } = subject;
      return reading(job, async (db) =>
        writeWorkLogs(await sourceIn(db), period, loggedWork(db, actor, period)),
      );
    }
    case 'quality': {
      const { writeQuality } = await import('./workbooks/quality');
      const { period } = subject;
      return reading(job, async (db) =>
        writeQuality(await sourceIn(db), period, measuredSites(db, actor, period)),
      );
    }
    case 'geojson':
      return reading(job, (db) => writeGeoJson(path, measuredSites(db, actor)));
  }
}

export async function runJob(job: Job): Promise<JobResult> {
  try {
    await makeFile(job);
    return undefined;
  } catch (thrown) {
    const error = isOutage(thrown) ? refusal('unavailable') : thrown;
    if (error instanceof Refusal) return { status: error.status, body: error.body };
    throw error;
  }
}
