import { writeFile } from 'node:fs/promises';
import { answerJob } from '../processes/protocol';
import { spaceOf } from '../sync/locate';
import { readFor, type Job, type PdfSubject } from './job';
import { blockReport, orderReport } from './pdf/reports';
import { everything, readVisible } from './readVisible';

void answerJob(async (job: Job<PdfSubject>) => {
  const { actor, subject } = job;
  const ref = { entity: subject.kind, id: subject.id };
  const records = await readFor(job, async (db) =>
    readVisible(db, actor, [{ ...ref, spaceId: await spaceOf(db, actor, ref) }], everything),
  );
  const report = subject.kind === 'block' ? blockReport : orderReport;
  await writeFile(job.path, await report({ ...job, records }, subject.id));
});
