import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import { inSequence, workQueue, type Assignment } from '@standmark/domain';
import { arrowKeys } from '@components/plan/arrowKeys';
import { editPlan, showPlanProblem } from '@components/plan/planEdits';
import { blockNameOf } from '@components/plan/planText';
import { IconButton } from '@components/shared/Button';
import { useRecords } from '@hooks/useRecords';
import { i18n } from '@i18n/index';
import { sizes, spacing } from '@theme/tokens';
import { WorkCard } from './WorkCard';

const reorder = (id: string, placeFrom: (index: number) => number) =>
  editPlan((records) => {
    const work = records.get('assignment', id);
    if (!work) return undefined;
    const { waiting } = workQueue(records, work.resourceId);
    const from = waiting.indexOf(work);
    const to = placeFrom(from);
    if (from < 0 || to === from || !waiting[to]) return undefined;
    waiting.splice(to, 0, ...waiting.splice(from, 1));
    const name = blockNameOf(records, work);
    return {
      edit: inSequence(records, waiting),
      message: i18n.t('edited.reordered', { ns: 'plan', name, place: to + 1 }),
    };
  }).catch(showPlanProblem);

function Handle({ work }: { work: Assignment }) {
  const { t } = useTranslation('plan');
  const records = useRecords();
  const step = (places: number) => reorder(work.id, (index) => index + places);
  return (
    <Sortable.Handle style={styles.handle}>
      <IconButton
        kind="quiet"
        icon="menu"
        size={sizes.countingTarget}
        label={t('queue.handle', { name: blockNameOf(records, work) })}
        accessibilityActions={[
          { name: 'up', label: t('queue.up') },
          { name: 'down', label: t('queue.down') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'up' ? -1 : 1)}
        {...arrowKeys(({ down }) => step(down))}
      />
    </Sortable.Handle>
  );
}

const renderItem = ({ item }: { item: Assignment }) => (
  <WorkCard work={item} handle={!item.pinned && <Handle work={item} />} />
);

/** Waiting work in its sequence. Pinned work has no handle. */
export function SortableWork(props: Pick<SortableGridProps<Assignment>, 'data' | 'scrollableRef'>) {
  return (
    <Sortable.Grid
      {...props}
      customHandle
      renderItem={renderItem}
      rowGap={spacing.sm}
      overDrag="vertical"
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      enableActiveItemSnap={false}
      dragActivationDelay={0}
      dragActivationFailOffset={Infinity}
      onDragEnd={({ key, toIndex }) => reorder(key, () => toIndex)}
    />
  );
}

const styles = StyleSheet.create({
  handle: { marginRight: spacing.xs },
});
