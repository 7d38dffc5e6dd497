import { useTranslation } from 'react-i18next';
import { isShelved, needsRework, type Block } from '@standmark/domain';
import { Badge } from '@components/shared/Badge';
import { dotted, ListRow } from '@components/shared/ListRow';
import { BlockStateBadge, PendingBadge } from '@components/status/StateBadges';
import { useRecords } from '@hooks/useRecords';
import { quantityText } from './quantityText';

/** The block's state, or the flag that matters more than it. */
export function BlockBadge({ block }: { block: Block }) {
  const { t } = useTranslation('block');
  const records = useRecords();
  if (isShelved(block)) return <Badge label={t('shelved')} icon="pause-circle" />;
  if (needsRework(records, block))
    return <Badge label={t('reworkNeeded')} icon="rotate-ccw" tone="danger" />;
  return <BlockStateBadge state={block.state} />;
}

interface Props {
  block: Block;
  /** Follows the area. */
  subtitle?: string;
  onPress: () => unknown;
}

/** A block as a row of a card. */
export function BlockRow({ block, subtitle, onPress }: Props) {
  return (
    <ListRow
      title={block.name}
      subtitle={dotted(quantityText(block.areaHa, 'ha'), subtitle)}
      onPress={onPress}
      badges={
        <>
          <BlockBadge block={block} />
          <PendingBadge entity="block" id={block.id} />
        </>
      }
    />
  );
}
