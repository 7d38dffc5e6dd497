import { useTranslation } from 'react-i18next';
import { flagsOf, shareDoneBy, type Assignment, type Records } from '@standmark/domain';
import { Badge, Fact } from '@components/shared/Badge';
import { Column, Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { ProgressBar } from '@components/shared/Progress';
import { Text } from '@components/shared/Text';
import { BlockStateBadge, PendingBadge } from '@components/status/StateBadges';
import { useToday } from '@hooks/useToday';
import { formatPeriod } from '@i18n/format';
import { FlagBadges } from './FlagBadges';
import { customerNameOf, sizeAndDue } from './planText';

/** An assignment in a list: its block, dates, state and flags. */
export function WorkSummary({ records, work }: { records: Records; work: Assignment }) {
  const { t } = useTranslation('plan');
  const today = useToday();
  const block = records.get('block', work.blockId);
  const order = records.get('order', work.orderId);
  const resource = records.get('resource', work.resourceId);
  if (!block || !order || !resource) return null;
  return (
    <Column gap="xs" grow>
      <Text variant="strong" numberOfLines={2}>
        {block.name}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {dotted(sizeAndDue({ block, order }), customerNameOf(records, { order }))}
      </Text>
      <Row wrap>
        <Fact icon="calendar" tone="info" label={formatPeriod(work)} />
        {block.state !== 'open' && block.state !== 'assigned' && (
          <BlockStateBadge state={block.state} />
        )}
        {work.pinned && <Badge icon="lock" label={t('pinned')} />}
        <FlagBadges records={records} flags={flagsOf(records, work, today)} />
        <PendingBadge entity="assignment" id={work.id} />
      </Row>
      {block.state === 'in_progress' && (
        <ProgressBar
          label={block.name}
          tone="warning"
          share={shareDoneBy(records, block, resource)}
        />
      )}
    </Column>
  );
}
