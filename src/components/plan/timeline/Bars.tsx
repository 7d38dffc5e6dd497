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
  return barsIn(rows, period).map(({ row, slots }) => {
    const { work } = slots[0];
    if (slots.length === 1) {
      const span = spanOf(work);
      const hidden = viewLeft - span.left;
      return (
        <Bar
          key={work.id}
          {...shared}
          {...laneBox(row, slots[0])}
          {...span}
          hiddenWidth={hidden > 0 && hidden < span.width ? hidden : 0}
          work={work}
          isSelected={work.id === selectedId}
          isLocked={isLocked(work.id)}
        />
      );
    }
    const end = latestDay(work.end, ...slots.map((slot) => slot.work.end));
    return (
      <SharedBar
        key={work.id}
        records={shared.records}
        today={shared.today}
        ids={slots.map((slot) => slot.work.id).join()}
        style={[laneBox(row), spanOf({ start: work.start, end })]}
        onPress={() => {
          shared.onSelect(work.id);
          onZoom(work.start);
        }}
      />
    );
  });
}

const styles = StyleSheet.create({
  group: { backgroundColor: tones.neutral.tint },
});
