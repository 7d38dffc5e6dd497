import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { historyOf, type HistoryLine } from '@standmark/domain';
import { Card } from '@components/shared/Card';
import { IconDisc } from '@components/shared/Icon';
import { Column, Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { ShortList } from '@components/shared/ShortList';
import { Text } from '@components/shared/Text';
import { PendingBadge } from '@components/status/StateBadges';
import { useRecords } from '@hooks/useRecords';
import { formatInstant } from '@i18n/format';
import { spacing } from '@theme/tokens';
import { blocksLabel, eventDetail, eventLook } from './eventWords';

function Line({ line: { event, events }, blocks }: { line: HistoryLine; blocks?: string }) {
  const { t } = useTranslation('news');
  const detail = events === 1 && eventDetail(event);
  return (
    <Row top gap="md">
      <IconDisc {...eventLook(event)} size={spacing.xxl} />
      <Column gap="none" grow>
        <Text variant="strong">{dotted(t(`event.${event.kind}`), blocks)}</Text>
        {detail ? (
          <Text variant="caption" ink="primary">
            {detail}
          </Text>
        ) : null}
        <Text variant="caption">{dotted(event.userName, formatInstant(event.createdAt))}</Text>
      </Column>
      <PendingBadge entity="event" id={event.id} />
    </Row>
  );
}

/** A card of who did what and when, to an order or to one of its blocks. */
export function History({ orderId, blockId }: { orderId: string; blockId?: string }) {
  const { t } = useTranslation('news');
  const records = useRecords();
  const lines = useMemo(() => historyOf(records, orderId, blockId), [records, orderId, blockId]);
  if (lines.length === 0) return null;
  return (
    <Card title={t('history')}>
      <ShortList items={lines} first={5}>
        {(shown) =>
          shown.map((line) => (
            <Line
              key={line.event.id}
              line={line}
              blocks={blockId ? undefined : blocksLabel(records, line.blockIds)}
            />
          ))
        }
      </ShortList>
    </Card>
  );
}
