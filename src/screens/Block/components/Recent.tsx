import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoStrip } from '@components/photos/PhotoStrip';
import { Button } from '@components/shared/Button';
import { Divided } from '@components/shared/Card';
import { Text } from '@components/shared/Text';
import { spacing } from '@theme/tokens';

const SHOWN_AT_FIRST = 4;
const SHOWN_PER_PRESS = 30;

interface Props<Entry> {
  entries: Entry[];
  renderEntry: (entry: Entry) => ReactNode;
  empty: string;
}

/** The first few of a block's logs or notes, each over its photos, with a button for more. */
export function Recent<Entry extends { id: string; photoIds: string[] }>({
  entries,
  renderEntry,
  empty,
}: Props<Entry>) {
  const { t } = useTranslation('block');
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (entries.length === 0) return <Text ink="secondary">{empty}</Text>;
  const more = Math.min(SHOWN_PER_PRESS, entries.length - shown);
  return (
    <>
      <Divided>
        {entries.slice(0, shown).map((entry) => (
          <View key={entry.id} style={entry.photoIds.length > 0 && styles.withPhotos}>
            {renderEntry(entry)}
            <PhotoStrip photoIds={entry.photoIds} />
          </View>
        ))}
      </Divided>
      {more > 0 && (
        <Button
          kind="inset"
          label={t('showMore', { count: more })}
          onPress={() => setShown(shown + more)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  withPhotos: { paddingBottom: spacing.md },
});
