import { useEffect, useRef, useState, type CSSProperties, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@components/shared/Icon';
import { colors, radii } from '@theme/tokens';
import { panned, zoomed, type Viewport } from '../scene/viewport';
import type { SurfaceProps } from './Surface';

const KEY_STEP_PX = 60;
const WHEEL_PX_PER_LEVEL = 200;
const WHEEL_PX_PER_LINE = 30;
const WHEEL_REST_MS = 120;

const keyMoves: Record<string, (view: Viewport) => Viewport> = {
  ArrowLeft: (view) => panned(view, KEY_STEP_PX, 0),
  ArrowRight: (view) => panned(view, -KEY_STEP_PX, 0),
  ArrowUp: (view) => panned(view, 0, KEY_STEP_PX),
  ArrowDown: (view) => panned(view, 0, -KEY_STEP_PX),
  '+': (view) => zoomed(view, 1),
  '=': (view) => zoomed(view, 1),
  '-': (view) => zoomed(view, -1),
};

/** Adds the wheel and the keyboard. Enter taps the middle of the map, which a cross marks. */
export function Surface({ motion, sharesScroll, onPressMiddle, children }: SurfaceProps) {
  const { t } = useTranslation('map');
  const ref = useRef<HTMLDivElement>(null);
  const [isAiming, setAiming] = useState(false);

  // React's own wheel listener is passive, and so cannot keep the page from scrolling.
  useEffect(() => {
    const element = ref.current;
    if (!element) return;
    let rest: number | undefined;
    const onWheel = (event: WheelEvent) => {
      if (sharesScroll && !event.ctrlKey && !event.metaKey) return;
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const focus = { x: event.clientX - left, y: event.clientY - top };
      const px = event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : WHEEL_PX_PER_LINE);
      motion.move((view) => zoomed(view, -px / WHEEL_PX_PER_LEVEL, focus));
      window.clearTimeout(rest);
      rest = window.setTimeout(motion.end, WHEEL_REST_MS);
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [motion, sharesScroll]);

  function onKeyDown(event: KeyboardEvent) {
    const move = keyMoves[event.key];
    if (event.ctrlKey || event.metaKey || event.altKey || (!move && event.key !== 'Enter')) return;
    event.preventDefault();
    setAiming(true);
    if (!move) return onPressMiddle();
    motion.move(move);
    motion.end();
  }

  return (
    <div
      ref={ref}
      role="application"
      aria-label={t('keys')}
      tabIndex={0}
      onKeyDown={onKeyDown}
      onFocus={({ target }) => setAiming(target.matches(':focus-visible'))}
      onBlur={() => setAiming(false)}
      style={surface}
    >
      {children}
      {isAiming && (
        <div style={sight}>
          <Icon name="crosshair" size={24} />
        </div>
      )}
    </div>
  );
}

const cover: CSSProperties = { position: 'absolute', inset: 0, display: 'flex' };
const surface: CSSProperties = { ...cover, cursor: 'pointer', outline: 'none' };
const sight: CSSProperties = {
  ...cover,
  alignItems: 'center',
  justifyContent: 'center',
  border: `2px solid ${colors.text}`,
  borderRadius: radii.card,
  pointerEvents: 'none',
};
