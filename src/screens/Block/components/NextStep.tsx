import { useTranslation } from 'react-i18next';
import { changes, reworkDraftOf, type Block, type BlockStep } from '@standmark/domain';
import { ProblemBanner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { useAction } from '@hooks/useAction';
import { useRecords } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { save } from '@store/workspace';
import type { Site } from '../hooks/useSite';
import { MarkDone, StartWork } from './WorkSteps';

function OrderRework({ block }: { block: Block }) {
  const { t } = useTranslation('block');
  const draft = reworkDraftOf(useRecords(), block.id);
  return (
    <Button
      icon="rotate-ccw"
      label={t(draft ? 'rework.continueDraft' : 'rework.order')}
      onPress={() => go.to('OrderEditor', draft ? { orderId: draft.id } : { reworkOf: block.id })}
    />
  );
}

function BringBack({ block }: { block: Block }) {
  const { t } = useTranslation('block');
  const { error, isBusy, run } = useAction();
  return (
    <>
      <ProblemBanner error={error} />
      <Button
        icon="play-circle"
        label={t('shelving.bringBack')}
        busy={isBusy}
        onPress={() => run(() => save(changes.unshelveBlock(block.id)))}
      />
    </>
  );
}

/** The foot of the block's screen. */
export function NextStep({ step, block, order }: Site & { step: BlockStep }) {
  const { t } = useTranslation('block');
  const logging = {
    icon: 'plus',
    label: t('log.add'),
    onPress: () => go.to('WorkLog', { blockId: block.id }),
  } as const;
  switch (step) {
    case 'rework':
      return <OrderRework block={block} />;
    case 'unshelve':
      return <BringBack block={block} />;
    case 'assign':
      return (
        <Button
          icon="calendar"
          label={t('info.assign')}
          onPress={() => go.to('Assign', { blockIds: block.id })}
        />
      );
    case 'start':
      return <StartWork block={block} order={order} />;
    case 'finish':
      return (
        <MarkDone block={block}>
          <Button grow {...logging} />
        </MarkDone>
      );
    case 'log':
      return <Button kind="secondary" {...logging} />;
  }
}
