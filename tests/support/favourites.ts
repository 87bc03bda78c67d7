import { screen } from 'expo-router/testing-library';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { actAndSettle } from './app';
import { storage } from './phone';

/** As an earlier run would have left them, in the first format, which every version must open. */
export function storeFavourites(stations) {
  const at = new Date().toISOString();
  const entries = stations.map(({ prices, districtCode, ...station }) =>
    JSON.stringify({
      stationId: station.id,
      station,
      fuel: 'GASOLINE',
      lastPriceKrw: prices.GASOLINE,
      lastCheckedAt: at,
      createdAt: at,
      notFound: false,
    }),
  );
  return storage.setItem('live/favourites/1', `[\n${entries.join(',\n')}\n]`);
}

export const favouriteRow = ({ id }) => screen.getByTestId(`favourite-${id}`);

/** Drags a row to the left by so many dp. */
export function swipeLeft(station, distance = 200) {
  let pan = favouriteRow(station);
  while (pan.props.gesture?.handlerName !== 'PanGestureHandler') pan = pan.parent;
  const drag = [0, distance / 2, distance].map((left) => ({ translationX: -left, velocityX: 0 }));
  return actAndSettle(() => fireGestureHandler(pan.props.gesture, drag));
}

export function pullToRefresh() {
  const { refreshControl } = screen.getByTestId('favourites-list').props;
  return actAndSettle(refreshControl.props.onRefresh);
}
