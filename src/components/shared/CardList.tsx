import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@hooks/useIsWide';
import { spacing } from '@theme/tokens';
import { Column } from './Layout';

/** How far past its edges a list mounts rows, in px. Each of them renders when a filter changes. */
export const DRAW_DISTANCE = 150;

interface Props<Item> extends Pick<FlashListProps<Item>, 'getItemType'> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list. */
  header?: ReactNode;
  empty?: ReactElement;
}

/** A long list that mounts only what is in view. Put it in a `Screen` with `scroll={false}`. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  empty,
  getItemType,
}: Props<Item>) {
  const isWide = useIsWide();
  return (
    <FlashList
      // When the tab bar changes sides, a browser scrolls a list to its start without telling it.
      key={String(isWide)}
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={getItemType}
      drawDistance={DRAW_DISTANCE}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <Column style={styles.item}>{header}</Column> : null}
      ListEmptyComponent={<Column style={styles.item}>{empty}</Column>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
