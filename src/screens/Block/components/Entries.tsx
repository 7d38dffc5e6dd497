import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoStrip } from '@components/photos/PhotoStrip';
import { Divided } from '@components/shared/Card';
import { ShortList } from '@components/shared/ShortList';
import { Text } from '@components/shared/Text';
import { spacing } from '@theme/tokens';

interface Props<Entry> {
  entries: Entry[];
  renderEntry: (entry: Entry) => ReactNode;
  empty: string;
}

/** The first few of a block's logs or notes, each over its photos, with a button for more. */
export function Entries<Entry extends { id: string; photoIds: string[] }>({
  entries,
  renderEntry,
  empty,
}: Props<Entry>) {
  if (entries.length === 0) return <Text ink="secondary">{empty}</Text>;
  return (
    <ShortList items={entries} first={4}>
      {(shown) => (
        <Divided>
          {shown.map((entry) => (
            <View key={entry.id} style={entry.photoIds.length > 0 && styles.withPhotos}>
              {renderEntry(entry)}
              <PhotoStrip photoIds={entry.photoIds} />
            </View>
          ))}
        </Divided>
      )}
    </ShortList>
  );
}

const styles = StyleSheet.create({
  withPhotos: { paddingBottom: spacing.md },
});
