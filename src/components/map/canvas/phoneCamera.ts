import type { LatLng as Coordinate, Region } from 'react-native-maps';

import type { LatLng } from '@/model/geo';
import { toLatLng, toScreen, type Camera } from '@/model/map/camera';
import type { Size } from '@/model/map/geometry';

import type { MapCanvasProps } from './canvasProps';

// Native maps take and report the part inside their padding. Going through its corners works alike
// for Google and Apple, which has no zoom level.

type Frame = Pick<MapCanvasProps, 'view' | 'padding'>;

/** Google centres a region on its mean latitude, a few dp off its middle when it spans Korea. */
const SLACK = { dp: 16, zoom: 0.05 };

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function paddedCorners(camera: Camera, { view, padding }: Frame): [Coordinate, Coordinate] {
  return [
    toCoordinate(toLatLng(camera, view, { x: 0, y: view.height - padding.bottom })),
    toCoordinate(toLatLng(camera, view, { x: view.width, y: padding.top })),
  ];
}

export function regionBetween([southWest, northEast]: [Coordinate, Coordinate]): Region {
  return {
    latitude: (southWest.latitude + northEast.latitude) / 2,
    longitude: (southWest.longitude + northEast.longitude) / 2,
    latitudeDelta: northEast.latitude - southWest.latitude,
    longitudeDelta: northEast.longitude - southWest.longitude,
  };
}

export function cameraOfRegion(region: Region, { view, padding }: Frame): Camera {
  const zoom = Math.log2((view.width * 360) / (256 * region.longitudeDelta));
  const onRegion = { centre: { lat: region.latitude, lng: region.longitude }, zoom };
  const viewMiddle = { x: view.width / 2, y: (view.height + padding.bottom - padding.top) / 2 };
  return { centre: toLatLng(onRegion, view, viewMiddle), zoom };
}

/** Whether a map that reports `settled` has reached `wanted`. */
export function isNear(settled: Camera, wanted: Camera, view: Size): boolean {
  const { x, y } = toScreen(wanted, view, settled.centre);
  const offset = Math.hypot(x - view.width / 2, y - view.height / 2);
  return offset <= SLACK.dp && Math.abs(settled.zoom - wanted.zoom) <= SLACK.zoom;
}
