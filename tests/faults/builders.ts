// Small invented values for tests of the model, the sources and the stores.

export const NOON = Date.parse('2027-01-06T03:00:00.000Z');

/** The instant that many minutes after noon in Korea. */
export const minute = (minutes: number) => new Date(NOON + minutes * 60_000).toISOString();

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

/** The prices under the ids S00, S01 and so on. */
export const byId = (prices) =>
  Object.fromEntries(numbered(prices.length).map((id, index) => [id, prices[index]]));

export const numbered = (count: number, prefix = 'S') =>
  Array.from({ length: count }, (_, index) => `${prefix}${String(index).padStart(2, '0')}`);

/** Lets every settled promise run on, whether or not timers are faked. */
export const settle = () => new Promise(require('node:timers').setImmediate);

/** Fakes the date alone, so that sockets and timers run as usual. */
export function holdClock(at = NOON) {
  const doNotFake = ['Timeout', 'Interval', 'Immediate']
    .flatMap((timer) => [`set${timer}`, `clear${timer}`])
    .concat('nextTick', 'queueMicrotask', 'hrtime', 'performance');
  jest.useFakeTimers({ now: at, doNotFake });
}

export const passMinutes = (minutes: number) => jest.setSystemTime(Date.now() + minutes * 60_000);
