/// <reference types="google.maps" />
import { APIProvider, Map as TiledMap, useMap } from '@vis.gl/react-google-maps';
import { useEffect, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { create } from 'zustand';
import { colors } from '@theme/tokens';
import { Drawing } from '../plain/Drawing';
import type { GoogleProps, Picture } from '../renderer';
import { fromWorld, MAX_ZOOM, MIN_ZOOM, worldPx, type Viewport } from '../scene/viewport';
import { useGoogleCamera } from './useGoogleCamera';

// Google reports a refused key only by calling this global, and only once a page.
const useIsKeyRefused = create(() => false);
Object.assign(window, { gm_authFailure: () => useIsKeyRefused.setState(true) });

/** Keeps a drag on a handle from also panning the map. */
const shield = (handle: unknown) => {
  if (handle instanceof Element) google.maps.OverlayView.preventMapHitsAndGesturesFrom(handle);
};

/** An element among Google's layers, which keeps a picture over the ground it was drawn for. */
function createSheet() {
  const element = document.createElement('div');
  const overlay = new google.maps.OverlayView();
  let drawn: Viewport | undefined;
  overlay.onAdd = () => overlay.getPanes()?.overlayMouseTarget.append(element);
  overlay.onRemove = () => element.remove();
  overlay.draw = () => {
    if (!drawn || !element.parentNode) return;
    const projection = overlay.getProjection();
    const { x, y } = projection.fromLatLngToDivPixel(fromWorld(drawn.centre)) ?? { x: 0, y: 0 };
    const scale = projection.getWorldWidth() / worldPx(drawn.zoom);
    element.style.cssText = `position: absolute; left: ${x}px; top: ${y}px;
      width: ${drawn.width}px; height: ${drawn.height}px;
      transform: translate(-50%, -50%) scale(${scale})`;
  };
  function place(view: Viewport) {
    drawn = view;
    overlay.draw();
  }
  return { element, overlay, place };
}

function Overlay(picture: Picture) {
  const map = useMap();
  const [{ element, overlay, place }] = useState(createSheet);
  useLayoutEffect(() => place(picture.view), [place, picture.view]);
  useEffect(() => {
    overlay.setMap(map);
    return () => overlay.setMap(null);
  }, [overlay, map]);
  return createPortal(<Drawing {...picture} handleRef={shield} />, element);
}

function Tiles(props: GoogleProps) {
  const { view, isSatellite, sharesScroll, onPress, onTiles } = props;
  const map = useMap();
  const onRest = useGoogleCamera(props, map !== null, (center, zoom) =>
    map?.moveCamera({ center, zoom }),
  );
  return (
    <TiledMap
      defaultCenter={fromWorld(view.centre)}
      defaultZoom={view.zoom}
      defaultTilt={0}
      minZoom={MIN_ZOOM}
      maxZoom={MAX_ZOOM}
      mapTypeId={isSatellite ? 'hybrid' : 'roadmap'}
      backgroundColor={colors.mapGround}
      gestureHandling={sharesScroll ? 'cooperative' : 'greedy'}
      clickableIcons={false}
      disableDefaultUI
      disableDoubleClickZoom
      isFractionalZoomEnabled
      onTilesLoaded={onTiles}
      onClick={({ detail }) => detail.latLng && onPress(detail.latLng)}
      onIdle={({ map: still }) => {
        const centre = still.getCenter();
        if (centre) onRest(centre.toJSON(), still.getZoom() ?? view.zoom);
      }}
    >
      <Overlay {...props} />
    </TiledMap>
  );
}

/** The provider loads again whenever this is a new array. */
const NO_LIBRARIES: string[] = [];

/** Google's JavaScript map, with the plain map's drawing laid over it. */
export function GoogleMap(props: GoogleProps) {
  const { apiKey, onFailure } = props;
  const isKeyRefused = useIsKeyRefused();
  useEffect(() => {
    if (isKeyRefused) onFailure();
  }, [isKeyRefused, onFailure]);
  return (
    <APIProvider
      apiKey={apiKey}
      libraries={NO_LIBRARIES}
      onError={onFailure}
      disableUsageAttribution
    >
      <Tiles {...props} />
    </APIProvider>
  );
}
