import type { Actor, ErrorBody, Period, Records } from '@standmark/domain';

export type Subject =
  | { kind: 'block' | 'order'; id: string }
  | { kind: 'workLogs' | 'quality'; period: Period }
  | { kind: 'geojson' };

/** Who asks for a file, when, and in which time zone they read it. */
export interface Occasion {
  actor: Actor;
  now: string;
  timeZone: string;
}

export interface Job extends Occasion {
  subject: Subject;
  databaseUrl: string;
  photoDir: string;
  /** Where to write the file. */
  path: string;
}

/** A Refusal loses its class between threads, so it travels as data. */
export type JobResult = { status: number; body: ErrorBody } | undefined;

/** What a file is made from. `records` holds only what the actor may see. */
export interface Source extends Job {
  records: Records;
}
