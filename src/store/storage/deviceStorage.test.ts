import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSampleSource } from '@/api/sample/sampleSource';

import { sighting } from '../../../tests/faults/builders';
import { GURO, launched } from '../../../tests/faults/phone';
import { openDeviceStorage } from './deviceStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('samples are stored apart from real prices and favourites', async () => {
  const sampling = await launched(createSampleSource(), openDeviceStorage('sample'));
  await sampling.choose(GURO);
  await sampling.stars().toggle(sighting('SAMPLE'));

  const live = await launched(createSampleSource(), openDeviceStorage('live'));
  expect([live.starredIds(), live.stores.savedLists.getState().lists.size]).toEqual([[], 0]);
  await live.stars().toggle(sighting('A'));
  expect((await AsyncStorage.getAllKeys()).sort()).toEqual([
    'live/favourites/1',
    'sample/favourites/1',
    'sample/prefs/1',
    'sample/prices/1',
  ]);
});
