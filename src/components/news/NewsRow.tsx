import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isEvent, type NewsLine } from '@standmark/domain';
import { blocksLabel, eventDetail, eventLook } from '@components/history/eventWords';
import { orderNumber, orderTitle, partyName } from '@components/orders/orderTitle';
import { Icon, IconDisc } from '@components/shared/Icon';
import { Column } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { Tappable } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { useActor, useRecords } from '@hooks/useRecords';
import { formatDay } from '@i18n/format';
import { noteLook } from '@theme/looks';
import { sizes, spacing } from '@theme/tokens';

function useGist({ kind, order, latest, count }: NewsLine) {
  const { t } = useTranslation(['news', 'common']);
  if (!isEvent(latest)) {
    return {
      look: noteLook(latest.kind),
      headline: latest.kind ? t(`common:noteKind.${latest.kind}`) : t('line.note'),
      detail: dotted(count > 1 && t('notes', { count }), latest.text),
    };
  }
  const isRework = order.reworkOf && (kind === 'order_sent' || kind === 'order_recorded');
  return {
    look: eventLook(latest),
    headline: isRework ? t('event.rework_ordered') : t(`line.${kind}`),
    detail: (count === 1 || kind === 'assessed') && eventDetail(latest),
  };
}

interface Props {
  line: NewsLine;
  /** Lines of text, at most, for each of its two parts. */
  textLines: number;
  onPress: () => void;
}

export function NewsRow({ line, textLines, onPress }: Props) {
  const records = useRecords();
  const actor = useActor();
  const { look, headline, detail } = useGist(line);
  const { order, latest } = line;
  const blocks = blocksLabel(records, line.blockIds);
  const about = blocks
    ? detail || orderTitle(records, actor, order)
    : dotted(orderNumber(order), detail);
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <IconDisc {...look} size={spacing.xxl} />
      <Column gap="none" grow>
        <Text variant="label" numberOfLines={textLines}>
          {dotted(headline, blocks ?? partyName(records, actor, order))}
        </Text>
        <Text variant="caption" numberOfLines={textLines}>
          {dotted(about, latest.userName, formatDay(latest.createdAt))}
        </Text>
      </Column>
      <Icon name="chevron-right" size={18} ink="secondary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingVertical: spacing.xs + 2,
  },
});
