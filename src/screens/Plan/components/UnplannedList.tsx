import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { isAccepted, type BlockToPlan } from '@standmark/domain';
import { Draggable, useDragStore } from '@components/plan/timeline/Drag';
import { Fact } from '@components/shared/Badge';
import { Button } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { DRAW_DISTANCE } from '@components/shared/CardList';
import { toggled } from '@components/shared/Choices';
import { EmptyState } from '@components/shared/EmptyState';
import { Icon } from '@components/shared/Icon';
import { NoMatches, SearchBar } from '@components/shared/ListFilters';
import { dotted } from '@components/shared/ListRow';
import { useRecords } from '@hooks/useRecords';
import { newId } from '@store/services';
import { colors, radii, sizes, spacing } from '@theme/tokens';
import { openAssign } from '../selection';
import { BlockTick, matching, SelectAll } from './BlockTick';

const SEARCH_FROM = 9;

interface Props extends Pick<ViewProps, 'style'> {
  blocks: BlockToPlan[];
  /** Beside a timeline, onto which the blocks can then be dragged. */
  isDraggable?: boolean;
}

function Carrier({ blockId, children }: { blockId: string; children: ReactNode }) {
  const loadAt = useCallback(() => ({ id: newId(), blockId }), [blockId]);
  return (
    <View style={styles.carrier}>
      <Draggable loadAt={loadAt} style={styles.fill}>
        {children}
      </Draggable>
      <Draggable eager loadAt={loadAt} style={styles.grip}>
        <Icon name="move" size={18} ink="secondary" />
      </Draggable>
    </View>
  );
}

interface LineProps extends BlockToPlan, Pick<Props, 'isDraggable'> {
  checked: boolean;
  onToggle: (id: string) => void;
}

/** It takes the item's fields, which outlast an edit to the plan, as the item itself does not. */
const BlockLine = memo(function BlockLine({ checked, onToggle, isDraggable, ...item }: LineProps) {
  const { t } = useTranslation('plan');
  const records = useRecords();
  const dragging = useDragStore();
  const tick = (
    <View style={styles.tick}>
      <BlockTick
        records={records}
        item={item}
        checked={checked}
        onChange={() => !dragging.getState().drag && onToggle(item.id)}
      />
      {isAccepted(item.order) && (
        <View style={styles.flag}>
          <Fact icon="alert-triangle" tone="danger" label={t('unplanned.lost')} />
        </View>
      )}
    </View>
  );
  return (
    <View style={styles.row}>
      {isDraggable ? <Carrier blockId={item.id}>{tick}</Carrier> : tick}
    </View>
  );
});

export function UnplannedList({ blocks, isDraggable, style }: Props) {
  const { t } = useTranslation('plan');
  const records = useRecords();
  const [search, setSearch] = useState('');
  const [ticked, setTicked] = useState<string[]>([]);
  const isTicked = new Set(ticked);
  const chosen = blocks.map(({ id }) => id).filter((id) => isTicked.has(id));
  const found = matching(records, blocks, search);

  const toggle = useCallback((id: string) => setTicked((ids) => toggled(ids, id)), []);

  return (
    <Card title={dotted(t('unplanned.title'), String(blocks.length))} style={style}>
      <View style={styles.fill}>
        <FlashList
          data={found}
          drawDistance={DRAW_DISTANCE}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <BlockLine
              {...item}
              isDraggable={isDraggable}
              checked={isTicked.has(item.id)}
              onToggle={toggle}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            <View style={styles.header}>
              {(blocks.length >= SEARCH_FROM || search !== '') && (
                <SearchBar label={t('searchBlocks')} value={search} onChange={setSearch} />
              )}
              {found.length > 1 && (
                <View style={styles.all}>
                  <SelectAll ids={found.map(({ id }) => id)} chosen={chosen} onChange={setTicked} />
                </View>
              )}
            </View>
          }
          ListEmptyComponent={
            blocks.length > 0 ? (
              <NoMatches bare />
            ) : (
              <EmptyState
                bare
                icon="check"
                title={t('unplanned.empty')}
                hint={t('unplanned.emptyHint')}
              />
            )
          }
        />
      </View>
      {chosen.length > 0 && (
        <Button
          label={t('assign.many', { count: chosen.length })}
          onPress={() => openAssign(chosen)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  carrier: { flexDirection: 'row' },
  grip: { width: sizes.target, alignItems: 'center', justifyContent: 'center' },
  header: { padding: spacing.xs },
  all: { paddingLeft: spacing.sm },
  row: { marginBottom: spacing.sm, borderRadius: radii.lg, backgroundColor: colors.inset },
  tick: { paddingLeft: spacing.md },
  flag: { paddingBottom: spacing.sm },
});
