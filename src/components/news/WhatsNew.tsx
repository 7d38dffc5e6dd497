import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  afterOpening,
  afterSeeingAll,
  firstLook,
  newsFor,
  type LastLook,
  type NewsLine,
} from '@standmark/domain';
import { Button, IconButton } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { Row } from '@components/shared/Layout';
import { Sheet } from '@components/shared/Sheet';
import { ShortList } from '@components/shared/ShortList';
import { Tappable } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { useKept } from '@hooks/useKept';
import { useActor, useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { go } from '@services/navigator';
import { sizes, spacing } from '@theme/tokens';
import { NewsRow } from './NewsRow';

const LINES_ON_CARD = 2;

/** What others have done since the user last looked. It takes no room when there is nothing. */
export function WhatsNew() {
  const { t } = useTranslation('news');
  const records = useRecords();
  const actor = useActor();
  const today = useToday();
  const [lastLook, setLook] = useKept<LastLook>('news');
  const look = useMemo(() => lastLook ?? firstLook(today), [lastLook, today]);
  // Kept from the first sight on, so that unread news outlasts a holiday.
  useEffect(() => {
    if (!lastLook) setLook(look);
  }, [lastLook, look, setLook]);
  const [showsAll, setShowsAll] = useState(false);
  const lines = useMemo(() => newsFor(records, actor, look), [records, actor, look]);
  if (lines.length === 0) return null;

  const closeSheet = () => setShowsAll(false);
  function markAllSeen() {
    closeSheet();
    setLook(afterSeeingAll(records, actor, look));
  }
  function open(line: NewsLine) {
    closeSheet();
    setLook(afterOpening(look, line));
    const [blockId] = line.blockIds;
    if (blockId && line.blockIds.size === 1) go.select('Block', { blockId });
    else go.select('Order', { orderId: line.order.id });
  }
  const rows = (shown: NewsLine[], textLines: number) =>
    shown.map((line) => (
      <NewsRow key={line.id} line={line} textLines={textLines} onPress={() => open(line)} />
    ));

  const actions = (
    <Row gap="none" style={styles.actions}>
      {lines.length > LINES_ON_CARD && (
        <Tappable onPress={() => setShowsAll(true)} style={styles.showAll}>
          <Text variant="label" ink="accent">
            {t('showAll', { count: lines.length })}
          </Text>
        </Tappable>
      )}
      <IconButton kind="quiet" icon="x" label={t('markSeen')} onPress={markAllSeen} />
    </Row>
  );
  return (
    <Card testID="whats-new" title={t('title')} aside={actions} style={styles.card}>
      {rows(lines.slice(0, LINES_ON_CARD), 1)}
      {showsAll && (
        <Sheet
          title={t('title')}
          onClose={closeSheet}
          footer={<Button icon="check" label={t('markSeen')} onPress={markAllSeen} />}
        >
          <ShortList items={lines} first={40}>
            {(shown) => <Divided>{rows(shown, 3)}</Divided>}
          </ShortList>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: spacing.xs },
  actions: { marginRight: -spacing.lg + 1, marginBottom: -spacing.xs },
  showAll: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
