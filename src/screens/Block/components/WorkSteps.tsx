import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changes, hazardsOf, isAccepted, stragglersOf, type Block } from '@standmark/domain';
import { Hazards } from '@components/block/Hazards';
import { quantityText } from '@components/block/quantityText';
import { Banner, ProblemBanner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Divided } from '@components/shared/Card';
import { ConfirmDialog } from '@components/shared/ConfirmDialog';
import { Row } from '@components/shared/Layout';
import { ListRow } from '@components/shared/ListRow';
import { useAction } from '@hooks/useAction';
import { useRecords } from '@hooks/useRecords';
import { save } from '@store/workspace';
import { useHasSettled } from '../hooks/useHasSettled';
import type { Site } from '../hooks/useSite';

export function StartWork({ block, order }: Site) {
  const { t } = useTranslation(['block', 'rules']);
  const hasHazards = hazardsOf(useRecords(), block.id).length > 0;
  const [isAsking, setAsking] = useState(false);
  const action = useAction();
  const start = () => save(changes.startBlock(block.id));
  return (
    <>
      <ProblemBanner error={action.error} />
      {!isAccepted(order) && <Banner icon="clock" message={t('rules:order_not_accepted')} />}
      <Button
        icon="play"
        label={t('start.action')}
        disabled={!isAccepted(order)}
        busy={action.isBusy}
        onPress={() => (hasHazards ? setAsking(true) : action.run(start))}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('start.title')}
          confirmLabel={t('start.confirm')}
          onConfirm={start}
          onClose={() => setAsking(false)}
        >
          <Hazards blockId={block.id} />
        </ConfirmDialog>
      )}
    </>
  );
}

/** `children` stand beside the button. */
export function MarkDone({ block, children }: { block: Block; children: ReactNode }) {
  const { t } = useTranslation(['block', 'rules']);
  const records = useRecords();
  const [question, setQuestion] = useState<'log' | 'stragglers'>();
  const action = useAction();
  // This cannot be undone, and it appears where "Start work" or "Save log" just was.
  const hasSettled = useHasSettled();
  const hasLog = records.where('workLog', 'blockId', block.id).length > 0;
  const stragglers = stragglersOf(records, block);
  const finish = () => save(changes.finishBlock(block.id));
  function press() {
    if (!hasLog) setQuestion('log');
    else if (stragglers.length > 0) setQuestion('stragglers');
    else void action.run(finish);
  }
  return (
    <>
      <ProblemBanner error={action.error} />
      {question === 'log' && !hasLog && (
        <Banner tone="warning" message={t('rules:block_needs_log')} />
      )}
      <Row wrap>
        <Button
          grow
          kind="secondary"
          label={t('finish.action')}
          busy={action.isBusy}
          disabled={!hasSettled}
          onPress={press}
        />
        {children}
      </Row>
      {question === 'stragglers' && (
        <ConfirmDialog
          title={t('finish.title')}
          message={t('finish.message')}
          confirmLabel={t('finish.confirm')}
          onConfirm={finish}
          onClose={() => setQuestion(undefined)}
        >
          <Divided>
            {stragglers.map(({ id, name, behindM3 }) => (
              <ListRow
                key={id}
                icon="clock"
                tone="warning"
                title={name}
                subtitle={
                  behindM3
                    ? t('finish.behind', { quantity: quantityText(behindM3, 'm3') })
                    : t('finish.nothingLogged')
                }
              />
            ))}
          </Divided>
        </ConfirmDialog>
      )}
    </>
  );
}
