import { answerJob } from '../processes/protocol';
import { writeGeoJson } from './geoJson';
import { readFor, type Job } from './job';
import { measuredSites } from './walk';

void answerJob((job: Job) =>
  readFor(job, (db) => writeGeoJson(job.path, measuredSites(db, job.actor))),
);
