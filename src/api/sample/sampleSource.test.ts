import { DISTRICTS, REGIONS } from '@/model/areas/areas';
import { districtAt } from '@/model/areas/locate';

import { rankReply } from '../../../tests/faults/ranked';
import { createSampleSource } from './sampleSource';

const ten = async (source, code, fuel = 'GASOLINE') => rankReply(await source.topTen(code, fuel));

test('every district has ten stations inside it, each named as a sample', async () => {
  const source = createSampleSource();
  for (const { code } of DISTRICTS) {
    const found = (await ten(source, code)).map(
      ({ station }) => `${station.name.slice(0, 2)} ${districtAt(station)?.code}`,
    );
    expect(found).toEqual(Array(10).fill(`예시 ${code}`));
  }
});

test.each(['GASOLINE', 'DIESEL', 'PREMIUM'])('every region sells %s', async (fuel) => {
  const source = createSampleSource();
  for (const { code } of REGIONS) expect(await ten(source, code, fuel)).not.toEqual([]);
});

test('a later run has the same stations, so sample favourites are found again', async () => {
  const [{ station, priceKrw }] = await ten(createSampleSource(), '01');
  const detail = { station, prices: { GASOLINE: { priceKrw } } };
  expect(await createSampleSource().detail(station.id)).toMatchObject(detail);
  expect(await createSampleSource().detail('A1')).toBeNull();
});
