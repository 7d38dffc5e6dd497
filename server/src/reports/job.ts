import { refusal, type Actor, type Period, type Records } from '@standmark/domain';
import { DrizzleQueryError } from 'drizzle-orm';
import { createPool, inSnapshot, isOutage, type Database } from '../db/connection';

export interface PdfSubject {
  kind: 'block' | 'order';
  id: string;
}

export interface WorkbookSubject {
  kind: 'workLogs' | 'quality';
  period: Period;
}

export type Subject = PdfSubject | WorkbookSubject | { kind: 'geojson' };

export interface Job<About = Subject> {
  subject: About;
  actor: Actor;
  now: string;
  /** The one that the file is read in. */
  timeZone: string;
  databaseUrl: string;
  photoDir: string;
  /** Where to write the file. */
  path: string;
}

/** What a file is made from. `records` holds only what the actor may see. */
export interface Source extends Job {
  records: Records;
}

/** Reads one snapshot, over a connection of the job's own. */
export async function readFor<Result>(job: Job, read: (snapshot: Database) => Promise<Result>) {
  // A lost connection also fails the query, which is what gets reported.
  const db = createPool(job.databaseUrl, () => {});
  try {
    return await inSnapshot(db, read);
  } catch (error) {
    if (isOutage(error)) throw refusal('unavailable');
    // This reaches the log, and a failed query's own message lists its parameters.
    throw error instanceof DrizzleQueryError ? error.cause : error;
  } finally {
    await db.$client.end();
  }
}
