import type { Entity, RecordOf } from '../model/records';

export type FieldOf<E extends Entity> = keyof RecordOf<E> & string;

/** Lets a store skip loading the records whose `field` is below `value`. It may return them anyway. */
export interface Floor<E extends Entity> {
  field: FieldOf<E>;
  value: string;
}

/** Read access to records, wherever they are kept. Lists come in no particular order. */
export interface Records {
  get<E extends Entity>(entity: E, id: string | undefined): RecordOf<E> | undefined;
  /** An indexed look-up by one field. */
  where<E extends Entity>(
    entity: E,
    field: FieldOf<E>,
    value: string,
    floor?: Floor<E>,
  ): RecordOf<E>[];
  all<E extends Entity>(entity: E): RecordOf<E>[];
}

export interface Ref {
  entity: Entity;
  id: string;
}

/** A record to store or, without `record`, to delete. */
export type Write = { [E in Entity]: { entity: E; id: string; record?: RecordOf<E> } }[Entity];

export const keyOf = ({ entity, id }: Ref) => `${entity}:${id}`;

export const orderOfBlock = (records: Records, blockId: string | undefined) =>
  records.get('order', records.get('block', blockId)?.orderId);
