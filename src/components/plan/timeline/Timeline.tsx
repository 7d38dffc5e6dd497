import { useCallback, useMemo, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import {
  addDays,
  daysBetween,
  isoWeekday,
  nudged,
  type NewAssignment,
  type Period,
  type Records,
  type Resource,
} from '@standmark/domain';
import { Card } from '@components/shared/Card';
import { Text } from '@components/shared/Text';
import { useToday } from '@hooks/useToday';
import { colors, spacing } from '@theme/tokens';
import type { Arrow } from '../arrowKeys';
import { Bars } from './Bars';
import { DateHeading, DaysOff, HEADING_HEIGHT, RowGround } from './Calendar';
import { DropTarget } from './DropTarget';
import { ResourceName, Toolbar } from './Frame';
import { DAYS, heightOf, NAMES_WIDTH, rowsOf, WEEKS_BEFORE_TODAY } from './layout';
import { Selection } from './Selection';
import { useViewport } from './useViewport';

/** So many days show before the one that the timeline goes to. */
const LEAD_DAYS = 3;
const never = () => false;

interface Props extends Pick<ViewProps, 'style'> {
  records: Records;
  resources: Resource[];
  hint: string;
  /** The day to open at, if not today. */
  opensAt?: string;
  isLocked?: (id: string) => boolean;
  /** Gets the way to work the move out, since earlier moves may still be on their way. */
  onMove: (moveIn: (records: Records) => NewAssignment | undefined) => unknown;
  onOpen: (id: string) => void;
}

/** A row per resource, with only what is in view mounted. It must be inside a `DragArea`. */
export function Timeline(props: Props) {
  const { records, resources, hint, opensAt, isLocked = never, onMove, onOpen, style } = props;
  const today = useToday();
  const [origin] = useState(() => addDays(today, 1 - isoWeekday(today) - 7 * WEEKS_BEFORE_TODAY));
  const indexOf = (day: string) => daysBetween(origin, day);
  const { frame, scroller, position, reveal, ...view } = useViewport(
    indexOf(opensAt ?? today) - LEAD_DAYS,
  );
  const [selectedId, select] = useState<string>();
  const selected = records.get('assignment', selectedId);

  const rows = useMemo(() => rowsOf(records, resources, today), [records, resources, today]);
  const height = heightOf(rows);
  const { dayWidth, mounted } = view;
  const shown = rows.filter(
    (row) => row.top < mounted.bottom && row.top + row.height > mounted.top,
  );
  const span = { origin, dayWidth, first: mounted.first, last: mounted.last };
  const spanOf = ({ start, end }: Period) => ({
    left: indexOf(start) * dayWidth + 1,
    width: (daysBetween(start, end) + 1) * dayWidth - 2,
  });

  // As text, so that an edit, which gives a new list of the same resources, leaves the bars alone.
  const rowOrder = resources.map(({ id }) => id).join();
  const onArrow = useCallback(
    (id: string, arrow: Arrow) => {
      select(id);
      if (isLocked(id)) return;
      onMove((latest) => {
        const work = nudged(latest, id, arrow, rowOrder.split(','));
        if (work) reveal(daysBetween(origin, arrow.shift ? work.end : work.start));
        return work;
      });
    },
    [isLocked, onMove, origin, reveal, rowOrder],
  );

  return (
    <Card style={[styles.card, style]}>
      <Toolbar
        day={addDays(origin, Math.round(view.restingDay) + LEAD_DAYS)}
        scale={view.scale}
        onScale={view.zoom}
        onPage={view.page}
        onToday={() => view.showDay(indexOf(today) - LEAD_DAYS)}
      />
      <View aria-hidden style={styles.heading}>
        <Animated.View style={{ transform: [{ translateX: view.headingShift }] }}>
          <DateHeading {...span} today={today} />
        </Animated.View>
      </View>
      <View ref={frame} onLayout={view.onLayout} style={styles.frame}>
        <ScrollView
          nestedScrollEnabled
          scrollEventThrottle={16}
          onScroll={view.onScrollDown}
          contentContainerStyle={styles.rows}
        >
          <View style={{ width: NAMES_WIDTH, height }}>
            {shown.map((row) => (
              <ResourceName key={row.resource.id} {...row} />
            ))}
          </View>
          <Animated.ScrollView
            ref={scroller}
            testID="timeline"
            horizontal
            tabIndex={0}
            scrollEventThrottle={1}
            onScroll={view.onScrollAcross}
          >
            <View style={[styles.canvas, { width: DAYS * dayWidth, height }]}>
              {shown.map((row) => (
                <RowGround key={row.resource.id} {...row} origin={origin} dayWidth={dayWidth} />
              ))}
              <View style={[styles.today, { left: (indexOf(today) + 0.5) * dayWidth - 1 }]} />
              <Bars
                {...{ records, today, selectedId, spanOf, isLocked, onArrow }}
                rows={shown}
                viewLeft={view.restingDay * dayWidth}
                period={{ start: addDays(origin, span.first), end: addDays(origin, span.last) }}
                onSelect={select}
                onZoom={(day) => view.zoom('weeks', indexOf(day) - 1)}
              />
              <DaysOff rows={shown} {...span} />
              <DropTarget
                {...{ records, rows, origin, dayWidth, frame, position, spanOf, isLocked }}
                onDrop={async (work) => {
                  await onMove(() => work);
                  select(work.id);
                }}
              />
            </View>
          </Animated.ScrollView>
        </ScrollView>
      </View>
      <View style={styles.foot}>
        {selected ? (
          <Selection
            {...{ records, onArrow, onOpen }}
            work={selected}
            isLocked={isLocked(selected.id)}
          />
        ) : (
          <Text variant="caption">{hint}</Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, flexShrink: 1 },
  heading: {
    height: HEADING_HEIGHT,
    marginLeft: NAMES_WIDTH,
    marginTop: spacing.sm,
    overflow: 'hidden',
  },
  frame: { flexGrow: 1, flexShrink: 1 },
  rows: { flexDirection: 'row' },
  canvas: { overflow: 'hidden' },
  today: { position: 'absolute', width: 2, height: '100%', backgroundColor: colors.accent },
  foot: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.line },
});
