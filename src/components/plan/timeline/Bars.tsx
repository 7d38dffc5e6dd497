import { useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { flagsOf, latestDay, type Period } from '@standmark/domain';
import { Icon } from '@components/shared/Icon';
import { dotted } from '@components/shared/ListRow';
import { Tappable, type TappableProps } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { tones } from '@theme/tokens';
import { flagText } from '../planText';
import { Bar, barStyles } from './Bar';
import { BarDragging } from './BarDragging';
import { barsIn, laneBox, type TimelineRow } from './layout';

interface Props extends Pick<
  ComponentProps<typeof Bar>,
  'records' | 'today' | 'onSelect' | 'onArrow'
> {
  rows: TimelineRow[];
  period: Period;
  selectedId?: string;
  viewLeft: number;
  spanOf: (period: Period) => { left: number; width: number };
  isLocked: (id: string) => boolean;
  /** A bar that stands for several was pressed. */
  onZoom: (day: string) => void;
}

/** Stands for several assignments. Their ids come as text, so that panning does not check them again. */
function SharedBar({
  records,
  today,
  ids,
  style,
  onPress,
}: Pick<Props, 'records' | 'today'> & TappableProps & { ids: string }) {
  const { t } = useTranslation();
  const { count, flag } = useMemo(() => {
    const work = ids.split(',').flatMap((id) => records.get('assignment', id) ?? []);
    return { count: work.length, flag: work.flatMap((each) => flagsOf(records, each, today))[0] };
  }, [records, today, ids]);
  return (
    <Tappable
      testID="bar"
      aria-label={dotted(t('blocks', { count }), flag && flagText(records, flag))}
      onPress={onPress}
      style={[barStyles.place, barStyles.bar, styles.group, style]}
    >
      {flag && <Icon name="alert-triangle" size={13} ink="danger" />}
      <Text variant="label" ink={flag ? 'danger' : 'neutral'} numberOfLines={1}>
        {flag ? count : t('blocks', { count })}
      </Text>
    </Tappable>
  );
}

export function Bars({
  rows,
  period,
  selectedId,
  viewLeft,
  spanOf,
  isLocked,
  onZoom,
  ...shared
}: Props) {
  const bars = barsIn(shared.records, rows, period).map(({ row, slots }) => {
    const { work } = slots[0];
    const end = latestDay(work.end, ...slots.map((slot) => slot.work.end));
    const sharedBy = slots.length > 1 ? slots.map((slot) => slot.work.id).join() : undefined;
    const lane = laneBox(row, sharedBy ? undefined : slots[0]);
    return { work, sharedBy, box: { ...lane, ...spanOf({ start: work.start, end }) } };
  });
  return (
    <BarDragging
      onArrow={shared.onArrow}
      bars={bars.filter(({ sharedBy }) => !sharedBy)}
      selectedId={selectedId && !isLocked(selectedId) ? selectedId : undefined}
    >
      {bars.map(({ work, sharedBy, box }) => {
        const hidden = viewLeft - box.left;
        return sharedBy ? (
          <SharedBar
            key={work.id}
            records={shared.records}
            today={shared.today}
            ids={sharedBy}
            style={box}
            onPress={() => {
              shared.onSelect(work.id);
              onZoom(work.start);
            }}
          />
        ) : (
          <Bar
            key={work.id}
            {...shared}
            {...box}
            hiddenWidth={hidden > 0 && hidden < box.width ? hidden : 0}
            work={work}
            isSelected={work.id === selectedId}
            isLocked={isLocked(work.id)}
          />
        );
      })}
    </BarDragging>
  );
}

const styles = StyleSheet.create({
  group: { backgroundColor: tones.neutral.tint },
});
