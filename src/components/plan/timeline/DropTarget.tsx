import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  addDays,
  placedAt,
  stretchedTo,
  type NewAssignment,
  type Period,
  type Records,
} from '@standmark/domain';
import { Text } from '@components/shared/Text';
import { formatPeriod } from '@i18n/format';
import { colors, radii, sizes, spacing } from '@theme/tokens';
import { useDragStore, type Drag, type Point } from './Drag';
import { laneBox, NAMES_WIDTH, type TimelineRow } from './layout';

interface Props {
  records: Records;
  rows: TimelineRow[];
  origin: string;
  dayWidth: number;
  /** The view around the names and the bars, and how far the bars are scrolled in it. */
  frame: RefObject<View | null>;
  position: RefObject<{ day: number; y: number }>;
  spanOf: (period: Period) => { left: number; width: number };
  isLocked: (id: string) => boolean;
  onDrop: (work: NewAssignment) => Promise<unknown>;
}

interface Landing {
  row: TimelineRow;
  day: string;
  /** Missing where the load cannot go. */
  work?: NewAssignment;
}

/** Shows where what is being dragged would land, and hands it over when it is let go. */
export function DropTarget(props: Props) {
  const { records, rows, origin, dayWidth, frame, position, spanOf, isLocked, onDrop } = props;
  const { t } = useTranslation('plan');
  const store = useDragStore();
  const [landing, setLanding] = useState<Landing>();
  const grid = useRef({ left: 0, top: 0, width: 0, height: 0, dayAtPickUp: 0 });

  const landingOf = useEffectEvent((drag: Drag): Landing | undefined => {
    const { left, top, width, height, dayAtPickUp } = grid.current;
    const daysIn = ({ absoluteX }: Point) => (absoluteX - left) / dayWidth;
    const [x, y] = [drag.at.absoluteX - left, drag.at.absoluteY - top];
    const pointed = position.current.day + daysIn(drag.at);
    const shift = Math.round(pointed - dayAtPickUp - daysIn(drag.from));
    const day = addDays(origin, Math.floor(pointed));
    const before = records.get('assignment', drag.id);
    const row = drag.edge
      ? rows.find(({ resource }) => resource.id === before?.resourceId)
      : rows.find((each) => y + position.current.y < each.top + each.height);
    // A bar that is held by its far end can still be in view when the pointer no longer is.
    const slack = before ? sizes.target : 0;
    if (!row || x < -slack || x > width + slack || y < 0 || y > height) return undefined;
    if (isLocked(drag.id)) return { row, day };
    const work =
      before && drag.edge
        ? stretchedTo(records, before, drag.edge, addDays(before[drag.edge], shift))
        : placedAt(records, drag, row.resource, before ? addDays(before.start, shift) : day);
    return { row, day, work };
  });
  const drop = useEffectEvent(async (work?: NewAssignment) => {
    if (work) await onDrop(work);
    // After the click that ends a mouse's drag, so that lists can tell it from a real one.
    setTimeout(() => store.setState(({ drag }) => (drag?.isDropped ? { drag: undefined } : {})));
  });

  useEffect(
    () =>
      store.subscribe(({ held, drag }, before) => {
        if (held !== before.held) {
          frame.current?.measureInWindow((x, top, width, height) => {
            const dayAtPickUp = position.current.day;
            const left = x + NAMES_WIDTH;
            grid.current = { left, top, width: width - NAMES_WIDTH, height, dayAtPickUp };
          });
        }
        if (drag === before.drag) return;
        const next = drag && landingOf(drag);
        setLanding(next);
        if (drag?.isDropped) void drop(next?.work);
      }),
    [store, frame, position],
  );

  if (!landing) return null;
  const { row, day, work } = landing;
  const box = { ...laneBox(row), ...spanOf(work ?? { start: day, end: day }) };
  return (
    <View style={[styles.outline, box, !work && styles.refused]}>
      <View style={styles.room}>
        <Text variant="label" ink="inverse" style={[styles.dates, !work && styles.reason]}>
          {work ? formatPeriod(work) : t('timeline.notHere')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.md,
    borderColor: colors.accent,
    backgroundColor: colors.frosted,
    pointerEvents: 'none',
  },
  refused: { borderColor: colors.danger },
  room: { width: NAMES_WIDTH + spacing.huge, alignItems: 'flex-start', marginLeft: spacing.xs },
  dates: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.accent,
  },
  reason: { backgroundColor: colors.danger },
});
