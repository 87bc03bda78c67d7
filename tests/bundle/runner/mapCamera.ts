// Web Mercator, written apart from the app's own so that a fault there shows.
import { between, centreOf, type Box, type Point } from './geometry';

export type Coordinate = { latitude: number; longitude: number };
export type Region = Coordinate & { latitudeDelta: number; longitudeDelta: number };

/** `centre` is on a world one unit wide, and lies in the middle of the map's padded area. */
export type Camera = { centre: Point; worldWidth: number };

const RADIANS = Math.PI / 180;

const project = ({ latitude, longitude }: Coordinate): Point => ({
  x: longitude / 360,
  y: -Math.asinh(Math.tan(latitude * RADIANS)) / (2 * Math.PI),
});

export const latitudeAt = (y: number): number => Math.atan(Math.sinh(-y * 2 * Math.PI)) / RADIANS;

export function pointOf(coordinate: Coordinate, { centre, worldWidth }: Camera, area: Box): Point {
  const { x, y } = project(coordinate);
  const middle = centreOf(area);
  return { x: middle.x + (x - centre.x) * worldWidth, y: middle.y + (y - centre.y) * worldWidth };
}

export const centredOn = (coordinate: Coordinate, camera: Camera): Camera => ({
  ...camera,
  centre: project(coordinate),
});

export const draggedBy = (step: Point, { centre, worldWidth }: Camera): Camera => ({
  centre: { x: centre.x - step.x / worldWidth, y: centre.y - step.y / worldWidth },
  worldWidth,
});

export const partWay = (from: Camera, to: Camera, share: number): Camera => ({
  centre: between(from.centre, to.centre, share),
  worldWidth: from.worldWidth * (to.worldWidth / from.worldWidth) ** share,
});

export function fitting(coordinates: Coordinate[], area: Box): Camera {
  const points = coordinates.map(project);
  const corner = (pick: typeof Math.min): Point => ({
    x: pick(...points.map(({ x }) => x)),
    y: pick(...points.map(({ y }) => y)),
  });
  const [min, max] = [corner(Math.min), corner(Math.max)];
  const worldWidth = Math.min(area.width / (max.x - min.x), area.height / (max.y - min.y));
  return { centre: between(min, max, 0.5), worldWidth };
}

export const cornersOf = (region: Region): Coordinate[] =>
  [-0.5, 0.5].map((side) => ({
    latitude: region.latitude + side * region.latitudeDelta,
    longitude: region.longitude + side * region.longitudeDelta,
  }));

export function regionOf({ centre, worldWidth }: Camera, area: Box): Region {
  const north = latitudeAt(centre.y - area.height / 2 / worldWidth);
  const south = latitudeAt(centre.y + area.height / 2 / worldWidth);
  return {
    latitude: (north + south) / 2,
    longitude: centre.x * 360,
    latitudeDelta: north - south,
    longitudeDelta: (area.width / worldWidth) * 360,
  };
}
