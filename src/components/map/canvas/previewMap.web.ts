import { map as createMap, type Map as LeafletMap } from 'leaflet';

import { isSameCamera, MAX_ZOOM, MIN_ZOOM, type Camera } from '@/model/map/camera';

const FLIGHT_SECONDS = 0.35;

export type PreviewMap = {
  leaflet: LeafletMap;
  moveTo: (camera: Camera, isAnimated: boolean) => void;
};

/** A Leaflet map that tells the driver's moves from ours. It asks no host for anything. */
export function createPreviewMap(
  element: HTMLElement,
  initial: Camera,
  onDriverMove: (camera: Camera) => void,
): PreviewMap {
  const leaflet = createMap(element, {
    center: initial.centre,
    zoom: initial.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    zoomControl: false,
    attributionControl: false,
    // Leaflet ignores a move asked for during its own zoom animation.
    zoomAnimation: false,
    inertia: false,
    trackResize: false,
    preferCanvas: true,
  });
  let target = initial;
  let isOurMove = false;

  // A flight only stretches the drawing; this redraws it for each frame.
  leaflet.on('zoom', ({ flyTo }: { type: string; flyTo?: boolean }) => {
    if (flyTo) leaflet.fire('viewreset');
  });

  leaflet.on('moveend', () => {
    const { lat, lng } = leaflet.getCenter();
    const settled = { centre: { lat, lng }, zoom: leaflet.getZoom() };
    const { x: width, y: height } = leaflet.getSize();
    if (isOurMove || isSameCamera(settled, target, { width, height })) return;
    target = settled;
    onDriverMove(settled);
  });

  function moveTo(camera: Camera, isAnimated: boolean): void {
    isOurMove = true;
    const before = leaflet.getSize();
    const { x: width, y: height } = leaflet.invalidateSize({ pan: false }).getSize();
    const isResized = !before.equals([width, height]);
    if (isResized || !isSameCamera(camera, target, { width, height })) {
      target = camera;
      const options = { animate: isAnimated && !isResized, duration: FLIGHT_SECONDS };
      leaflet.flyTo(camera.centre, camera.zoom, options);
    }
    isOurMove = false;
  }

  return { leaflet, moveTo };
}
