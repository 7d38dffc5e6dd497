import { answerJob } from '../processes/protocol';
import { readFor, type Job, type WorkbookSubject } from './job';
import { readVisible } from './readVisible';
import { loggedWork, measuredSites } from './walk';
import { writeQuality } from './workbooks/quality';
import { writeWorkLogs } from './workbooks/workLogs';

void answerJob((job: Job<WorkbookSubject>) =>
  readFor(job, async (db) => {
    const { actor } = job;
    const { kind, period } = job.subject;
    const source = { ...job, records: await readVisible(db, actor) };
    if (kind === 'workLogs') await writeWorkLogs(source, period, loggedWork(db, actor, period));
    else await writeQuality(source, period, measuredSites(db, actor, period));
  }),
);
