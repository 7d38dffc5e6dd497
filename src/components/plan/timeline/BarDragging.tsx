import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Assignment, XY } from '@standmark/domain';
import { colors, radii, spacing } from '@theme/tokens';
import { arrowKeys, type Arrow } from '../arrowKeys';
import { Draggable, type Load } from './Drag';
import type { Box } from './layout';

/** Within this many px of its end, a bar is stretched instead of moved. */
const GRIP = 14;

interface PlacedBar {
  work: Assignment;
  box: Box;
}

function loadOf({ work: { id, blockId }, box: { width } }: PlacedBar, x: number, widest: number) {
  const grip = Math.min(widest, width / 4);
  const edge = x < grip ? 'start' : x > width - grip ? 'end' : undefined;
  return { id, blockId, edge } satisfies Load;
}

const holds = ({ left, top, width, height }: Box, { x, y }: XY) =>
  x >= left && x <= left + width && y >= top && y <= top + height;

interface Props {
  bars: PlacedBar[];
  /** This bar also follows a finger at once, and has wider ends. */
  selectedId?: string;
  onArrow: (id: string, arrow: Arrow) => void;
  children: ReactNode;
}

/** One gesture for all the bars, since one for each would make them slow to mount. */
export function BarDragging({ bars, selectedId, onArrow, children }: Props) {
  const selected = bars.find(({ work }) => work.id === selectedId);
  function loadAt(point: XY) {
    const bar = bars.find(({ box }) => holds(box, point));
    return bar && loadOf(bar, point.x - bar.box.left, GRIP);
  }
  return (
    <>
      <Draggable loadAt={loadAt} style={styles.bars}>
        {children}
      </Draggable>
      {selected && (
        <Draggable
          eager
          loadAt={({ x }) => loadOf(selected, x, 2 * GRIP)}
          style={[styles.selected, selected.box]}
        >
          {/* A click here cannot focus the bar beneath, so this takes the arrow keys for it. */}
          <View
            tabIndex={-1}
            style={styles.cover}
            {...arrowKeys((arrow) => onArrow(selected.work.id, arrow))}
          >
            {selected.box.width >= 4 * GRIP && <View style={styles.grip} />}
          </View>
        </Draggable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bars: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  selected: { position: 'absolute' },
  cover: { flex: 1, borderRadius: radii.md, cursor: 'pointer' },
  grip: {
    position: 'absolute',
    right: spacing.xs + 1,
    top: '30%',
    width: 3,
    height: '40%',
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
});
