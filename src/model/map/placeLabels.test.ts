import * as fc from 'fast-check';

import { fitCamera, toScreen } from './camera';
import { contains, grow, overlaps } from './geometry';
import { labelName } from './labelName';
import { placeLabels } from './placeLabels';
import { mapScreenLayout } from './screenLayout';

const NAMES = ['가람', '나래셀프', '라온', '초롱나루', '새봄마을셀프', '한결나루터(서울방향)'];

/** Towns have their stations in a few clusters, which is what makes labels compete for room. */
const offset = (max) => fc.noBias(fc.integer({ min: 0, max }).map((step) => step / 10_000));
const place = (max) => fc.record({ lat: offset(max), lng: offset(max) });
const anyTen = fc
  .tuple(
    fc.array(place(2000), { minLength: 4, maxLength: 4 }),
    fc.array(fc.tuple(fc.nat(3), place(300), fc.constantFrom(...NAMES)), {
      minLength: 10,
      maxLength: 10,
    }),
  )
  .map(([clusters, stations]) =>
    stations.map(([cluster, { lat, lng }, name], index) => ({
      position: { lat: 37 + clusters[cluster].lat + lat, lng: 127 + clusters[cluster].lng + lng },
      text: { name: labelName(`${name}주유소`), price: '₩1,819', rank: index + 1 },
    })),
  );
const TENS = fc.sample(anyTen, { numRuns: 200, seed: 1819 });

/** The forms of a fitted ten's labels, after checking that none is covered or cut off. */
function formsOf(ten, space, textScale) {
  const camera = fitCamera(
    ten.map(({ position }) => position),
    space,
  );
  const labels = placeLabels(ten, { camera, space, textScale });
  const boxes = labels.filter(Boolean).map(({ centre, size }) => {
    const { x, y } = toScreen(camera, space.view, centre);
    // Allows for rounding when points are converted to degrees and back.
    return grow({ x: x - size.width / 2, y: y - size.height / 2, ...size }, -0.01);
  });
  const isClear = (box) =>
    contains(space.free, box) &&
    contains(space.free, { x: box.x + box.width, y: box.y + box.height }) &&
    [...boxes, ...space.obstacles].every((other) => other === box || !overlaps(box, other));
  expect(boxes.every(isClear)).toBe(true);
  return labels.map((label) => label?.form);
}

const ACCEPTED_FORMS = {
  'name and price': ['full'],
  'a price': ['full', 'price'],
  'a label': ['full', 'price', 'rank'],
};

test.each([
  [390, 844, 100, 'name and price', 47, 34],
  [360, 740, 100, 'name and price', 24, 24],
  [375, 667, 100, 'a price', 20, 0],
  [360, 740, 130, 'a price', 24, 24],
  [320, 568, 100, 'a label', 20, 0],
])(
  `at %i×%i and %i%% text, every station in ${TENS.length} invented tens has %s`,
  (width, height, percent, wanted, top, homeBar) => {
    const textScale = percent / 100;
    const { space } = mapScreenLayout({
      view: { width, height },
      top,
      aboveTabs: 76 + homeBar,
      textScale,
      hasArea: true,
      stationSheet: 0,
    });
    const failing = TENS.map((ten) => formsOf(ten, space, textScale)).filter(
      (forms) => !forms.every((form) => ACCEPTED_FORMS[wanted].includes(form)),
    );
    expect(failing).toEqual([]);
  },
);
