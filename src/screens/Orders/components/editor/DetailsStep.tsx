import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  blocksLosingQuantity,
  isContractor,
  mayEditOrder,
  partyField,
  workTypesWith,
} from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { ChoiceField } from '@components/form/ChoiceField';
import { DateField } from '@components/form/DateField';
import { FormScreen } from '@components/form/FormScreen';
import { moduleOptions } from '@components/form/options';
import { NumberField, TextField } from '@components/form/TextField';
import { Banner } from '@components/shared/Banner';
import { Card } from '@components/shared/Card';
import { Row } from '@components/shared/Layout';
import { GoneScreen } from '@components/shared/Screen';
import { Text } from '@components/shared/Text';
import { useActor } from '@hooks/useRecords';
import { onlyOne, useDetailsForm } from '../../hooks/useDetailsForm';
import { targetInputs } from '../../targetInputs';
import { PartyChoices } from '../PartyChoices';
import { EditorSteps, goToStep } from './EditorSteps';

type Details = ReturnType<typeof useDetailsForm>;

function WorkCard({ form: { control, setValue }, parties, source, edited }: Details) {
  const { t } = useTranslation('orders');
  const actor = useActor();
  const { field, fieldState } = useController({ control, name: 'partyId' });
  const workType = useWatch({ control, name: 'workType' });
  const partyOf = (partyId?: string) => parties.find(({ id }) => id === partyId);
  const party = partyOf(field.value);
  const offered = workTypesWith(actor, party);
  const losing = source && workType ? blocksLosingQuantity(source.blocks, workType).length : 0;

  function chooseParty(partyId: string) {
    field.onChange(partyId);
    const theirs = workTypesWith(actor, partyOf(partyId));
    if (!workType || !theirs.includes(workType)) setValue('workType', onlyOne(theirs));
  }
  return (
    <Card>
      <PartyChoices
        parties={parties}
        chosen={field.value}
        onChoose={chooseParty}
        hint={isContractor(actor) ? t('editor.byPhone') : undefined}
        error={fieldState.error?.message}
      />
      {edited && party && edited[partyField(actor)] !== party.id && (
        <Banner icon="copy" message={t('editor.switchesParty', { name: party.name })} />
      )}
      <ChoiceField
        control={control}
        name="workType"
        label={t('field.workType')}
        options={moduleOptions(offered)}
      />
      {party && offered.length === 0 && (
        <Banner tone="warning" message={t('editor.noSharedWork', { name: party.name })} />
      )}
      {losing > 0 && (
        <Banner tone="warning" message={t('editor.losesQuantity', { count: losing })} />
      )}
      <DateField control={control} name="dueDate" label={t('field.dueDate')} />
      <TextField control={control} name="notes" label={t('field.notes')} optional multiline />
    </Card>
  );
}

function TargetsCard({ form: { control } }: Details) {
  const { t } = useTranslation(['orders', 'common']);
  return (
    <Card title={t('targets.title')} aside={<Text variant="caption">{t('common:optional')}</Text>}>
      {targetInputs.map((row, index) => (
        <Row key={index} top gap="md">
          {row.map(({ name, unit }) => (
            <NumberField
              key={name}
              grow
              control={control}
              name={`targets.${name}`}
              label={t(`targets.${name}`)}
              keypad={unit ? 'decimal' : 'whole'}
              unit={unit && t(`common:unit.${unit}`)}
            />
          ))}
        </Row>
      ))}
      <Text variant="caption">{t('targets.hint')}</Text>
    </Card>
  );
}

function purposeOf({ isRework, isEditing, source }: Details) {
  if (isRework) return 'rework';
  if (isEditing) return 'draft';
  return source ? 'copy' : 'new';
}

export function DetailsStep(params: ScreenParams['OrderEditor']) {
  const { t } = useTranslation(['orders', 'common']);
  const actor = useActor();
  const details = useDetailsForm(params, (orderId) => goToStep(orderId, 'blocks'));
  const { form, source, edited, isEditing } = details;
  if (params.reworkOf && !source) return <GoneScreen />;
  const isOvertaken = isEditing && !form.isSaving && !(edited && mayEditOrder(actor, edited));
  return (
    <FormScreen
      title={t(`editor.title.${purposeOf(details)}`)}
      subtitle={params.reworkOf && source?.blocks[0]?.name}
      form={form}
      submitLabel={t('common:action.next')}
      submitIcon="arrow-right"
    >
      <EditorSteps current="details" />
      {isOvertaken && <Banner tone="warning" message={t('editor.noLongerDraft')} />}
      <WorkCard {...details} />
      <TargetsCard {...details} />
    </FormScreen>
  );
}
