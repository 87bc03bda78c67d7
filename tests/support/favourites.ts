import { fireEvent, screen } from 'expo-router/testing-library';
// The same copy of the library as the swipeable row's: see jest.config.js.
import { fireGestureHandler } from 'react-native-gesture-handler/src/jestUtils';

import { happen } from './app';
import { SCREEN, storage } from './phone';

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

/** Drags a row through the gesture library's own swipe logic. */
export function swipeLeft(station, distance = 200) {
  let pan = favouriteRow(station);
  while (pan.props.gesture?.handlerName !== 'PanGestureHandler') pan = pan.parent;
  const sized = pan.find((node) => node.type === 'View' && node.props.onLayout);
  fireEvent(sized, 'layout', { nativeEvent: { layout: SCREEN } });
  const drag = [0, distance / 2, distance].map((left) => ({ translationX: -left, velocityX: 0 }));
  return happen(() => fireGestureHandler(pan.props.gesture, drag));
}

export function pullToRefresh() {
  const { refreshControl } = screen.getByTestId('favourites-list').props;
  return happen(refreshControl.props.onRefresh);
}
