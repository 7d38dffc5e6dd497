import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cleanRing, crossingEdges, type EdgeRef, type Shape } from '@standmark/domain';
import { repairRing } from '@standmark/domain/repair';
import type { Viewport } from '../scene/viewport';
import type { MapHandle } from '../types';
import { gripId, gripsIn, withCorner, withoutCorner, type Grip } from './corners';

const MOST_UNDOS = 200;

/** The state of a drawing beyond its points: what is selected or dragged, and what can be undone. */
export function useDrawing(value: Shape, onChange: (shape: Shape) => void) {
  const { t } = useTranslation('map');
  const [earlier, setEarlier] = useState<Shape[]>([]);
  const [selected, setSelected] = useState<EdgeRef>();
  const [dragged, setDragged] = useState<Grip>();
  const [isRepaired, setRepaired] = useState(false);

  function show(shape: Shape, history: Shape[]) {
    setEarlier(history);
    setSelected(undefined);
    setDragged(undefined);
    setRepaired(false);
    onChange({ boundary: shape.boundary, holes: shape.holes });
  }

  const change = (shape: Shape) => show(shape, [...earlier.slice(1 - MOST_UNDOS), value]);

  function place(grip: Grip) {
    change(withCorner(value, grip));
    setSelected({ ring: grip.ring, index: grip.index });
  }

  function handleOf(grip: Grip): MapHandle {
    const id = gripId(grip);
    const isSelected = selected && gripId(selected) === id;
    const name = grip.isNew ? 'middle' : grip.ring === 0 ? 'corner' : 'holeCorner';
    return {
      id,
      position: grip.position,
      kind: grip.isNew ? 'middle' : isSelected ? 'selected' : 'corner',
      title: t(`editor.${name}`, { number: grip.isNew ? grip.index : grip.index + 1 }),
      onPress: () => (grip.isNew ? place(grip) : setSelected(isSelected ? undefined : grip)),
      onDrag: (position) => setDragged({ ...grip, position }),
      onDrop: (position) => place({ ...grip, position }),
    };
  }

  const previous = earlier.at(-1);
  return {
    /** The value, with a corner that is being dragged where the finger is. */
    shown: dragged ? withCorner(value, dragged) : value,
    isRepaired,
    change,
    undo: previous && (() => show(previous, earlier.slice(0, -1))),
    deleteSelected: selected && (() => change(withoutCorner(value, selected))),
    handlesIn: (view: Viewport) =>
      gripsIn(view, value)
        .filter((grip) => !dragged || !grip.isNew || gripId(grip) === gripId(dragged))
        .map(handleOf),
    /** Does nothing to a boundary that does not cross itself, or that encloses nothing. */
    repair() {
      if (crossingEdges({ boundary: cleanRing(value.boundary) }, 1).length === 0) return;
      const boundary = repairRing(value.boundary);
      if (boundary.length === 0) return;
      change({ ...value, boundary });
      setRepaired(true);
    },
  };
}
