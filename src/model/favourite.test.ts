import { minute, NOON, sighting, station } from '../../tests/faults/builders';
import { favouriteFrom, sightingOf, withNewerPrice } from './favourite';

const tapped = sighting('A', 1689, minute(-10), 'DIESEL');
const saved = favouriteFrom(tapped, NOON - 60_000);

test('a favourite holds the price with the time it was fetched, not the time of the tap', () => {
  expect(saved).toEqual({
    stationId: 'A',
    station: station('A'),
    fuel: 'DIESEL',
    lastPriceKrw: 1689,
    lastCheckedAt: '2027-01-06T02:50:00.000Z',
    createdAt: '2027-01-06T02:59:00.000Z',
    notFound: false,
  });
  expect(sightingOf(saved)).toEqual(tapped);
});

test('a newer sighting brings its price and brand, and ends "Not found"', () => {
  const seen = {
    ...sighting('A', 1699, minute(0), 'DIESEL'),
    station: station('A', { brand: 'GS' }),
  };
  expect(withNewerPrice({ ...saved, notFound: true }, [sighting('A'), seen], NOON)).toEqual({
    ...saved,
    station: seen.station,
    lastPriceKrw: 1699,
    lastCheckedAt: minute(0),
  });
});

test('a fuel that is no longer reported has no price', () => {
  const seen = sighting('A', null, minute(0), 'DIESEL');
  expect(withNewerPrice(saved, [seen], NOON).lastPriceKrw).toBeNull();
});

test.each([
  ['another station', sighting('B', 1699, minute(0), 'DIESEL')],
  ['another fuel', sighting('A', 1699, minute(0), 'GASOLINE')],
  ['an older reply', sighting('A', 1699, minute(-11), 'DIESEL')],
  ['a typing slip', sighting('A', 169, minute(0), 'DIESEL')],
])('%s changes nothing', (_, seen) => {
  expect(withNewerPrice(saved, [seen], NOON)).toBe(saved);
});
