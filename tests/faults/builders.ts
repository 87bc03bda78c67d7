// Small invented values for tests of the model, the sources and the stores.
import { minute } from './clock';

export const station = (id: string, overrides = {}) => ({
  id,
  name: `예시 ${id}주유소`,
  brand: 'SOIL',
  roadAddress: '서울 구로구 예시로 1',
  lotAddress: null,
  lat: 37.5,
  lng: 126.9,
  ...overrides,
});

/** A list reply, from prices by station id. */
export const listReply = (prices, fetchedAt = minute(0), cutoffKrw = null) => ({
  rows: Object.entries(prices).map(([id, priceKrw]) => ({ station: station(id), priceKrw })),
  cutoffKrw,
  fetchedAt,
});

/** A detail reply, from prices by fuel. */
export const detailReply = (id, prices, fetchedAt = minute(0), reportedAt = null) => ({
  station: station(id),
  prices: Object.fromEntries(
    Object.entries(prices).map(([fuel, priceKrw]) => [fuel, { priceKrw, reportedAt }]),
  ),
  phone: null,
  facilities: [],
  fetchedAt,
});

export const favourite = (id, overrides = {}) => ({
  station: station(id),
  fuel: 'GASOLINE',
  priceKrw: 1689,
  fetchedAt: minute(0),
  isUnusual: false,
  caution: null,
  createdAt: minute(-60),
  stationId: id,
  ...overrides,
});

/** The prices under the ids S00, S01 and so on. */
export const byId = (prices) =>
  Object.fromEntries(numbered(prices.length).map((id, index) => [id, prices[index]]));

export const numbered = (count: number, prefix = 'S') =>
  Array.from({ length: count }, (_, index) => `${prefix}${String(index).padStart(2, '0')}`);
