import type { Entity, RecordOf } from '../model/records';
import type { FieldOf, Records, Write } from './records';

type Index<Row> = Map<unknown, Set<Row>>;

function addToIndex<Row>(index: Index<Row>, value: unknown, row: Row) {
  const rows = index.get(value);
  if (rows) rows.add(row);
  else index.set(value, new Set([row]));
}

class Table<Row extends { id: string }> {
  readonly rows = new Map<string, Row>();
  private readonly indexes = new Map<keyof Row, Index<Row>>();

  set(id: string, row: Row | undefined) {
    const old = this.rows.get(id);
    for (const [field, index] of this.indexes) {
      if (old) index.get(old[field])?.delete(old);
      if (row) addToIndex(index, row[field], row);
    }
    if (row) this.rows.set(id, row);
    else this.rows.delete(id);
  }

  /** An index is built when first asked for, and kept up from then on. */
  where(field: keyof Row, value: string) {
    let index = this.indexes.get(field);
    if (!index) {
      index = new Map();
      for (const row of this.rows.values()) addToIndex(index, row[field], row);
      this.indexes.set(field, index);
    }
    return [...(index.get(value) ?? [])];
  }
}

/** Records in memory. */
export class RecordSet implements Records {
  private readonly tables = new Map<Entity, unknown>();

  private table<E extends Entity>(entity: E) {
    if (!this.tables.has(entity)) this.tables.set(entity, new Table());
    return this.tables.get(entity) as Table<RecordOf<E>>;
  }

  get<E extends Entity>(entity: E, id: string | undefined) {
    return id === undefined ? undefined : this.table(entity).rows.get(id);
  }

  where<E extends Entity>(entity: E, field: FieldOf<E>, value: string) {
    return this.table(entity).where(field, value);
  }

  all<E extends Entity>(entity: E) {
    return [...this.table(entity).rows.values()];
  }

  set<E extends Entity>(entity: E, id: string, record: RecordOf<E> | undefined) {
    this.table(entity).set(id, record);
  }

  apply(writes: readonly Write[]) {
    for (const { entity, id, record } of writes) this.set(entity, id, record);
  }
}
