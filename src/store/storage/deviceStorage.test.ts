import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSampleSource } from '@/api/sample/sampleSource';

import { GURO, launched } from '../../../tests/faults/testApp';
import { openDeviceStorage } from './deviceStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('samples are stored apart from real prices and favourites', async () => {
  const sample = await launched(createSampleSource(), openDeviceStorage('sample'));
  await sample.choose(GURO);
  await sample.toggleStar(sample.rankedIds()[0]);

  const live = await launched(createSampleSource(), openDeviceStorage('live'));
  expect([live.favouriteIds(), live.book().lists.size]).toEqual([[], 0]);
  await live.choose(GURO);
  live.actions.setMapInFront(false);
  await live.run('clearCache');
  expect((await AsyncStorage.getAllKeys()).sort()).toEqual([
    'live/prefs/2',
    expect.stringMatching('^sample/detail/3/'),
    'sample/favourites/3',
    'sample/list/3/0116|GASOLINE',
    'sample/prefs/2',
  ]);
  expect((await sample.restart()).book()).toEqual(sample.book());
});
