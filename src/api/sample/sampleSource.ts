import { districtsOf, findArea, type District } from '@/model/areas/areas';
import { districtAt } from '@/model/areas/locate';
import { boundsOf, centreOf } from '@/model/areas/places';
import { BRANDS } from '@/model/brand';
import type { LatLng } from '@/model/geo';

import { createFakeSource, type FakeStation } from '../fakeSource';
import type { FuelSource } from '../fuelSource';

const NAMES = '가람 나래 다온 라온 마루 바다 새봄 아람 자람 초롱 한결 해솔'.split(' ');
const ID_PREFIX = 'SAMPLE';

/** Lehmer's generator: the same samples on every run. */
function seededRandom(seed: number): () => number {
  let state = (seed * 2_654_435) % 2_147_483_647;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function spotIn(district: District, random: () => number): LatLng {
  const [southWest, northEast] = boundsOf(district.code);
  const centre = centreOf(district.code);
  // Each retry picks a point nearer to the centre, which is always on the district's land.
  for (let spread = 1; spread > 0.001; spread *= 0.8) {
    const lat = centre.lat + (random() - 0.5) * spread * (northEast.lat - southWest.lat);
    const lng = centre.lng + (random() - 0.5) * spread * (northEast.lng - southWest.lng);
    if (districtAt({ lat, lng }) === district) return { lat, lng };
  }
  return centre;
}

function inventStations(district: District): FakeStation[] {
  const random = seededRandom(Number(district.code));
  const upTo = (max: number): number => Math.floor(random() * max);
  return NAMES.map((name, index) => {
    const gasoline = 1599 + upTo(20) * 10 + upTo(2) * 6;
    return {
      id: `${ID_PREFIX}-${district.code}-${index}`,
      districtCode: district.code,
      name: `예시 ${name}주유소`,
      brand: BRANDS[upTo(BRANDS.length - 1)] ?? 'UNKNOWN',
      roadAddress: `${findArea(district.code)?.region.name} ${district.name} 예시로 ${1 + upTo(400)}`,
      lotAddress: null,
      ...spotIn(district, random),
      prices: {
        GASOLINE: gasoline,
        DIESEL: gasoline - 60 - upTo(8) * 10,
        ...(index % 2 === 0 && { PREMIUM: gasoline + 200 + upTo(10) * 10 }),
      },
    };
  });
}

/** Invented stations in every district, made when their area is first asked for. */
export function createSampleSource(): FuelSource {
  const stations: FakeStation[] = [];
  const invented = new Set<District>();
  const fake = createFakeSource({ stations });

  function invent(areaCode = ''): void {
    const district = findArea(areaCode)?.district;
    for (const each of district ? [district] : districtsOf(areaCode)) {
      if (!invented.has(each)) stations.push(...inventStations(each));
      invented.add(each);
    }
  }

  return {
    ...fake,
    topTen(areaCode, fuel) {
      invent(areaCode);
      return fake.topTen(areaCode, fuel);
    },
    detail(stationId) {
      invent(stationId.split('-')[1]);
      return fake.detail(stationId);
    },
  };
}
