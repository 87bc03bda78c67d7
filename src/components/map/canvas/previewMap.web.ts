import { map as createMap, type Map as LeafletMap } from 'leaflet';

import { isSameCamera, MAX_ZOOM, MIN_ZOOM, type Camera } from '@/model/map/camera';
import type { Size } from '@/model/map/geometry';

const FLIGHT_SECONDS = 0.25;

export type PreviewMap = {
  leaflet: LeafletMap;
  /** Where the map is this instant, even in mid-move. */
  cameraNow: () => Camera;
  /** Whether the press that is now ending dragged the map. */
  wasDragged: () => boolean;
  moveTo: (camera: Camera, view: Size, isAnimated: boolean) => void;
  zoomInAt: (click: MouseEvent) => void;
};

/** Uses Leaflet for gestures and animation only, so it loads no tiles. Reports the user's moves. */
export function createPreviewMap(
  element: HTMLElement,
  initial: Camera,
  onUserMove: (camera: Camera) => void,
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
    boxZoom: false,
    doubleClickZoom: false,
    trackResize: false,
  });
  const { x: width, y: height } = leaflet.getSize();
  let size: Size = { width, height };
  let target = initial;
  let isAppMove = false;

  let wasDragged = false;
  leaflet.on('dragstart', () => (wasDragged = true));
  // After the click that ends the same press.
  leaflet.on('dragend', () => setTimeout(() => (wasDragged = false)));

  function cameraNow(): Camera {
    const now = { centre: leaflet.getCenter(), zoom: leaflet.getZoom() };
    // Leaflet rounds to whole pixels, and the labels were laid out for the exact camera.
    return isSameCamera(now, target, size) ? target : now;
  }

  leaflet.on('moveend', () => {
    if (isAppMove || cameraNow() === target) return;
    target = cameraNow();
    onUserMove(target);
  });

  function moveTo(camera: Camera, view: Size, isAnimated: boolean): void {
    const isResized = view.width !== size.width || view.height !== size.height;
    if (!isResized && isSameCamera(camera, target, view)) return;
    size = view;
    target = camera;
    isAppMove = true;
    if (isResized) leaflet.invalidateSize({ pan: false });
    const options = { animate: isAnimated && !isResized, duration: FLIGHT_SECONDS };
    leaflet.flyTo(camera.centre, camera.zoom, options);
    isAppMove = false;
  }

  function zoomInAt(click: MouseEvent): void {
    leaflet.setZoomAround(leaflet.mouseEventToContainerPoint(click), leaflet.getZoom() + 1);
  }

  return { leaflet, cameraNow, wasDragged: () => wasDragged, moveTo, zoomInAt };
}
