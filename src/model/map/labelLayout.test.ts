import * as fc from 'fast-check';

import { fitCamera, toScreen } from './camera';
import {
  contains,
  distanceBetween,
  grow,
  middleOf,
  nearestPointIn,
  overlaps,
  type MapSpace,
  type Point,
  type Rect,
} from './geometry';
import {
  DOT_RADIUS,
  USER_DOT_RADIUS,
  layOutLabels,
  type LabelRequest,
  type Placement,
} from './labelLayout';
import { LABEL, labelSizes } from './labelSize';

function spaceOf(width: number, height: number): MapSpace {
  return {
    view: { width: width + 8, height: 844 },
    free: { x: 4, y: 112, width, height },
    obstacles: [
      { x: 12, y: 108, width: 52, height: 52 },
      { x: 4, y: 82 + height, width: 76, height: 30 },
    ],
  };
}

const phone = spaceOf(382, 400);
const smallPhone = spaceOf(352, 300);

function requestsAt(dots: readonly Point[], textScale = 1): LabelRequest[] {
  return dots.map((dot, i) => ({
    dot,
    sizes: labelSizes({ name: '가'.repeat(2 + (i % 5)), price: '₩1,819', rank: i + 1 }, textScale),
  }));
}

const ten = (dotAt: (i: number) => Point) => Array.from({ length: 10 }, (_, i) => dotAt(i));
const gapBetween = (rect: Rect, point: Point) =>
  distanceBetween(nearestPointIn(rect, point), point);
const gapToPill = (box: Rect, point: Point) =>
  gapBetween(grow(box, -LABEL.inset - LABEL.cornerRadius), point) - LABEL.cornerRadius;
const isFull = (placement: Placement | null) => placement?.form === 'full';

/** Lays out, and checks what must hold however little room there is. */
function checkedLayout(requests: LabelRequest[], space: MapSpace, user: Point[] = []) {
  const placements = layOutLabels(requests, space, user);
  expect(placements).toHaveLength(requests.length);
  placements.forEach((placement, i) => {
    if (!placement) return;
    const { box, form, lineEnd } = placement;
    const others = placements.flatMap((other, j) => (other && j !== i ? other.box : []));
    expect(box).toMatchObject(requests[i]!.sizes[form]);
    expect(contains(space.free, box)).toBe(true);
    expect(contains(space.free, { x: box.x + box.width, y: box.y + box.height })).toBe(true);
    expect([...others, ...space.obstacles].filter((rect) => overlaps(rect, box))).toEqual([]);
    expect(requests.filter(({ dot }) => gapBetween(box, dot) < DOT_RADIUS)).toEqual([]);
    expect(user.filter((dot) => gapBetween(box, dot) < USER_DOT_RADIUS)).toEqual([]);
    expect(gapToPill(box, lineEnd)).toBeCloseTo(0);
  });
  return placements;
}

/** Walks along each line, so as not to share the layout's own geometry. */
function untidyLines(dots: Point[], placements: (Placement | null)[]): number {
  const paths = dots.map((dot, i) => {
    const end = placements[i]!.lineEnd;
    const length = distanceBetween(dot, end);
    return Array.from({ length: Math.floor(length) }, (_, dp) => ({
      x: dot.x + ((end.x - dot.x) * dp) / length,
      y: dot.y + ((end.y - dot.y) * dp) / length,
    })).slice(DOT_RADIUS + 2);
  });
  const meets = (point: Point, other: number) =>
    gapToPill(placements[other]!.box, point) < 0 ||
    paths[other]!.some((each) => distanceBetween(each, point) < 0.75);
  return paths.filter((path, i) => dots.some((_, j) => j !== i && path.some((p) => meets(p, j))))
    .length;
}

test('no requests need no placements', () => {
  expect(layOutLabels([], phone)).toEqual([]);
});

test('a label with room sits straight above its dot, on a short line', () => {
  const [placement] = checkedLayout(requestsAt([{ x: 200, y: 300 }]), phone);
  expect(Math.abs(middleOf(placement!.box).x - 200)).toBeLessThanOrEqual(0.5);
  expect(placement!.lineEnd).toEqual({ x: 200, y: 300 - DOT_RADIUS - 8 });
});

test('of two that want one place, the more important gets it', () => {
  const [first, second] = checkedLayout(
    requestsAt([
      { x: 200, y: 300 },
      { x: 200, y: 300 },
    ]),
    phone,
  );
  expect(first!.box.y).toBeLessThan(second!.box.y);
});

test.each([
  ['on one spot', ten(() => ({ x: 195, y: 312 }))],
  ['in a row', ten((i) => ({ x: 70 + 28 * i, y: 312 }))],
  ['in a column', ten((i) => ({ x: 195, y: 180 + 28 * i }))],
  ['on a diagonal', ten((i) => ({ x: 90 + 22 * i, y: 200 + 22 * i }))],
])('ten %s are all whole, with no line crossed or covered', (_, dots) => {
  const placements = checkedLayout(requestsAt(dots), phone);
  expect(placements.every(isFull)).toBe(true);
  expect(untidyLines(dots, placements)).toBe(0);
});

test.each([
  ['top right', 380, 118],
  ['bottom right', 380, 506],
  ['top left, beside a button', 70, 118],
])('ten panned into the %s corner all show a price', (_, x, y) => {
  const placements = checkedLayout(requestsAt(ten(() => ({ x, y }))), phone);
  expect(placements.filter((each) => !each || each.form === 'rank')).toEqual([]);
});

test('two stations 15 m apart are both whole with the driver on one', () => {
  const stations = [
    { lat: 37.5, lng: 127 },
    { lat: 37.500135, lng: 127 },
  ];
  const camera = fitCamera(stations, smallPhone)!;
  const dots = stations.map((station) => toScreen(camera, smallPhone.view, station));
  const placements = checkedLayout(requestsAt(dots), smallPhone, [dots[0]!]);
  expect(placements.every(isFull)).toBe(true);
  expect(untidyLines(dots, placements)).toBe(0);
});

test('any fitted ten are all whole on a small phone', () => {
  const offset = fc.integer({ min: 0, max: 2000 }).map((step) => step / 10_000);
  const station = fc.tuple(offset, offset).map(([y, x]) => ({ lat: 37 + y, lng: 127 + x }));
  fc.assert(
    fc.property(fc.array(station, { minLength: 10, maxLength: 10 }), (stations) => {
      const camera = fitCamera(stations, smallPhone)!;
      const dots = stations.map((each) => toScreen(camera, smallPhone.view, each));
      expect(checkedLayout(requestsAt(dots), smallPhone).every(isFull)).toBe(true);
    }),
  );
});

test('nothing is ever covered, whatever the space, dots and text size', () => {
  const length = fc.integer({ min: -40, max: 1600 }).map((quarters) => quarters / 4);
  const share = fc.integer({ min: -50, max: 1050 }).map((step) => step / 1000);
  const shares = fc.array(fc.tuple(share, share), { minLength: 1, maxLength: 12, size: 'max' });
  fc.assert(
    fc.property(length, length, shares, fc.constantFrom(1, 1.3), (width, height, all, scale) => {
      const [user, ...dots] = all.map(([x, y]) => ({ x: 4 + x * width, y: 112 + y * height }));
      checkedLayout(requestsAt(dots, scale), spaceOf(width, height), [user!]);
    }),
    { numRuns: 200 },
  );
});

test('a dot that is panned away or under a control gets no label', () => {
  const dots = [
    { x: 200, y: 600 },
    { x: 30, y: 130 },
    { x: -20, y: 300 },
    { x: 200, y: 300 },
  ];
  const placements = checkedLayout(requestsAt(dots), phone);
  expect(placements.map((placement) => placement !== null)).toEqual([false, false, false, true]);
});

test.each([
  ['names, from the last', 312, 200, /^f+p+$/],
  ['prices only once every name has gone', 312, 140, /^p+r+$/],
])('short of room, labels lose their %s', (_, width, height, forms) => {
  const dots = ten((i) => ({ x: 110 + 14 * i, y: 170 + 10 * (i % 3) }));
  const placements = checkedLayout(requestsAt(dots), { ...spaceOf(width, height), obstacles: [] });
  expect(placements.map((each) => each?.form[0] ?? '-').join('')).toMatch(forms);
});

test('with no room even for ranks, the last labels go', () => {
  const strip = { ...spaceOf(200, 50), obstacles: [] };
  const placements = checkedLayout(requestsAt(ten(() => ({ x: 104, y: 137 }))), strip);
  expect(placements.map((each) => (each ? 'x' : '-')).join('')).toMatch(/^x{2,}-+$/);
});

test('a sub-pixel pan moves no label', () => {
  const boxesAfter = (pan: number) => {
    const dots = ten((i) => ({ x: 120 + ((i * 37.13) % 140) + pan, y: 220 + ((i * 53.29) % 110) }));
    return layOutLabels(requestsAt(dots), smallPhone).map((placement) => placement?.box);
  };
  expect(boxesAfter(0.4)).toEqual(boxesAfter(0));
  expect(boxesAfter(-0.4)).toEqual(boxesAfter(0));
});
