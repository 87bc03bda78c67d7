import proj4 from 'proj4';

import { opinetAreaCode } from '@/api/opinet/areaCodes';
import { DISTRICTS, findArea } from '@/model/areas/areas';
import { centreOf } from '@/model/areas/places';

export const katecProjection = proj4(
  '+proj=tmerc +lat_0=38 +lon_0=128 +k=0.9999 +x_0=400000 +y_0=600000 +ellps=bessel +units=m ' +
    '+towgs84=-115.80,474.99,674.11,1.16,-2.31,-1.63,6.43',
  'WGS84',
);

/** A station in Opinet's own terms. */
export type ServedStation = {
  id: string;
  name: string;
  brand: string;
  /** Our code. */
  district: string;
  road: string;
  lot: string;
  x: number;
  y: number;
  /** By product code. Anything may be served as a price. */
  prices: Record<string, unknown>;
  /** Laid over the station's detail reply. */
  detail?: Record<string, unknown>;
};

const NAMES = '가람 나래셀프 다온 라온에너지 마루 바다 새봄셀프 아람 자람 초롱 한결 해솔'.split(
  ' ',
);
const BRAND_CODES = ['SKE', 'GSC', 'HDO', 'SOL', 'RTO', 'RTX', 'NHO', 'ETC'];

export function gridPoint(position: { lat: number; lng: number }): { x: number; y: number } {
  return katecProjection.inverse({ x: position.lng, y: position.lat });
}

/** Fourteen invented stations in every district, with ties, and premium in two districts of three. */
export function inventedStations(seed = 1): ServedStation[] {
  let state = seed * 7919;
  const upTo = (max: number): number => (state = (state * 48_271) % 2_147_483_647) % max;

  return DISTRICTS.flatMap(({ code, name }) => {
    const centre = gridPoint(centreOf(code));
    const isShared = opinetAreaCode(code).startsWith('20');
    const place = `${isShared ? '전남광주통합특별시' : findArea(code)?.region.name} ${name}`;
    return Array.from({ length: 14 }, (_, index): ServedStation => {
      const gasoline = 1600 + upTo(60) * 5;
      return {
        id: `T${code}${String(index).padStart(3, '0')}`,
        name: `${index % 3 === 0 ? '(주)예시석유 ' : ''}${NAMES[upTo(NAMES.length)]}주유소`,
        brand: BRAND_CODES[upTo(BRAND_CODES.length)] ?? 'ETC',
        district: code,
        road: `${place} 예시로 ${1 + upTo(400)}`,
        lot: `${place} 예시동 ${1 + upTo(900)}`,
        x: Math.round(centre.x) - 2500 + upTo(5000),
        y: Math.round(centre.y) - 2000 + upTo(4000),
        prices: {
          B027: gasoline,
          D047: gasoline - 50 - upTo(20) * 5,
          ...(Number(code) % 3 !== 0 && index < 6 && { B034: gasoline + 200 + upTo(20) * 5 }),
        },
      };
    });
  });
}
