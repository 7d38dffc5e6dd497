import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMap, {
  Circle,
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng as Coordinate,
  type MapMarkerProps,
} from 'react-native-maps';
import type { LatLng } from '@standmark/domain';
import { tones } from '@theme/tokens';
import { arcsOf, HandleFace, LabelFace, MarkFace, OwnFace } from '../Faces';
import { ACCURACY_FILL, LINE_WIDTH, shapePaint, type GoogleProps } from '../renderer';
import { fromWorld } from '../scene/viewport';
import { useGoogleCamera } from './useGoogleCamera';

const toCoordinate = ({ lat, lng }: LatLng): Coordinate => ({ latitude: lat, longitude: lng });

function placeOf({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: Coordinate } }) {
  return { lat: coordinate.latitude, lng: coordinate.longitude };
}

const MIDDLE = { x: 0.5, y: 0.5 };
const FACE_DRAWN_MS = 500;

/**
 * Google copies a marker's view to a bitmap on every frame for as long as it is tracked. So
 * tracking ends once the face is drawn, and a changed face needs a new key.
 */
function Standing({ at, children, ...props }: Omit<MapMarkerProps, 'coordinate'> & { at: LatLng }) {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), FACE_DRAWN_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={toCoordinate(at)}
      anchor={MIDDLE}
      tracksViewChanges={!isDrawn}
      stopPropagation
      {...props}
    >
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

/** Google's map on a phone. Its key is built into the app. */
export function GoogleMap(props: GoogleProps) {
  const { view, scene, lines, handles, fix, isSatellite, sharesScroll, onPress, onTiles } = props;
  const map = useRef<NativeMap>(null);
  const [isReady, setReady] = useState(false);
  const onRest = useGoogleCamera(props, isReady, (centre, zoom) =>
    map.current?.setCamera({ center: toCoordinate(centre), zoom }),
  );

  async function readCamera() {
    // The call fails when the map has left the screen meanwhile.
    const camera = await map.current?.getCamera().catch(() => undefined);
    if (!camera) return;
    onRest({ lat: camera.center.latitude, lng: camera.center.longitude }, camera.zoom ?? view.zoom);
  }

  return (
    <NativeMap
      ref={map}
      testID="google-map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={{
        center: toCoordinate(fromWorld(view.centre)),
        zoom: view.zoom,
        heading: 0,
        pitch: 0,
      }}
      mapType={isSatellite ? 'hybrid' : 'standard'}
      scrollEnabled={!sharesScroll}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={onTiles}
      onRegionChangeComplete={readCamera}
      onPoiClick={(event) => onPress(placeOf(event))}
      onPress={(event) => event.nativeEvent.action !== 'marker-press' && onPress(placeOf(event))}
    >
      {scene.outlines.map((shape, index) => {
        const { stroke, strokeWidth, fill } = shapePaint(shape, isSatellite);
        return (
          <Polygon
            key={shape.id}
            testID={`shape-${shape.id}`}
            coordinates={shape.boundary.map(toCoordinate)}
            holes={shape.holes?.map((hole) => hole.map(toCoordinate))}
            strokeColor={stroke}
            strokeWidth={strokeWidth}
            fillColor={fill}
            zIndex={index}
          />
        );
      })}
      {lines.map(({ id, points, tone }) => (
        <Polyline
          key={id}
          coordinates={points.map(toCoordinate)}
          strokeColor={tones[tone].ink}
          strokeWidth={LINE_WIDTH}
          zIndex={scene.outlines.length}
        />
      ))}
      {scene.labels.map(({ shape, position }) => (
        <Standing
          key={[shape.id, shape.label, shape.tone, shape.emphasis].join()}
          at={position}
          onPress={() => onPress(position)}
        >
          <LabelFace shape={shape} />
        </Standing>
      ))}
      {scene.marks.map((mark) => (
        <Standing
          key={JSON.stringify([mark.id, mark.title, mark.tone, mark.hollow, arcsOf(mark)])}
          at={mark.position}
          zIndex={1}
          onPress={() => onPress(mark.position)}
        >
          <MarkFace mark={mark} />
        </Standing>
      ))}
      {fix && (
        <>
          <Circle
            center={toCoordinate(fix)}
            radius={fix.accuracyM}
            fillColor={ACCURACY_FILL}
            strokeColor={ACCURACY_FILL}
          />
          <Standing at={fix} zIndex={2} onPress={(event) => onPress(placeOf(event))}>
            <OwnFace />
          </Standing>
        </>
      )}
      {handles.map((handle) => (
        <Standing
          key={[handle.id, handle.kind, handle.position.lat, handle.position.lng].join()}
          at={handle.position}
          zIndex={3}
          draggable
          onPress={handle.onPress}
          onDrag={(event) => handle.onDrag(placeOf(event))}
          onDragEnd={(event) => handle.onDrop(placeOf(event))}
        >
          <HandleFace handle={handle} />
        </Standing>
      ))}
    </NativeMap>
  );
}
