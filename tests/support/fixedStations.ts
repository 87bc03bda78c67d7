// Invented stations, few and fixed, so that tests can spell out what the driver should see.

export const GURO = '0116';
export const GANGNAM = '0113';
export const HAEUNDAE = '1009';

export const IN_GURO = { lat: 37.4954, lng: 126.8581 };
export const IN_HAEUNDAE = { lat: 35.1731, lng: 129.1635 };

const DISTRICTS = {
  [GURO]: { address: '서울 구로구', centre: IN_GURO },
  [GANGNAM]: { address: '서울 강남구', centre: { lat: 37.4979, lng: 127.0576 } },
  [HAEUNDAE]: { address: '부산 해운대구', centre: IN_HAEUNDAE },
};

/** Name, brand, gasoline, diesel, and thousandths of a degree north and east of the centre. */
const ROWS = [
  ['마루', 'NH', 1715, 1545, -9, 14],
  ['다온', 'SOIL', 1689, 1599, 4, 6],
  ['한결', 'GS', 1799, 1505, 1, -19],
  ['가람', 'SK', 1659, 1589, 0, 0],
  ['초롱', 'INDEPENDENT', 1765, 1525, 13, -3],
  ['라온', 'HYUNDAI', 1699, 1555, -6, -12],
  ['해솔', 'SK', 1819, 1515, -13, 2],
  ['나래', 'GS', 1675, 1579, 9, -14],
  ['자람', 'SOIL', 1755, 1535, 11, 18],
  ['바다', 'ECONOMY', 1725, 1565, -12, -20],
  ['아람', 'HYUNDAI', 1745, 1609, -2, 22],
  ['새봄', 'EXPRESSWAY_ECONOMY', 1735, 1619, -7, -2],
];

/** Twelve in no order, dearer by `surcharge` than in the table. Only 다온 sells premium. */
function stationsIn(districtCode, surcharge) {
  const { address, centre } = DISTRICTS[districtCode];
  return ROWS.map(([name, brand, gasoline, diesel, north, east], index) => ({
    id: `A${districtCode}${String(index).padStart(3, '0')}`,
    name: `${name}주유소`,
    brand,
    roadAddress: `${address} 예시로 ${index + 1}`,
    lotAddress: `${address} 예시동 ${index + 101}`,
    lat: Number((centre.lat + north / 1000).toFixed(4)),
    lng: Number((centre.lng + east / 1000).toFixed(4)),
    districtCode,
    prices: {
      GASOLINE: gasoline + surcharge,
      DIESEL: diesel + surcharge,
      ...(name === '다온' && { PREMIUM: 1949 + surcharge }),
    },
  }));
}

export const fixedStations = () => [
  ...stationsIn(GURO, 0),
  ...stationsIn(GANGNAM, 200),
  ...stationsIn(HAEUNDAE, -30),
];

export const stationNamed = (name, districtCode = GURO) =>
  fixedStations().find(
    (station) => station.name === `${name}주유소` && station.districtCode === districtCode,
  );

/** The ten for gasoline, in any of the districts. */
export const gasolineTen = (districtCode = GURO) =>
  '가람 나래 다온 라온 마루 바다 새봄 아람 자람 초롱'
    .split(' ')
    .map((name) => stationNamed(name, districtCode));
