import { Controller, FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  hazardKinds,
  noteFields,
  noteKinds,
  pointSchema,
  type Note,
  type NoteKind,
} from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { coordinatesText } from '@components/block/coordinates';
import { Field } from '@components/form/Field';
import { TextField } from '@components/form/TextField';
import { Card } from '@components/shared/Card';
import { Choices, TickRow } from '@components/shared/Choices';
import { Screen } from '@components/shared/Screen';
import { Text } from '@components/shared/Text';
import { useRecordForm } from '@hooks/useRecordForm';
import { useMember } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { noteLook } from '@theme/looks';
import { EntryFacts } from './components/EntryFacts';
import { EntryScreen } from './components/EntryScreen';
import { NotePin, PinMap } from './components/NotePin';
import { useReadOnlyEntry } from './hooks/useReadOnlyEntry';
import { useSite } from './hooks/useSite';

function NoteForm({ blockId, noteId, fixChangeId }: ScreenParams['Note']) {
  const { t } = useTranslation(['block', 'common']);
  const { company } = useMember();
  const { site } = useSite(blockId);
  const entry = { entity: 'note', recordId: noteId, fixChangeId } as const;
  const form = useRecordForm({
    ...entry,
    schema: noteFields,
    parent: { blockId },
    onSaved: go.back,
  });
  const { control, setValue } = form;
  const [kind, internal] = useWatch({ control, name: ['kind', 'internal'] });
  const kinds = (['', ...noteKinds] as const).map((value) => ({
    value,
    label: t(value ? `common:noteKind.${value}` : 'note.plain'),
    icon: noteLook(value).icon,
  }));
  const headsBlock = hazardKinds.some((hazard) => hazard === kind);
  return (
    <FormProvider {...form}>
      <EntryScreen
        {...{ ...entry, blockId, form }}
        title={t(noteId ? 'note.title' : 'note.add')}
        subtitle={site?.block.name}
      >
        <Card>
          <TextField multiline control={control} name="text" label={t('note.title')} />
          <Controller
            control={control}
            name="kind"
            render={({ field }) => (
              <Field label={t('note.kind')} hint={headsBlock ? t('note.headsBlock') : undefined}>
                <Choices<NoteKind | ''>
                  look="pills"
                  label={t('note.kind')}
                  options={kinds}
                  chosen={field.value ?? ''}
                  onChoose={field.onChange}
                />
              </Field>
            )}
          />
          <TickRow
            label={t('note.internal')}
            hint={t('note.internalHint', { company: company.name })}
            checked={internal === true}
            onChange={(checked) => setValue('internal', checked)}
          />
        </Card>
        {site && <NotePin block={site.block} kind={kind} />}
      </EntryScreen>
    </FormProvider>
  );
}

function NoteDetails({ note }: { note: Note }) {
  const { t } = useTranslation(['block', 'plot', 'common']);
  const { company } = useMember();
  const { site } = useSite(note.blockId);
  const place = pointSchema.safeParse(note).data;
  return (
    <Screen
      title={t(note.kind ? `common:noteKind.${note.kind}` : 'note.title')}
      subtitle={site?.block.name}
    >
      {site && place && <PinMap block={site.block} kind={note.kind} place={place} inView={place} />}
      <EntryFacts
        entry={note}
        head={<Text selectable>{note.text}</Text>}
        facts={[
          [t('plot:position.title'), place && coordinatesText(place)],
          [t('note.internal'), note.internal && t('note.internalHint', { company: company.name })],
        ]}
      />
    </Screen>
  );
}

export function NoteScreen(params: ScreenParams['Note']) {
  const note = useReadOnlyEntry('note', params.noteId);
  return note ? <NoteDetails note={note} /> : <NoteForm {...params} />;
}
