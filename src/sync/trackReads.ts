import type { Entity, Records } from '@standmark/domain';
import type { LocalView } from './localView';

/** Past this many questions about one kind of record, asking again costs as much as a render. */
const MOST_QUESTIONS = 200;

const areSame = (a: unknown[], b: unknown[]) =>
  a.length === b.length && a.every((row, index) => row === b[index]);

/** What has been read of one kind of record. */
class Readings {
  /** Missing once any change to this kind of record has to count. */
  questions?: Map<string, { ask(): unknown[]; answer: unknown[] }> = new Map();

  constructor(private revision: number | undefined) {}

  note(key: string, revision: number | undefined, ask: () => unknown[]) {
    const earlier = this.questions?.get(key);
    if (!earlier) this.questions?.set(key, { ask, answer: ask() });
    // Two answers to one question have been given out, and the first may hold again by the next look.
    const isTorn = earlier && revision !== this.revision && !areSame(earlier.answer, ask());
    if (isTorn || this.questions?.size === MOST_QUESTIONS) this.questions = undefined;
  }

  /** True when any answer has changed. */
  catchUp(revision: number | undefined) {
    if (revision === this.revision) return false;
    this.revision = revision;
    let hasChanged = !this.questions;
    for (const question of this.questions?.values() ?? []) {
      const answer = question.ask();
      hasChanged ||= !areSame(answer, question.answer);
      question.answer = answer;
    }
    return hasChanged;
  }
}

/** Gives the same reader until something that was read through it would read differently. */
export function trackReads(view: Pick<LocalView, 'records' | 'revisions'>) {
  const byEntity = new Map<Entity, Readings>();

  /** Nothing, once there is no more to note. */
  function readingsOf(entity: Entity) {
    if (!byEntity.has(entity)) byEntity.set(entity, new Readings(view.revisions[entity]));
    const readings = byEntity.get(entity);
    return readings?.questions && readings;
  }

  const newReader = (): Records => ({
    get(entity, id) {
      readingsOf(entity)?.note(`${id}`, view.revisions[entity], () => [
        view.records.get(entity, id),
      ]);
      return view.records.get(entity, id);
    },
    where(entity, field, value) {
      const ask = () => view.records.where(entity, field, value);
      readingsOf(entity)?.note(`${field}=${value}`, view.revisions[entity], ask);
      return ask();
    },
    all(entity) {
      delete readingsOf(entity)?.questions;
      return view.records.all(entity);
    },
  });

  let reader = newReader();
  return () => {
    for (const [entity, readings] of byEntity)
      if (readings.catchUp(view.revisions[entity])) reader = newReader();
    return reader;
  };
}
