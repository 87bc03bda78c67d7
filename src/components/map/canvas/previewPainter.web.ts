import { DISTRICTS, REGIONS } from '@/model/areas/areas';
import { outlineOf } from '@/model/areas/outlines';
import { boundsOf, COUNTRY_BOUNDS } from '@/model/areas/places';
import { toLatLng, toScreen, type Camera } from '@/model/map/camera';
import { distanceBetween, type Point, type Size } from '@/model/map/geometry';
import type { Colours } from '@/theme/palette';

import { LINE_STROKES, OUTLINE_WIDTH, type CanvasLine, type MapCanvasProps } from './canvasProps';

/** Further out, regions are drawn in place of districts. */
const DISTRICTS_FROM_ZOOM = 8.5;
/** Shapes are traced once, as this camera sees them, and scaled for every other. */
const TRACING: Camera = { centre: COUNTRY_BOUNDS[0], zoom: 10 };
const NO_VIEW: Size = { width: 0, height: 0 };

/** In dp at the tracing zoom. From far out, closer points add only work. */
const COARSE_STEP = 5;

const shapes = new Map<string, Path2D>();

function trace(areaCode: string, step: number): Path2D {
  const shape = new Path2D();
  for (const ring of outlineOf(areaCode)) {
    const path = new Path2D();
    let last: Point | undefined;
    for (const position of ring) {
      const point = toScreen(TRACING, NO_VIEW, position);
      if (last && distanceBetween(last, point) < step) continue;
      path.lineTo(point.x, point.y);
      last = point;
    }
    path.closePath();
    shape.addPath(path);
  }
  return shape;
}

function shapeOf(areaCode: string, zoom: number): Path2D {
  const step = zoom < DISTRICTS_FROM_ZOOM ? COARSE_STEP : 0;
  const key = `${areaCode} ${step}`;
  const shape = shapes.get(key) ?? trace(areaCode, step);
  shapes.set(key, shape);
  return shape;
}

function areasInView(camera: Camera, view: Size): string[] {
  const from = toLatLng(camera, view, { x: 0, y: view.height });
  const to = toLatLng(camera, view, { x: view.width, y: 0 });
  return (camera.zoom < DISTRICTS_FROM_ZOOM ? REGIONS : DISTRICTS)
    .map(({ code }) => code)
    .filter((code) => {
      const [low, high] = boundsOf(code);
      return low.lat < to.lat && high.lat > from.lat && low.lng < to.lng && high.lng > from.lng;
    });
}

export type Drawing = Pick<MapCanvasProps, 'view' | 'outlinedArea'> & {
  lines?: readonly CanvasLine[];
  colours: Colours;
};

/**
 * Draws the bundled outlines in place of map tiles, and the labels' lines. Leaflet's own layers
 * would project all of the country's points again for each frame of a move.
 */
export function paint(canvas: HTMLCanvasElement, camera: Camera, drawing: Drawing): void {
  const { view, outlinedArea, lines = [], colours } = drawing;
  const pen = canvas.getContext('2d');
  if (!pen) return;
  canvas.width = view.width * devicePixelRatio;
  canvas.height = view.height * devicePixelRatio;
  pen.scale(devicePixelRatio, devicePixelRatio);
  pen.lineJoin = 'bevel';

  const origin = toScreen(camera, view, TRACING.centre);
  const scale = 2 ** (camera.zoom - TRACING.zoom);
  const drawAreas = (codes: string[], fill: string, edge: string, width: number): void => {
    const areas = codes.map((code) => shapeOf(code, camera.zoom));
    Object.assign(pen, { fillStyle: fill, strokeStyle: edge, lineWidth: width / scale });
    // Even-odd, because Gwangju is a hole in South Jeolla.
    areas.forEach((area) => pen.fill(area, 'evenodd'));
    areas.forEach((area) => pen.stroke(area));
  };
  pen.save();
  pen.transform(scale, 0, 0, scale, origin.x, origin.y);
  drawAreas(areasInView(camera, view), colours.land, colours.border, 1);
  if (outlinedArea) drawAreas([outlinedArea], colours.chosenLand, colours.accent, OUTLINE_WIDTH);
  pen.restore();

  for (const line of lines) {
    const [from, to] = [toScreen(camera, view, line.from), toScreen(camera, view, line.to)];
    pen.moveTo(from.x, from.y);
    pen.lineTo(to.x, to.y);
  }
  for (const { colour, width } of LINE_STROKES) {
    Object.assign(pen, { strokeStyle: colours[colour], lineWidth: width }).stroke();
  }
}
