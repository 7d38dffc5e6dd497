import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BLOCKS_PER_PROPOSAL, blocksToPropose, canTake } from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { orderTitle } from '@components/orders/orderTitle';
import { byUrgency } from '@components/plan/planText';
import { Banner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { GoneScreen, Screen } from '@components/shared/Screen';
import { useActor, useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { PreviewStep } from './components/proposal/PreviewStep';
import { Progress, ResourcesStep, WorkStep, type Step } from './components/proposal/Steps';
import { useResources } from './hooks/useResources';

export function ProposePlanScreen({ orderId, replanResourceId }: ScreenParams['ProposePlan']) {
  const { t } = useTranslation(['plan', 'common']);
  const records = useRecords();
  const actor = useActor();
  const today = useToday();
  const order = records.get('order', orderId);
  const broken = records.get('resource', replanResourceId);
  const resources = useResources().filter((resource) =>
    canTake(resource, order?.workType ?? broken?.module ?? resource.module),
  );
  const blocks = useMemo(
    () => blocksToPropose(records, { orderId, replanResourceId }, today).sort(byUrgency),
    [records, orderId, replanResourceId, today],
  );

  const [step, setStep] = useState<Step>('resources');
  const [attempt, setAttempt] = useState(0);
  const [from, setFrom] = useState(today);
  // Until the planner ticks something, the choices follow the records.
  const preselected = blocks[0]?.isPlanned ? blocks : blocks.filter(({ isPlanned }) => !isPlanned);
  const [resourceIds = resources.map(({ id }) => id), setResourceIds] = useState<string[]>();
  const [blockIds = preselected.slice(0, BLOCKS_PER_PROPOSAL).map(({ id }) => id), setBlockIds] =
    useState<string[]>();

  if ((orderId && !order) || (replanResourceId && !broken)) return <GoneScreen />;
  const heading = {
    title: broken ? t('replan.title', { name: broken.name }) : t('propose.title'),
    subtitle: order && orderTitle(records, actor, order),
  };

  if (step === 'resources') {
    const isEmpty = resourceIds.length === 0;
    const footer = resources.length > 0 && (
      <>
        {isEmpty && <Banner message={t('propose.chooseResource')} />}
        <Button
          icon="arrow-right"
          label={t('common:action.next')}
          disabled={isEmpty}
          onPress={() => setStep('work')}
        />
      </>
    );
    return (
      <Screen key={step} {...heading} footer={footer}>
        <Progress step={step} />
        <ResourcesStep
          resources={resources}
          from={from}
          onFrom={setFrom}
          chosen={resourceIds}
          onChange={setResourceIds}
        />
      </Screen>
    );
  }
  if (step === 'work') {
    const problem =
      blockIds.length === 0
        ? t('propose.chooseBlock')
        : blockIds.length > BLOCKS_PER_PROPOSAL &&
          t('propose.tooMany', { count: BLOCKS_PER_PROPOSAL });
    const footer = blocks.length > 0 && (
      <>
        {problem && <Banner message={problem} />}
        <Button
          icon="zap"
          label={t('propose.run', { count: blockIds.length })}
          disabled={Boolean(problem)}
          onPress={() => setStep('preview')}
        />
      </>
    );
    return (
      <Screen key={step} {...heading} footer={footer} onBack={() => setStep('resources')}>
        <Progress step={step} />
        <WorkStep
          blocks={blocks}
          hint={t(broken ? 'replan.hint' : 'propose.stays')}
          chosen={blockIds}
          onChange={setBlockIds}
        />
      </Screen>
    );
  }
  return (
    <PreviewStep
      key={attempt}
      {...heading}
      request={{ from, resourceIds, blockIds, replanResourceId }}
      onBack={() => setStep('work')}
      onAgain={() => setAttempt(attempt + 1)}
    />
  );
}
