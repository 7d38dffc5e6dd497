import { useTranslation } from 'react-i18next';
import {
  assessmentFields,
  assessmentObstacle,
  isContractor,
  type Assessment,
  type Block,
  type Change,
} from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { useEvidence } from '@components/quality/useEvidence';
import { ReportCard } from '@components/reports/ReportRow';
import { Banner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { EmptyState } from '@components/shared/EmptyState';
import { dotted } from '@components/shared/ListRow';
import { GoneScreen, Screen } from '@components/shared/Screen';
import { kept } from '@hooks/useKept';
import { useActor, useRecords } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { useWorkspace } from '@store/workspace';
import { assessmentDraftKey, AssessmentForm } from './components/AssessmentForm';
import { PlotsBySide } from './components/PlotsBySide';
import { Results } from './components/Results';
import { VerdictCard } from './components/VerdictCard';

/** However the form is opened, a refused verdict and comment wait in it. */
function useRefusedAssessment(blockId: string, fixChangeId?: string) {
  const refused = useWorkspace((state) => state.notSent)
    .map(({ change }) => change)
    .filter(({ entity, payload }) => entity === 'assessment' && payload.blockId === blockId);
  return refused.find(({ id }) => id === fixChangeId) ?? refused.at(-1);
}

/** What this user had entered when someone else's assessment came first. */
function Overtaken({ assessment, refused }: { assessment: Assessment; refused?: Change }) {
  const { t } = useTranslation(['quality', 'common']);
  const isOwn = useActor().id === assessment.byUserId;
  const draft = isOwn ? undefined : kept<{ typed: object }>(assessmentDraftKey(assessment.blockId));
  const { data } = assessmentFields.safeParse(refused?.payload ?? draft?.typed);
  if (!data) return null;
  const verdict = t(`common:verdict.${data.verdict}`);
  return (
    <Banner
      tone="warning"
      message={t('assessment.superseded', { verdict, comment: data.comment ?? '' })}
    />
  );
}

function BlockAssessment({ block, fixChangeId }: { block: Block; fixChangeId?: string }) {
  const { t } = useTranslation(['quality', 'common', 'rules']);
  const actor = useActor();
  const evidence = useEvidence(block);
  const refused = useRefusedAssessment(block.id, fixChangeId);
  const { assessment, counted, takesPlots } = evidence;
  const count = counted.length;
  const heading = {
    title: t('assessment.title'),
    subtitle: dotted(block.name, t('common:plots', { count })),
  };
  const results = count > 0 && <Results evidence={evidence} />;

  if (assessment) {
    return (
      <Screen {...heading} footer={<Button label={t('common:action.done')} onPress={go.back} />}>
        <Overtaken assessment={assessment} refused={refused} />
        <VerdictCard assessment={assessment} />
        {results}
        <PlotsBySide evidence={evidence} />
        <ReportCard blockId={block.id} />
      </Screen>
    );
  }

  const obstacle = assessmentObstacle(block, counted);
  if (!obstacle && isContractor(actor))
    return <AssessmentForm {...heading} blockId={block.id} evidence={evidence} refused={refused} />;

  const measure = () => go.to('Plot', { blockId: block.id });
  return (
    <Screen
      {...heading}
      footer={takesPlots && <Button icon="plus" label={t('plots.measure')} onPress={measure} />}
    >
      <EmptyState
        icon="target"
        title={obstacle ? t(`rules:${obstacle}`) : t('assessment.notYet')}
        hint={obstacle && t(`assessment.obstacle.${obstacle}`, { count })}
      />
      {obstacle !== 'no_stems' && results}
    </Screen>
  );
}

export function AssessmentScreen({ blockId, fixChangeId }: ScreenParams['Assessment']) {
  const block = useRecords().get('block', blockId);
  return block ? <BlockAssessment block={block} fixChangeId={fixChangeId} /> : <GoneScreen />;
}
