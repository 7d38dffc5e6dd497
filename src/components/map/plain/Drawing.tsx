import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { ringsOf, type LatLng, type XY } from '@standmark/domain';
import { radii, sizes, tones } from '@theme/tokens';
import { HandleFace, LabelFace, MarkFace, OwnFace } from '../Faces';
import { ACCURACY_FILL, LINE_WIDTH, shapePaint, type Picture } from '../renderer';
import { LABEL_SIZE } from '../scene/labels';
import {
  fromScreen,
  isNearView,
  metresPerPx,
  OVERSCAN,
  pxBetween,
  toScreen,
  type Viewport,
} from '../scene/viewport';
import type { MapHandle } from '../types';

/** Leaves out points that fall on the same pixel as the one before. */
function pathOf(view: Viewport, places: LatLng[]) {
  let path = '';
  let last: XY | undefined;
  for (const place of places) {
    const point = toScreen(view, place);
    if (last && pxBetween(last, point) < 1) continue;
    path += `${last ? 'L' : 'M'}${point.x.toFixed(1)} ${point.y.toFixed(1)}`;
    last = point;
  }
  return path;
}

const At = ({ point, children }: { point: XY; children: ReactNode }) => (
  <View style={[styles.anchor, { left: point.x, top: point.y }]}>{children}</View>
);

type HandleRef = (element: View | null) => void;

function Handle({ view, handle, ref }: { view: Viewport; handle: MapHandle; ref?: HandleRef }) {
  const home = toScreen(view, handle.position);
  const [dragged, setDragged] = useState<XY>();
  const under = (finger: { translationX: number; translationY: number }) => ({
    x: home.x + finger.translationX,
    y: home.y + finger.translationY,
  });
  // It starts sooner than the map's own pan, and so wins.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(3)
    .onUpdate((finger) => {
      setDragged(under(finger));
      handle.onDrag(fromScreen(view, under(finger)));
    })
    .onEnd((finger) => {
      setDragged(undefined);
      handle.onDrop(fromScreen(view, under(finger)));
    });
  const tap = Gesture.Tap().runOnJS(true).onStart(handle.onPress);
  const { x: left, y: top } = dragged ?? home;
  return (
    <View ref={ref} style={[styles.handle, styles.round, { left, top }]}>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View collapsable={false} style={styles.round}>
          <HandleFace handle={handle} />
        </View>
      </GestureDetector>
    </View>
  );
}

type Still = Pick<Picture, 'view' | 'scene' | 'isSatellite'>;

const Outlines = memo(function Outlines({ view, scene, isSatellite }: Still) {
  return scene.outlines.map((shape) => (
    <Path
      key={shape.id}
      testID={`shape-${shape.id}`}
      d={ringsOf(shape)
        .map((ring) => `${pathOf(view, ring)}Z`)
        .join('')}
      fillRule="evenodd"
      {...shapePaint(shape, isSatellite)}
    />
  ));
});

const Marks = memo(function Marks({ view, scene }: Still) {
  return (
    <>
      {scene.labels.map(({ shape, patch }) => (
        <At key={shape.id} point={patch}>
          <LabelFace shape={shape} />
        </At>
      ))}
      {scene.marks.map((mark) => (
        <At key={mark.kind + mark.id} point={toScreen(view, mark.position)}>
          <MarkFace mark={mark} />
        </At>
      ))}
    </>
  );
});

/** A map's content with no background, laid out for one viewport. */
export function Drawing({
  lines,
  handles,
  fix,
  handleRef,
  view,
  scene,
  isSatellite,
}: Picture & { handleRef?: HandleRef }) {
  const width = view.width + 2 * OVERSCAN;
  const height = view.height + 2 * OVERSCAN;
  const own = fix && { ...toScreen(view, fix), radius: fix.accuracyM / metresPerPx(view) };
  const isOwnNear = own && isNearView(view, own);
  return (
    <>
      <View style={styles.untouchable}>
        <View aria-hidden style={styles.canvas}>
          <Svg
            width={width}
            height={height}
            viewBox={`${-OVERSCAN} ${-OVERSCAN} ${width} ${height}`}
          >
            <G strokeLinejoin="round" strokeLinecap="round">
              <Outlines view={view} scene={scene} isSatellite={isSatellite} />
              {lines.map(({ id, points, tone }) => (
                <Path
                  key={id}
                  testID={`line-${id}`}
                  d={pathOf(view, points)}
                  fill="none"
                  stroke={tones[tone].ink}
                  strokeWidth={LINE_WIDTH}
                />
              ))}
            </G>
            {isOwnNear && <Circle cx={own.x} cy={own.y} r={own.radius} fill={ACCURACY_FILL} />}
          </Svg>
        </View>
        <Marks view={view} scene={scene} />
        {isOwnNear && (
          <At point={own}>
            <OwnFace />
          </At>
        )}
      </View>
      {handles.map((handle) => (
        <Handle key={handle.id} ref={handleRef} view={view} handle={handle} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // A gesture that began on a mark would break when a pan takes that mark out of the scene.
  untouchable: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN },
  anchor: {
    alignItems: 'center',
    justifyContent: 'center',
    position: 'absolute',
    width: LABEL_SIZE.width,
    height: sizes.target,
    marginLeft: -LABEL_SIZE.width / 2,
    marginTop: -sizes.target / 2,
  },
  handle: { position: 'absolute', margin: -sizes.target / 2 },
  round: { borderRadius: radii.pill },
});
