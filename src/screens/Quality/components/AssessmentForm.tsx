import { dequal } from 'dequal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  areSamePlots,
  assessmentChange,
  assessmentFields,
  revisionsOf,
  verdicts,
  type BlockEvidence,
  type Change,
} from '@standmark/domain';
import { ChoiceField } from '@components/form/ChoiceField';
import { FormScreen } from '@components/form/FormScreen';
import { TextField } from '@components/form/TextField';
import { Banner } from '@components/shared/Banner';
import { Card } from '@components/shared/Card';
import { useEntryForm } from '@hooks/useEntryForm';
import { newId } from '@store/services';
import { save } from '@store/workspace';
import { verdictLooks } from '@theme/looks';
import { Results } from './Results';

export const assessmentDraftKey = (blockId: string) => `draft:assessment:${blockId}`;

interface Props {
  title: string;
  subtitle: string;
  blockId: string;
  evidence: BlockEvidence;
  /** An assessment of this block that the server refused, to start from and to replace. */
  refused?: Change;
}

export function AssessmentForm({ blockId, evidence, refused, ...heading }: Props) {
  const { t } = useTranslation(['quality', 'common']);
  const [id] = useState(newId);
  const [seen, setSeen] = useState(evidence.plots);
  const [hasChecked, setChecked] = useState(false);
  const wasOvertaken = refused && !dequal(refused.base?.plotRevisions, revisionsOf(seen));
  function markChecked() {
    setSeen(evidence.plots);
    setChecked(true);
  }
  const form = useEntryForm({
    schema: assessmentFields,
    initial: refused?.payload ?? {},
    draftKey: assessmentDraftKey(blockId),
    async onSubmit(values) {
      // Unseen changes make this a conflict. It tells of them, so the next try may go through.
      setSeen(evidence.plots);
      await save(assessmentChange({ ...values, id, blockId }, seen), refused?.id);
    },
  });
  const options = verdicts.map((value) => ({
    value,
    label: t(`common:verdict.${value}`),
    ...verdictLooks[value],
  }));
  return (
    <FormScreen {...heading} form={form} submitLabel={t('assessment.submit')}>
      <Results evidence={evidence} />
      {((wasOvertaken && !hasChecked) || !areSamePlots(seen, evidence.plots)) && (
        <Banner
          tone="warning"
          message={t('assessment.plotsChanged')}
          action={{ label: t('assessment.checked'), onPress: markChecked }}
        />
      )}
      <Card>
        <ChoiceField
          control={form.control}
          name="verdict"
          label={t('assessment.verdict')}
          options={options}
        />
        <TextField
          multiline
          optional
          control={form.control}
          name="comment"
          label={t('assessment.comment')}
          hint={t('assessment.finality')}
        />
      </Card>
    </FormScreen>
  );
}
