import { startTransition, useCallback, useLayoutEffect, useRef, useState } from 'react';
import {
  Animated,
  Platform,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { useIsWide } from '@hooks/useIsWide';
import { useSize } from '@hooks/useSize';
import { DAYS, dayWidths, NAMES_WIDTH, type Scale } from './layout';

/** What is mounted changes in steps of this many px, with some to spare on each side. */
const STEP = 168;
const AT_REST_MS = 120;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

/** The part of the timeline that is in view. It opens at `firstDay`. */
export function useViewport(firstDay: number) {
  const [scale, setScale] = useState<Scale>('weeks');
  const dayWidth = dayWidths[scale];
  const scroller = useRef<ScrollView>(null);
  const position = useRef({ day: firstDay, y: 0 });
  const [scrollX] = useState(() => new Animated.Value(firstDay * dayWidth));
  const [headingShift] = useState(() => Animated.multiply(scrollX, -1));
  const { size, ref: frame, onLayout } = useSize();
  const width = size ? size.width - NAMES_WIDTH : 0;
  // Rows stay mounted while banners and details come and go below them.
  const [height, setHeight] = useState(0);
  if (size && size.height > height) setHeight(size.height);
  const [day, setDay] = useState(firstDay);
  const [restingDay, setRestingDay] = useState(firstDay);
  const [y, setY] = useState(0);
  const stepDays = Math.ceil(STEP / dayWidth);
  const daysInView = Math.floor(width / dayWidth);
  const isLaidOut = width > 0;
  // When the tab bar changes sides, a browser silently scrolls everything back to its start.
  const isWide = useIsWide();

  useLayoutEffect(() => {
    scroller.current?.scrollTo({ x: position.current.day * dayWidth, animated: false });
    let rest: ReturnType<typeof setTimeout> | undefined;
    const listener = scrollX.addListener(({ value }) => {
      position.current.day = value / dayWidth;
      startTransition(() => setDay(Math.round(position.current.day / stepDays) * stepDays));
      clearTimeout(rest);
      rest = setTimeout(() => setRestingDay(position.current.day), AT_REST_MS);
    });
    return () => {
      clearTimeout(rest);
      scrollX.removeListener(listener);
    };
  }, [dayWidth, isLaidOut, isWide, scrollX, stepDays]);

  const showDay = useCallback(
    (index: number) => scroller.current?.scrollTo({ x: Math.round(index) * dayWidth }),
    [dayWidth],
  );
  const reveal = useCallback(
    (index: number) => {
      const offset = index - position.current.day;
      if (offset < 0 || offset >= daysInView) showDay(index - daysInView / 2);
    },
    [daysInView, showDay],
  );

  return {
    scale,
    /** The first day in view when scrolling last paused. */
    restingDay,
    dayWidth,
    scroller,
    position,
    headingShift,
    showDay,
    reveal,
    mounted: {
      first: Math.max(0, day - stepDays),
      last: Math.min(DAYS - 1, day + daysInView + stepDays),
      top: y - STEP,
      bottom: isLaidOut ? y + height + STEP : 0,
    },
    page: (direction: number) => showDay(position.current.day + direction * (daysInView - 1)),
    zoom(next: Scale, index?: number) {
      if (next === scale) return;
      position.current.day = index ?? position.current.day;
      setDay(Math.round(position.current.day));
      setScale(next);
    },
    frame,
    onLayout,
    onScrollAcross: Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
      useNativeDriver: Platform.OS !== 'web',
    }),
    onScrollDown({ nativeEvent }: ScrollEvent) {
      position.current.y = nativeEvent.contentOffset.y;
      startTransition(() => setY(Math.round(position.current.y / STEP) * STEP));
    },
  };
}
