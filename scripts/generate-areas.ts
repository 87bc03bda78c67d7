/** Writes the outline, centre and box of every region and district. See docs/areas.md. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { encode } from '@mapbox/polyline';

import { DISTRICTS, REGIONS } from '../src/model/areas/areas';
import { COORDINATE_DECIMALS, ringsContain, type Ring } from '../src/model/areas/rings';
import { UNDRAWN_CENTRES } from '../src/model/areas/undrawnDistricts';
import { metresBetween, type LatLng } from '../src/model/geo';
import { boxAround, innermostPoint } from './areas/measure';
import { readPieces } from './areas/pieces';
import { outlineTracer } from './areas/trace';
import { weld } from './areas/weld';

const OUTPUT = join(__dirname, '../src/model/areas/generated');

function rounded({ lat, lng }: LatLng): LatLng {
  const round = (degrees: number) => Number(degrees.toFixed(COORDINATE_DECIMALS));
  return { lat: round(lat), lng: round(lng) };
}

function toPair({ lat, lng }: LatLng): [number, number] {
  return [lat, lng];
}

/** Where several new districts share an outline, keeps the points nearest to this one's centre. */
function ownPoints(rings: readonly Ring[], centre: LatLng): LatLng[] {
  const otherCentres = [...UNDRAWN_CENTRES.values()].filter((other) => ringsContain(rings, other));
  return rings
    .flat()
    .filter((point) =>
      otherCentres.every((other) => metresBetween(centre, point) <= metresBetween(other, point)),
    );
}

function placeRow(code: string, rings: readonly Ring[]): number[] {
  const given = UNDRAWN_CENTRES.get(code);
  const centre = given ?? rounded(innermostPoint(rings));
  return [centre, ...boxAround(given ? ownPoints(rings, given) : rings.flat())].flatMap(toPair);
}

/** One area a line, so that a diff shows which areas changed. */
function writeTable(file: string, rows: [code: string, value: unknown][]): void {
  const lines = rows.map(([code, value]) => `"${code}":${JSON.stringify(value)}`);
  const text = `{\n${lines.join(',\n')}\n}\n`;
  writeFileSync(join(OUTPUT, file), text);
  console.log(`${file}: ${rows.length} areas, ${text.length} bytes`);
}

const trace = outlineTracer(weld(readPieces()));
const outlines = [...REGIONS, ...DISTRICTS].map(({ code, name }) => {
  const rings = trace(code).map((ring) => ring.map(rounded));
  if (rings.length === 0)
    throw new Error(`No shape for ${code} ${name}: see scripts/areas/join.ts`);
  return { code, rings };
});

writeTable(
  'outlines.json',
  outlines.map(({ code, rings }) => [
    code,
    rings.map((ring) => encode(ring.map(toPair), COORDINATE_DECIMALS)),
  ]),
);
writeTable(
  'places.json',
  outlines.map(({ code, rings }) => [code, placeRow(code, rings)]),
);
