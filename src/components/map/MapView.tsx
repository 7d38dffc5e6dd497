import { useImperativeHandle, useMemo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { writeCoordinates, type LatLng } from '@standmark/domain';
import { Banner } from '@components/shared/Banner';
import { Text } from '@components/shared/Text';
import { usePosition } from '@hooks/usePosition';
import { useSize } from '@hooks/useSize';
import { colors, radii, shadows, sizes, spacing } from '@theme/tokens';
import { Layers } from './Layers';
import { markAt, shapeAt } from './scene/hits';
import { boxOfCluster, extentOf, sceneOf, type Content } from './scene/scene';
import {
  boxAround,
  closeOn,
  fitted,
  fromWorld,
  toWorld,
  zoomed,
  type Viewport,
} from './scene/viewport';
import type { MapHandle, MapLine, MapPin, MapShape } from './types';
import { useLocate } from './useLocate';
import { useViewport } from './useViewport';

export type { MapShape } from './types';

export interface MapControl {
  fit(): void;
  goTo(place: LatLng): void;
}

export interface MapViewProps extends Content {
  /** Names the map for screen readers. */
  label: string;
  lines?: readonly MapLine[];
  /** What to keep in view; all that is on the map, if left out. The map follows when it changes. */
  fitTo?: readonly LatLng[];
  showOwnPosition?: boolean;
  /** Makes it a map to draw on, which holds still while the drawing changes. */
  handlesIn?: (view: Viewport) => MapHandle[];
  onPressShape?: (id: string) => void;
  onPressPin?: (id: string) => void;
  onPressMap?: (position: LatLng) => void;
  /** Makes it a card that is safe in a ScrollView. Without it the map fills its parent. */
  height?: number;
  ref?: Ref<MapControl>;
}

const NONE: never[] = [];

/** The box around `fitTo`, with a text that changes when it does; or else around all on the map. */
function useExtent(
  fitTo: readonly LatLng[],
  shapes: readonly MapShape[],
  pins: readonly MapPin[],
  lines: readonly MapLine[],
) {
  return useMemo(() => {
    const wanted = boxAround([fitTo]);
    if (wanted) return { box: wanted, subject: JSON.stringify(wanted) };
    const extents = [...[...shapes, ...pins].map(extentOf), ...lines.map(({ points }) => points)];
    return { box: boxAround(extents), subject: '' };
  }, [fitTo, shapes, pins, lines]);
}

const useScene = (view: Viewport | undefined, { shapes, pins, pinsOf, outlinesOnly }: Content) =>
  useMemo(
    () => view && sceneOf(view, { shapes, pins, pinsOf, outlinesOnly }),
    [view, shapes, pins, pinsOf, outlinesOnly],
  );

export function MapView({ ref, ...props }: MapViewProps) {
  const { label, shapes, pins = NONE, pinsOf, lines = NONE, fitTo = NONE, height } = props;
  const { showOwnPosition = false, handlesIn, outlinesOnly } = props;
  const { onPressShape, onPressPin, onPressMap } = props;
  const { t } = useTranslation('map');

  const own = usePosition({ enabled: showOwnPosition, ask: false });
  const { size, ref: frame, onLayout } = useSize();
  const { box, subject } = useExtent(fitTo, shapes, pins, lines);
  const { view, moveTo, fit } = useViewport(
    size?.height ? size : undefined,
    box ?? (own.fix && boxAround([[own.fix]])),
    handlesIn ? '' : subject,
  );
  const scene = useScene(view, { shapes, pins, pinsOf, outlinesOnly });
  const goTo = (place: LatLng) => moveTo(closeOn(toWorld(place)));
  /** What a finger adds or moves must not refit the map from under it. */
  const holdStill = () => view && moveTo(view);
  const locating = useLocate(own, goTo);
  useImperativeHandle(ref, () => ({ fit, goTo }));

  function onPress(place: LatLng) {
    if (!view || !scene) return;
    // Where a tap places something, clusters must not swallow it.
    const takesTaps = { pin: onPressPin, shape: onPressShape, cluster: !onPressMap };
    const marks = scene.marks.filter(({ kind }) => takesTaps[kind]);
    const outline = onPressShape && shapeAt(view, scene, place);
    const mark = markAt(view, marks, place, outline !== undefined);
    const members = mark && boxOfCluster(mark);
    if (members) {
      const { centre, zoom } = fitted(members, view);
      return moveTo(zoomed({ ...view, centre }, Math.max(1, zoom - view.zoom)));
    }
    if (mark?.kind === 'pin') return onPressPin?.(mark.id);
    const shape = onPressShape && (mark ?? outline);
    if (shape) return onPressShape(shape.id);
    if (onPressMap) holdStill();
    onPressMap?.(place);
  }

  const handles = (view && handlesIn ? handlesIn(view) : NONE).map((handle) => ({
    ...handle,
    onDrop(place: LatLng) {
      holdStill();
      handle.onDrop(place);
    },
  }));

  return (
    <View
      role="group"
      aria-label={label}
      testID="map"
      ref={frame}
      onLayout={onLayout}
      style={[styles.frame, height === undefined ? styles.fill : { height }]}
    >
      {view && scene && (
        <Layers
          {...{ view, scene, lines, handles, onPress }}
          fix={own.fix}
          sharesScroll={height !== undefined && !onPressMap}
          onMove={moveTo}
          onFit={fit}
          onLocate={showOwnPosition ? locating.start : undefined}
        />
      )}
      {view && onPressMap && (
        <Text variant="caption" style={styles.centre}>
          {writeCoordinates([fromWorld(view.centre)], 4)}
        </Text>
      )}
      {locating.obstacle && (
        <View style={styles.message}>
          <Banner
            message={t(`position.${locating.obstacle}`)}
            icon="navigation"
            onDismiss={locating.giveUp}
          />
        </View>
      )}
      <View style={styles.rim} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.mapGround,
    ...shadows.card,
  },
  fill: { flex: 1 },
  // Laid over the map, since a border on the frame would count in its measured size.
  rim: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    pointerEvents: 'none',
  },
  // On the plain background nothing else says where a tap will land.
  centre: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.frosted,
    pointerEvents: 'none',
  },
  message: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: sizes.target + spacing.sm,
    maxWidth: sizes.dialog,
  },
});
