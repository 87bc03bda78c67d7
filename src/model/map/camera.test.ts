import * as fc from 'fast-check';

import type { LatLng } from '../geo';
import {
  fitCamera,
  isSameCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  revealCamera,
  STREET_ZOOM,
  toLatLng,
  toScreen,
  zoomCamera,
  type Camera,
} from './camera';
import { contains, distanceBetween, grow, middleOf, type MapSpace, type Point } from './geometry';

const view = { width: 360, height: 740 };
const space: MapSpace = {
  view,
  free: { x: 4, y: 112, width: 352, height: 300 },
  obstacles: [
    { x: 12, y: 108, width: 52, height: 52 },
    { x: 4, y: 382, width: 76, height: 30 },
  ],
};
const seoul = { lat: 37.5665, lng: 126.978 };
const overSeoul: Camera = { centre: seoul, zoom: 12 };

// fc.double spreads over all representable values, which crowds them at the ends of a range.
const between = (min: number, max: number) =>
  fc.integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6);
const anyPosition = fc.record({ lat: between(33.1, 38.6), lng: between(124.6, 131.9) });
const anyCamera = fc.record({ centre: anyPosition, zoom: between(MIN_ZOOM, MAX_ZOOM) });

function isUncovered(dot: Point, { free, obstacles }: MapSpace): boolean {
  return contains(grow(free, -20), dot) && !obstacles.some((each) => contains(grow(each, 10), dot));
}

function fittedDots(positions: LatLng[], within: MapSpace = space): Point[] {
  const camera = fitCamera(positions, within)!;
  return positions.map((position) => toScreen(camera, view, position));
}

describe('projection', () => {
  test('matches Web Mercator, with the centre in the middle of the view', () => {
    const world = { centre: { lat: 0, lng: 0 }, zoom: 1 };
    const { x, y } = toScreen(world, { width: 512, height: 512 }, { lat: 66.51326, lng: 90 });
    expect(x).toBeCloseTo(384);
    expect(y).toBeCloseTo(128);
  });

  test('a point survives the round trip', () => {
    const anyPoint = fc.record({ x: between(0, view.width), y: between(0, view.height) });
    fc.assert(
      fc.property(anyCamera, anyPoint, (camera, point) => {
        const back = toScreen(camera, view, toLatLng(camera, view, point));
        expect(distanceBetween(back, point)).toBeLessThan(0.001);
      }),
    );
  });
});

describe('fitCamera', () => {
  test('has nothing to fit without positions', () => {
    expect(fitCamera([], space)).toBeNull();
  });

  test.each([1, 10])('shows %i on one spot at street level', (count) => {
    const positions = Array<LatLng>(count).fill(seoul);
    expect(fitCamera(positions, space)?.zoom).toBe(STREET_ZOOM);
    expect(distanceBetween(fittedDots(positions)[0]!, middleOf(space.free))).toBeLessThan(10);
  });

  test('leaves every dot uncovered, so that revealing one moves nothing', () => {
    fc.assert(
      fc.property(fc.array(anyPosition, { minLength: 1, maxLength: 11 }), (positions) => {
        const camera = fitCamera(positions, space)!;
        for (const position of positions) {
          expect(isUncovered(toScreen(camera, view, position), space)).toBe(true);
          expect(revealCamera(camera, position, space)).toBe(camera);
        }
      }),
    );
  });

  test('spreads Baengnyeong and Ulleung over most of the width', () => {
    const [west, east] = fittedDots([
      { lat: 37.96, lng: 124.67 },
      { lat: 37.48, lng: 130.9 },
    ]);
    expect(east!.x - west!.x).toBeGreaterThan(0.6 * space.free.width);
  });

  test('keeps a crowd further from the edge than a single dot', () => {
    const dots = fittedDots([{ lat: seoul.lat, lng: 127.3 }, ...Array<LatLng>(9).fill(seoul)]);
    expect(dots[1]!.x).toBeGreaterThan(view.width - dots[0]!.x + 40);
  });

  test('moves a dot out from under a large control', () => {
    const cramped = { ...space, obstacles: [{ x: 0, y: 100, width: 150, height: 120 }] };
    const dots = fittedDots(
      [
        { lat: 37.7, lng: 126.8 },
        { lat: 37.4, lng: 127.2 },
      ],
      cramped,
    );
    expect(dots.map((dot) => isUncovered(dot, cramped))).toEqual([true, true]);
  });

  test('gives a usable camera in a tiny, empty or inside-out space', () => {
    const length = fc.oneof(fc.constant(0), fc.integer({ min: -50, max: 90 }));
    const positions = fc.array(anyPosition, { minLength: 1, maxLength: 4 });
    fc.assert(
      fc.property(length, length, positions, (width, height, some) => {
        const tiny = { ...space, free: { x: 4, y: 112, width, height } };
        const fitted = fitCamera(some, tiny)!;
        for (const { centre, zoom } of [fitted, revealCamera(fitted, seoul, tiny)]) {
          expect(Number.isFinite(centre.lat + centre.lng)).toBe(true);
          expect(zoom).toBeGreaterThanOrEqual(MIN_ZOOM);
        }
      }),
    );
  });
});

describe('zoomCamera', () => {
  test('holds the middle of the free space still', () => {
    const middle = middleOf(space.free);
    fc.assert(
      fc.property(anyCamera, fc.integer({ min: -3, max: 3 }), (camera, steps) => {
        const pivot = toLatLng(camera, view, middle);
        const after = toScreen(zoomCamera(camera, steps, space), view, pivot);
        expect(distanceBetween(after, middle)).toBeLessThan(0.001);
      }),
    );
  });

  test.each([
    [1, 13],
    [-1, 11],
    [20, MAX_ZOOM],
    [-20, MIN_ZOOM],
  ])('%i steps from 12 reach %i', (steps, zoom) => {
    expect(zoomCamera(overSeoul, steps, space).zoom).toBe(zoom);
  });
});

describe('revealCamera', () => {
  test('uncovers any position without zooming', () => {
    fc.assert(
      fc.property(anyCamera, anyPosition, (camera, position) => {
        const revealed = revealCamera(camera, position, space);
        expect(revealed.zoom).toBe(camera.zoom);
        expect(isUncovered(toScreen(revealed, view, position), space)).toBe(true);
      }),
    );
  });

  test('lifts a station from under the sheet straight up, and only just', () => {
    const hidden = toLatLng(overSeoul, view, { x: 200, y: 600 });
    const { x, y } = toScreen(revealCamera(overSeoul, hidden, space), view, hidden);
    expect(x).toBeCloseTo(200);
    expect(y).toBeGreaterThan(360);
  });
});

describe('isSameCamera', () => {
  const panned = (dp: number) => ({
    ...overSeoul,
    centre: toLatLng(overSeoul, view, { x: 180 + dp, y: 370 }),
  });

  test.each([
    ['a pan of half a dp', panned(0.5), true],
    ['a pan of 2 dp', panned(2), false],
    ['a rounded zoom', { ...overSeoul, zoom: 12.001 }, true],
    ['a zoom that shows only at the edges', { ...overSeoul, zoom: 12.01 }, false],
  ])('%s', (_, other, isSame) => {
    expect(isSameCamera(overSeoul, other, view)).toBe(isSame);
  });
});
