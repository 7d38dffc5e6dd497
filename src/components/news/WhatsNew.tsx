import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NewsLine } from '@standmark/domain';
import { Button, IconButton } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { Row } from '@components/shared/Layout';
import { Sheet } from '@components/shared/Sheet';
import { ShortList } from '@components/shared/ShortList';
import { Tappable } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { sizes, spacing } from '@theme/tokens';
import { NewsRow } from './NewsRow';
import { useNews } from './useNews';

const LINES_ON_CARD = 2;

interface LinesProps {
  lines: NewsLine[];
  /** How many show at first. */
  first: number;
  onOpen: (line: NewsLine) => void;
}

export const NewsLines = ({ lines, first, onOpen }: LinesProps) => (
  <ShortList items={lines} first={first}>
    {(shown) => (
      <Divided>
        {shown.map((line) => (
          <NewsRow key={line.id} line={line} textLines={3} onPress={() => onOpen(line)} />
        ))}
      </Divided>
    )}
  </ShortList>
);

/** The latest news on a card, and the rest in a sheet. It takes no room when there is nothing. */
export function WhatsNew() {
  const { t } = useTranslation('news');
  const { lines, ...news } = useNews();
  const [showsAll, setShowsAll] = useState(false);
  if (lines.length === 0) return null;

  const closeSheet = () => setShowsAll(false);
  function markAllSeen() {
    closeSheet();
    news.markAllSeen();
  }
  function open(line: NewsLine) {
    closeSheet();
    news.open(line);
  }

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
      {lines.slice(0, LINES_ON_CARD).map((line) => (
        <NewsRow key={line.id} line={line} textLines={1} onPress={() => open(line)} />
      ))}
      {showsAll && (
        <Sheet
          title={t('title')}
          onClose={closeSheet}
          footer={<Button icon="check" label={t('markSeen')} onPress={markAllSeen} />}
        >
          <NewsLines lines={lines} first={40} onOpen={open} />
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
