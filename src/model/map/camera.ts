import type { LatLng } from '../geo';
import {
  clamp,
  clearPartsOf,
  contains,
  distanceBetween,
  grow,
  middleOf,
  nearestPointIn,
  type MapSpace,
  type Point,
  type Rect,
  type Size,
} from './geometry';

/** Web Mercator, north up. `centre` is at the middle of the whole view, covered or not. */
export type Camera = { centre: LatLng; zoom: number };

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 19;
/** A fit zooms in no further, so that the streets around a single station stay in view. */
export const STREET_ZOOM = 15.5;

/** Room for a label beside the outermost dots; most at the top, where labels prefer to be. */
const MARGIN = { side: 56, top: 56, bottom: 40 };
/** Dots this close compete for label room, the more so the closer they are. */
const CROWD_RADIUS = 120;
/** Extra margin around a dot for each such neighbour. Labels are wider than they are tall. */
const CROWD_MARGIN = { x: 18, y: 6 };
const OBSTACLE_MARGIN = 12;

const WORLD_WIDTH = 256;
const RADIANS = Math.PI / 180;
/** Where Mercator's square world ends. */
const MAX_LATITUDE = 85.051129;

export function toScreen(camera: Camera, view: Size, position: LatLng): Point {
  const scale = 2 ** camera.zoom;
  const centre = project(camera.centre);
  const { x, y } = project(position);
  return {
    x: view.width / 2 + (x - centre.x) * scale,
    y: view.height / 2 + (y - centre.y) * scale,
  };
}

export function toLatLng(camera: Camera, view: Size, point: Point): LatLng {
  const scale = 2 ** camera.zoom;
  const centre = project(camera.centre);
  return unproject({
    x: centre.x + (point.x - view.width / 2) / scale,
    y: centre.y + (point.y - view.height / 2) / scale,
  });
}

/** The most zoomed-in camera that shows every position uncovered, with room for labels. */
export function fitCamera(positions: readonly LatLng[], space: MapSpace): Camera | null {
  if (positions.length === 0) return null;

  const points = positions.map(project);
  const frame = insetByMargins(space.free);
  // Crowded dots need a wider margin for their labels. A first fit without it finds the crowds.
  const unpaddedScale = 2 ** fitInto(frame, points, [], space.view).zoom;
  const crowding = points.map((point) => crowdingAt(point, points, CROWD_RADIUS / unpaddedScale));

  const fullFit = fitInto(frame, points, crowding, space.view);
  const obstacles = paddedObstacles(space);
  const dots = positions.map((position) => toScreen(fullFit, space.view, position));
  // Obstacles sit in the corners, so the frame is narrowed only if one of them hides a dot.
  if (!dots.some((dot) => obstacles.some((obstacle) => contains(obstacle, dot)))) return fullFit;

  const cameras = clearPartsOf(frame, obstacles).map((part) =>
    fitInto(part, points, crowding, space.view),
  );
  return cameras.sort((a, b) => b.zoom - a.zoom)[0] ?? fullFit;
}

/** Zooms about the middle of the uncovered area, which is not the centre of the view. */
export function zoomCamera(camera: Camera, steps: number, space: MapSpace): Camera {
  const pivot = middleOf(space.free);
  const zoom = clamp(camera.zoom + steps, MIN_ZOOM, MAX_ZOOM);
  return cameraWithPositionAt(toLatLng(camera, space.view, pivot), pivot, zoom, space.view);
}

/** The smallest pan that brings the position inside the margins. May be `camera` itself. */
export function revealCamera(camera: Camera, position: LatLng, space: MapSpace): Camera {
  const dot = toScreen(camera, space.view, position);
  const frame = insetByMargins(space.free);
  const target =
    clearPartsOf(frame, paddedObstacles(space))
      .map((part) => nearestPointIn(part, dot))
      .sort((a, b) => distanceBetween(a, dot) - distanceBetween(b, dot))[0] ??
    nearestPointIn(frame, dot);
  if (distanceBetween(dot, target) < 1) return camera;
  return cameraWithPositionAt(position, target, camera.zoom, space.view);
}

/** True if nothing in view moves by more than 1 dp. Native maps round the camera they are given. */
export function isSameCamera(a: Camera, b: Camera, view: Size): boolean {
  // A pan and a zoom move no point further than they move one of the corners.
  return [0, view.width].every((x) =>
    [0, view.height].every(
      (y) => distanceBetween({ x, y }, toScreen(b, view, toLatLng(a, view, { x, y }))) <= 1,
    ),
  );
}

/** Counts the other points within `radius`, each from 1 (at the point) down to 0 (at the radius). */
function crowdingAt(point: Point, points: readonly Point[], radius: number): number {
  const closeness = (other: Point) => Math.max(0, 1 - distanceBetween(point, other) / radius);
  return points.reduce((sum, other) => sum + closeness(other), 0) - closeness(point);
}

function fitInto(
  frame: Rect,
  points: readonly Point[],
  crowding: readonly number[],
  view: Size,
): Camera {
  const along = (axis: 'x' | 'y', length: number): PaddedCoordinate[] =>
    points.map((point, i) => ({
      at: point[axis],
      padding: Math.min((crowding[i] ?? 0) * CROWD_MARGIN[axis], length / 4),
    }));
  const across = along('x', frame.width);
  const down = along('y', frame.height);
  const scale = Math.min(largestScale(across, frame.width), largestScale(down, frame.height));
  const zoom = clamp(Math.log2(scale), MIN_ZOOM, STREET_ZOOM);
  const middle = { x: paddedMiddle(across, 2 ** zoom), y: paddedMiddle(down, 2 ** zoom) };
  return cameraWithPositionAt(unproject(middle), middleOf(frame), zoom, view);
}

/** A projected coordinate, and the dp to keep free on both sides of it at any zoom. */
type PaddedCoordinate = { at: number; padding: number };

function largestScale(values: readonly PaddedCoordinate[], length: number): number {
  let scale = Infinity;
  for (const a of values) {
    for (const b of values) {
      if (b.at > a.at) scale = Math.min(scale, (length - a.padding - b.padding) / (b.at - a.at));
    }
  }
  return scale;
}

function paddedMiddle(values: readonly PaddedCoordinate[], scale: number): number {
  const start = Math.min(...values.map(({ at, padding }) => at - padding / scale));
  const end = Math.max(...values.map(({ at, padding }) => at + padding / scale));
  return (start + end) / 2;
}

function cameraWithPositionAt(position: LatLng, at: Point, zoom: number, view: Size): Camera {
  const opposite = { x: view.width - at.x, y: view.height - at.y };
  return { centre: toLatLng({ centre: position, zoom }, view, opposite), zoom };
}

/** In a small space the margins shrink, to take at most half of it. */
function insetByMargins(free: Rect): Rect {
  const { side, top, bottom } = MARGIN;
  const width = Math.max(free.width, 0);
  const height = Math.max(free.height, 0);
  const across = Math.min(2 * side, width / 2);
  const down = Math.min(top + bottom, height / 2);
  return {
    x: free.x + across / 2,
    y: free.y + (down * top) / (top + bottom),
    width: width - across,
    height: height - down,
  };
}

function paddedObstacles(space: MapSpace): Rect[] {
  return space.obstacles.map((obstacle) => grow(obstacle, OBSTACLE_MARGIN));
}

/** To dp at zoom 0, from where the equator meets the prime meridian. */
function project({ lat, lng }: LatLng): Point {
  const northing = Math.atanh(Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS));
  return { x: (lng / 360) * WORLD_WIDTH, y: (-northing / (2 * Math.PI)) * WORLD_WIDTH };
}

function unproject({ x, y }: Point): LatLng {
  const northing = (-y / WORLD_WIDTH) * 2 * Math.PI;
  return { lat: Math.atan(Math.sinh(northing)) / RADIANS, lng: (x / WORLD_WIDTH) * 360 };
}
