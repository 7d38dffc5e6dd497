import { useEffect, useState } from 'react';
import { set, useForm, type DefaultValues, type FieldErrors, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { Refusal, refusal } from '@standmark/domain';
import { newId } from '@store/services';
import { fromTyped, toTyped, type Typed } from './typedValues';
import { useAction } from './useAction';
import { keep, kept } from './useKept';

interface Options<Schema extends z.ZodObject, Seen> {
  /** The domain's schema for these fields. */
  schema: Schema;
  /** Values to start from, as a record or a payload has them. */
  initial: object;
  /** The record being edited. `onSubmit` gets it as it was when the typing began. */
  seen?: Seen;
  /** With a key, what is typed survives leaving, a reload or a kill, until it is saved. */
  draftKey?: string;
  /** How long a save may take before `isSaving` tells of it. */
  busyAfterMs?: number;
  onSubmit(values: z.output<Schema>, seen?: Seen): Promise<unknown>;
  /** Runs when `onSubmit` has succeeded: the place to navigate. */
  onDone?(values: z.output<Schema>): void;
}

/** A form on one of the domain's schemas. A refusal's messages land beside their fields. */
export function useEntryForm<Schema extends z.ZodObject, Seen = never>(
  options: Options<Schema, Seen>,
) {
  const { schema, initial, draftKey, onSubmit, onDone } = options;
  type Fields = Typed<z.input<Schema>>;
  type Draft = { id: string; seen?: Seen; typed?: Fields };
  const [draft, setDraft] = useState<Draft>(
    () => (draftKey && kept<Draft>(draftKey)) || { id: newId(), seen: options.seen },
  );
  const { id, seen } = draft;
  const action = useAction(options.busyAfterMs);

  const form = useForm<Fields, unknown, z.output<Schema>>({
    defaultValues: (draft.typed ?? toTyped(schema, initial)) as DefaultValues<Fields>,
    resolver(typed) {
      const { values, problems } = fromTyped(schema, typed);
      if (!problems) return { values, errors: {} };
      const errors: FieldErrors<Fields> = {};
      for (const [path, message] of Object.entries(problems))
        set(errors, path, { type: 'rule', message });
      return { values: {}, errors };
    },
  });

  const { subscribe } = form;
  useEffect(() => {
    if (!draftKey) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => void (name && keep(draftKey, { id, seen, typed: values })),
    });
  }, [draftKey, id, seen, subscribe]);

  // The banner that points to the marked fields goes with the last of the marks.
  const { error: problem, forgetError } = action;
  useEffect(() => {
    if (!(problem instanceof Refusal) || problem.body.code !== 'invalid') return undefined;
    return subscribe({
      formState: { errors: true },
      callback: ({ errors }) => errors && Object.keys(errors).length === 0 && forgetError(),
    });
  }, [problem, forgetError, subscribe]);

  async function submitValid(values: z.output<Schema>) {
    try {
      await onSubmit(values, seen);
    } catch (error) {
      const fields = error instanceof Refusal ? Object.entries(error.body.fields ?? {}) : [];
      for (const [path, message] of fields) form.setError(path as Path<Fields>, { message });
      throw fields.length > 0 && fields.every(([path]) => path in schema.shape)
        ? refusal('invalid')
        : error;
    }
    // Not awaited: a draft that outlives a kill adds nothing when it is saved again as it is.
    if (draftKey) void keep(draftKey, undefined);
    onDone?.(values);
  }

  async function submit() {
    let isInvalid = false;
    await form.handleSubmit(submitValid, () => (isInvalid = true))();
    if (isInvalid) throw refusal('invalid');
  }

  return {
    ...form,
    /** An id for a new record. It lasts as long as the draft, so saving twice makes one record. */
    draftId: id,
    submit: () => action.run(submit),
    isSaving: action.isBusy,
    /** For a banner: what went wrong with the last submit. */
    error: problem,
    isRestored: draft.typed !== undefined,
    startOver() {
      setDraft({ id: newId(), seen: options.seen });
      forgetError();
      form.reset(toTyped(schema, initial) as Fields);
      if (draftKey) void keep(draftKey, undefined);
    },
  };
}

/** The part of a form that `FormScreen` shows. */
export type FormStatus = Pick<
  ReturnType<typeof useEntryForm>,
  'draftId' | 'submit' | 'isSaving' | 'error' | 'isRestored' | 'startOver'
>;
