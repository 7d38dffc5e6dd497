import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { colors } from '@theme/tokens';
import type { RendererProps } from '../renderer';
import { fromScreen, fromWorld, panned, zoomed, type Viewport } from '../scene/viewport';
import { Drawing } from './Drawing';
import { createMotion, driftBetween, type Motion } from './motion';
import { Surface } from './Surface';

/** A finger that moves less than this has tapped. */
const SLOP_PX = 10;
/** A phone's page begins to scroll at 8 px, and would take a drag that the map has not. */
const PAN_FROM_PX = Platform.OS === 'web' ? SLOP_PX : 7;

function Drift({
  motion,
  view,
  children,
}: {
  motion: Motion;
  view: Viewport;
  children: ReactNode;
}) {
  const { live = view } = useStore(motion.store);
  const { x, y, scale } = driftBetween(view, live);
  const transform = [{ translateX: x }, { translateY: y }, { scale }];
  return <View style={[StyleSheet.absoluteFill, { transform }]}>{children}</View>;
}

/** The map that needs no network. */
export function PlainMap({ sharesScroll, onMove, onPress, ...picture }: RendererProps) {
  const { view } = picture;
  const [motion] = useState(() => createMotion(view, onMove));
  useLayoutEffect(() => motion.onDrawn({ view, onMove }), [motion, view, onMove]);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => motion.move((live) => panned(live, changeX, changeY)))
    .onEnd(motion.end);
  // A browser takes upright swipes by `touchAction`, which leaves the mouse free to pan any way.
  if (sharesScroll && Platform.OS !== 'web') pan.activeOffsetX([-SLOP_PX, SLOP_PX]);
  else pan.minDistance(PAN_FROM_PX);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      motion.move((live) => zoomed(live, Math.log2(scaleChange), { x: focalX, y: focalY })),
    )
    .onEnd(motion.end);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP_PX)
    .onStart((point) => onPress(fromScreen(view, point)));

  return (
    <Surface
      motion={motion}
      sharesScroll={sharesScroll}
      onPressMiddle={() => onPress(fromWorld(view.centre))}
    >
      <GestureDetector
        gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}
        touchAction={sharesScroll ? 'pan-y' : 'none'}
      >
        <View testID="plain-map" collapsable={false} style={styles.ground}>
          <Drift motion={motion} view={view}>
            <Drawing {...picture} />
          </Drift>
        </View>
      </GestureDetector>
    </Surface>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapGround },
});
