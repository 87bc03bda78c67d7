import { screen } from 'expo-router/testing-library';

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

/** Reports a finished swipe. The gesture needs layout, so the browser and bundle tests make it. */
export function swipeLeft(station) {
  let row = favouriteRow(station);
  while (!row.props.onSwipeableWillOpen) row = row.parent;
  return actAndSettle(() => row.props.onSwipeableWillOpen('left'));
}

export function pullToRefresh() {
  const { refreshControl } = screen.getByTestId('favourites-list').props;
  return actAndSettle(refreshControl.props.onRefresh);
}
