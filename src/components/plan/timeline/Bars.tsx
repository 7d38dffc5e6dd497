import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { latestDay, type Period } from '@standmark/domain';
import { Tappable } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { tones } from '@theme/tokens';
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
  const { t } = useTranslation();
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
    const box = { ...laneBox(row), ...spanOf({ start: work.start, end }) };
    return (
      <Tappable
        key={work.id}
        testID="bar"
        onPress={() => onZoom(work.start)}
        style={[barStyles.place, barStyles.bar, styles.group, box]}
      >
        <Text variant="label" ink="neutral" numberOfLines={1}>
          {t('blocks', { count: slots.length })}
        </Text>
      </Tappable>
    );
  });
}

const styles = StyleSheet.create({
  group: { backgroundColor: tones.neutral.tint },
});
