// The timeline's dates: their heading, and the days without work.
import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { addDays, daysBetween, isWorkday, type Resource } from '@standmark/domain';
import { Text } from '@components/shared/Text';
import { languageTag } from '@i18n/format';
import { colors, radii, spacing, tones } from '@theme/tokens';
import { dayWidths, heightOf, type TimelineRow } from './layout';

export const HEADING_HEIGHT = 48;

const weekday = new Intl.DateTimeFormat(languageTag, { weekday: 'narrow' });
const shortMonth = new Intl.DateTimeFormat(languageTag, { month: 'short' });

interface Span {
  /** A Monday. */
  origin: string;
  first: number;
  last: number;
  dayWidth: number;
}

const indexesIn = ({ first, last }: Span) =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset);

interface DayProps {
  day: string;
  left: number;
  isToday: boolean;
  isDaily: boolean;
}

const Day = memo(function Day({ day, left, isToday, isDaily }: DayProps) {
  const date = parseISO(day);
  const ink = isToday ? 'inverse' : undefined;
  return (
    <View style={[styles.day, { left }, isToday && styles.today]}>
      <Text variant="caption" ink={ink} numberOfLines={1}>
        {(isDaily && date.getDate() > 1 ? weekday : shortMonth).format(date)}
      </Text>
      <Text variant="label" ink={ink}>
        {date.getDate()}
      </Text>
    </View>
  );
});

/** Every day when there is room for it, and otherwise every Monday. */
export const DateHeading = memo(function DateHeading({ today, ...span }: Span & { today: string }) {
  const isDaily = span.dayWidth === dayWidths.weeks;
  return indexesIn(span)
    .filter((index) => isDaily || index % 7 === 0)
    .map((index) => {
      const day = addDays(span.origin, index);
      const left = (index + 0.5) * span.dayWidth - dayWidths.weeks / 2;
      return <Day key={day} day={day} left={left} isToday={day === today} isDaily={isDaily} />;
    });
});

/** Shades the weekdays that each resource does not work, over its bars too. */
export function DaysOff({ rows, ...span }: Span & { rows: TimelineRow[] }) {
  const { origin, first, last, dayWidth } = span;
  const top = rows[0]?.top ?? 0;
  const shading = rows.flatMap((row) => {
    const works = [0, 1, 2, 3, 4, 5, 6].map((day) => isWorkday(row.resource, addDays(origin, day)));
    const cell = `${row.top - top}h${dayWidth}v${row.height}h-${dayWidth}z`;
    return indexesIn(span)
      .filter((index) => !works[index % 7])
      .map((index) => `M${(index - first) * dayWidth} ${cell}`);
  });
  return (
    <View style={[styles.shading, { top, left: first * dayWidth }]}>
      <Svg width={(last - first + 1) * dayWidth} height={heightOf(rows)}>
        <Path d={shading.join('')} fill={colors.text} fillOpacity={0.04} />
      </Svg>
    </View>
  );
}

/** What lies under one row's bars: its line, and its periods out of service. */
export const RowGround = memo(function RowGround({
  resource,
  top,
  height,
  origin,
  dayWidth,
}: Pick<Span, 'origin' | 'dayWidth'> & { resource: Resource; top: number; height: number }) {
  const { t } = useTranslation('resources');
  return (
    <View style={[styles.row, { top, height }]}>
      {resource.outages?.map(({ start, end }, index) => (
        <View
          key={index}
          style={[
            styles.outage,
            {
              left: daysBetween(origin, start) * dayWidth,
              width: (daysBetween(start, end) + 1) * dayWidth,
            },
          ]}
        >
          <Text variant="caption" ink="danger" numberOfLines={1}>
            {t('outage.title')}
          </Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  day: {
    position: 'absolute',
    width: dayWidths.weeks,
    height: HEADING_HEIGHT - spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  today: { backgroundColor: colors.accent },
  shading: { position: 'absolute', pointerEvents: 'none' },
  row: {
    position: 'absolute',
    width: '100%',
    borderTopWidth: 1,
    borderColor: colors.line,
    pointerEvents: 'none',
  },
  outage: {
    position: 'absolute',
    height: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: tones.danger.tint,
  },
});
