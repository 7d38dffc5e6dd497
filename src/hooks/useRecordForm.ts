import { useState } from 'react';
import type { z } from 'zod';
import { changes, type Entity, type RecordOf } from '@standmark/domain';
import { refusedChange, save } from '@store/workspace';
import { useEntryForm } from './useEntryForm';
import { useRecords } from './useRecords';

/** A save on the device is nearly always quicker, and a spinner would only hold it up. */
const SPINNER_AFTER_MS = 200;

interface Options<E extends Entity, Schema extends z.ZodObject> {
  entity: E;
  schema: Schema;
  /** The record to edit. Without it the form makes a new one. */
  recordId?: string;
  /** A change under "Not sent" to start from and to replace. */
  fixChangeId?: string;
  /** A new record's first values. */
  defaults?: Partial<z.input<Schema>>;
  /** A new record's fixed values, such as its block. They also tell its draft from others'. */
  parent?: Record<string, string>;
  onSaved(id: string, values: z.output<Schema>): void;
}

/** A form that creates or edits one record, or mends a refused change to one. */
export function useRecordForm<E extends Entity, Schema extends z.ZodObject>({
  entity,
  schema,
  recordId,
  fixChangeId,
  defaults,
  parent = {},
  onSaved,
}: Options<E, Schema>) {
  const [refused] = useState(() => refusedChange(fixChangeId));
  const knownId = recordId ?? (refused && String(refused.payload.id));
  const record = useRecords().get(entity, knownId);
  const form = useEntryForm<Schema, RecordOf<E>>({
    schema,
    initial: { ...(record ?? defaults), ...refused?.payload },
    seen: record,
    draftKey: ['draft', entity, fixChangeId ?? recordId ?? Object.values(parent)].join(':'),
    busyAfterMs: SPINNER_AFTER_MS,
    async onSubmit(values, seen) {
      await save(
        seen
          ? changes.update(entity, seen, values)
          : { entity, op: 'create', payload: { ...values, ...parent, id } },
        fixChangeId,
      );
    },
    onDone: (values) => onSaved(id, values),
  });
  const id: string = knownId ?? form.draftId;
  return { ...form, id, record };
}
