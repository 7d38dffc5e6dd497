import { Refusal, refusal } from '@standmark/domain';
import { createPool, inSnapshot, isOutage } from '../db/connection';
import { blocksAndPlots } from './geoJson';
import type { Job, JobResult, Source, Subject } from './job';
import { readVisible } from './readVisible';

/** The connection is closed before any drawing begins. */
function read({ databaseUrl, actor, subject }: Job) {
  // A lost connection also fails the query, which is what gets reported.
  const db = createPool(databaseUrl, () => {});
  return inSnapshot(db, (snapshot) => readVisible(snapshot, actor, subject)).finally(() =>
    db.$client.end(),
  );
}

/** The libraries are large, so a new thread loads only the one that it needs. */
async function render(source: Source, subject: Subject) {
  switch (subject.kind) {
    case 'block':
      return (await import('./pdf/reports')).blockReport(source, subject.id);
    case 'order':
      return (await import('./pdf/reports')).orderReport(source, subject.id);
    case 'workLogs':
      return (await import('./workbooks/workLogs')).workLogWorkbook(source, subject.period);
    case 'quality':
      return (await import('./workbooks/quality')).qualityWorkbook(source, subject.period);
    case 'geojson':
      return Buffer.from(JSON.stringify(blocksAndPlots(source.records)));
  }
}

export async function runJob(job: Job): Promise<JobResult> {
  try {
    return { file: await render({ ...job, records: await read(job) }, job.subject) };
  } catch (thrown) {
    const error = isOutage(thrown) ? refusal('unavailable') : thrown;
    if (error instanceof Refusal) return { status: error.status, body: error.body };
    throw error;
  }
}
