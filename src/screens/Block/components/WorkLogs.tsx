import { useTranslation } from 'react-i18next';
import { daysBetween, hasReached, newestFirst, type WorkLog } from '@standmark/domain';
import { quantityText } from '@components/block/quantityText';
import { Card } from '@components/shared/Card';
import { dotted, ListRow } from '@components/shared/ListRow';
import { PendingBadge } from '@components/status/StateBadges';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { formatDay } from '@i18n/format';
import { go } from '@services/navigator';
import { moduleIcons } from '@theme/looks';
import type { Site } from '../hooks/useSite';
import { Entries } from './Entries';
import { stageLooks } from './stageLooks';

export function WorkLogs({ block, order }: Site) {
  const { t } = useTranslation(['block', 'common']);
  const today = useToday();
  const logs = useRecords()
    .where('workLog', 'blockId', block.id)
    .sort((a, b) => daysBetween(a.date, b.date) || newestFirst(a, b));
  if (logs.length === 0 && !hasReached(block.state, 'in_progress')) return null;
  const rowOf = (log: WorkLog) => (
    <ListRow
      {...(log.stage ? stageLooks[log.stage] : { icon: moduleIcons[order.workType] })}
      title={dotted(
        log.date === today ? t('log.today') : formatDay(log.date),
        log.hours !== undefined && quantityText(log.hours, 'h'),
        quantityText(log.quantity, log.unit),
      )}
      subtitle={dotted(
        log.stage && t(`common:stage.${log.stage}`),
        log.resourceName,
        log.userName,
        log.machineKey && t('log.imported'),
      )}
      badges={<PendingBadge entity="workLog" id={log.id} />}
      onPress={() => go.to('WorkLog', { blockId: block.id, logId: log.id })}
    />
  );
  return (
    <Card title={t('log.title')} testID="logs">
      <Entries entries={logs} renderEntry={rowOf} empty={t('log.none')} />
    </Card>
  );
}
