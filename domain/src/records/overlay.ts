import { dequal } from 'dequal';
import type { Entity, RecordOf } from '../model/records';
import { withoutNulls } from '../model/values';
import type { FieldOf, Floor, Records, Ref, Write } from './records';
import { RecordSet } from './recordSet';

/** A record whose optional fields may be cleared with null. */
type Clearable<T> = { [Key in keyof T]: undefined extends T[Key] ? T[Key] | null : T[Key] };

/** Writes laid over other records, which stay untouched. */
export class Overlay implements Records {
  private readonly written = new RecordSet();
  private readonly touched = new Map<Entity, Set<string>>();
  private readonly base: Records;

  constructor(base: Records) {
    this.base = base;
  }

  get<E extends Entity>(entity: E, id: string | undefined): RecordOf<E> | undefined {
    return (id && this.touched.get(entity)?.has(id) ? this.written : this.base).get(entity, id);
  }

  where<E extends Entity>(entity: E, field: FieldOf<E>, value: string, floor?: Floor<E>) {
    return this.merged(entity, (records) => records.where(entity, field, value, floor));
  }

  all<E extends Entity>(entity: E) {
    return this.merged(entity, (records) => records.all(entity));
  }

  put<E extends Entity>(entity: E, values: Clearable<RecordOf<E>>): Ref {
    const record = withoutNulls(values) as unknown as RecordOf<E>;
    return this.set(entity, record.id, record);
  }

  remove(entity: Entity, id: string): Ref {
    return this.set(entity, id, undefined);
  }

  apply(writes: readonly Write[]) {
    for (const { entity, id, record } of writes) this.set(entity, id, record);
  }

  /** What differs from the records underneath. */
  writes(): Write[] {
    return [...this.touched]
      .flatMap(([entity, ids]) =>
        [...ids].map((id) => ({ entity, id, record: this.written.get(entity, id) }) as Write),
      )
      .filter(({ entity, id, record }) => !dequal(record, this.base.get(entity, id)));
  }

  private set<E extends Entity>(entity: E, id: string, record: RecordOf<E> | undefined) {
    this.touched.set(entity, (this.touched.get(entity) ?? new Set<string>()).add(id));
    this.written.set(entity, id, record);
    return { entity, id };
  }

  private merged<E extends Entity>(entity: E, read: (records: Records) => RecordOf<E>[]) {
    const touched = this.touched.get(entity);
    if (!touched) return read(this.base);
    return [...read(this.base).filter(({ id }) => !touched.has(id)), ...read(this.written)];
  }
}
