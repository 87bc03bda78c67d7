import { screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { chooseArea, fake, actAndSettle, launchIn, setOnline, tap } from '../support/app';
import { GANGNAM } from '../support/fixedStations';
import { phone } from '../support/phone';
import { announcements, focused, rows } from '../support/queries';

describe('announcements', () => {
  beforeEach(() => launchIn());

  test('each list is announced once', async () => {
    await tap('fuel-DIESEL');
    for (const step of ['zoom-in', 'rank-row-1', 'station-close']) await tap(step);
    expect(announcements()).toEqual([
      'Seoul · Guro-gu, Gasoline: 10 cheapest, from 1,659 won.',
      'Seoul · Guro-gu, Diesel: 10 cheapest, from 1,505 won.',
    ]);
  });

  test('toasts are announced, with their button', async () => {
    for (const step of ['rank-row-1', 'station-copy', 'station-star', 'station-star'])
      await tap(step);
    expect(announcements().slice(1)).toEqual([
      'Address copied',
      'Added to favourites',
      'Removed 가람주유소. Undo',
    ]);
  });

  test('a failed refresh is announced once', async () => {
    fake.failure = 'timeout';
    await tap('refresh');
    expect(announcements().slice(1)).toEqual(['Opinet took too long to answer. Try again.']);
  });

  test('an empty list is announced', async () => {
    fake.stations = [];
    await tap('fuel-DIESEL');
    expect(announcements().slice(1)).toEqual(['No stations report this fuel here.']);
  });

  test('being offline is announced, with saved prices and without', async () => {
    await setOnline(false);
    await chooseArea(GANGNAM);
    expect(announcements().slice(1)).toEqual([
      'Offline — prices from 14:05',
      'No connection and no saved prices for this area',
    ]);
  });
});

describe('focus', () => {
  test('enters the station sheet at its name, and returns to its row', async () => {
    await launchIn();
    await tap('rank-row-3');
    expect(focused()).toHaveTextContent('다온주유소');
    expect(focused()).toHaveProp('role', 'heading');
    // What the sheet covers is out of reach.
    expect([...rows(), ...screen.queryAllByTestId(/^tab-/)]).toEqual([]);

    await tap('station-close');
    expect(focused()).toHaveProp('testID', 'rank-row-3');
  });

  test("enters the picker at each step's heading, and returns to the chip", async () => {
    await launchIn();
    await tap('area-chip');
    expect(focused()).toHaveTextContent('Choose region');
    expect(screen.queryByTestId('locate')).toBeNull();
    await tap('region-10');
    expect(focused()).toHaveTextContent('Busan');

    await tap('picker-close');
    expect(focused()).toHaveProp('testID', 'area-chip');
  });

  // A sheet that mounts without sliding never calls onChange.
  test.each([
    ['station sheet', 'rank-row-3', '다온주유소'],
    ['picker', 'area-chip', 'Choose region'],
  ])('enters the %s under reduced motion too', async (_, opener, heading) => {
    phone.reduceMotion = true;
    await launchIn();
    await tap(opener);
    expect(focused()).toHaveTextContent(heading);
  });

  if (Platform.OS === 'android') {
    test("moves to the heading when the back button leaves a region's districts", async () => {
      await launchIn();
      await tap('area-chip');
      await tap('region-10');
      jest.clearAllMocks();
      await actAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(focused()).toHaveTextContent('Choose region');
    });
  }
});
