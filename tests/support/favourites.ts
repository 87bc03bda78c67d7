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

/** A responder event for one finger that has moved along x, at the given time. */
function moveEvent(fromX, toX, at) {
  const from = { previousPageX: fromX, previousPageY: 0 };
  const touch = {
    touchActive: true,
    ...from,
    currentPageX: toX,
    currentPageY: 0,
    currentTimeStamp: at,
  };
  const history = { numberActiveTouches: 1, indexOfSingleActiveTouch: 0, mostRecentTimeStamp: at };
  return { nativeEvent: { touches: [touch] }, touchHistory: { ...history, touchBank: [touch] } };
}

/** Drags a row to the left by so many dp, as the responder system would report it. */
export function swipeLeft(station, distance = 200) {
  let row = favouriteRow(station);
  while (!row.props.onMoveShouldSetResponderCapture) row = row.parent;
  const handlers = row.props;
  const [start, end] = [moveEvent(0, -20, 1), moveEvent(-20, -distance, 2)];
  return actAndSettle(() => {
    if (!handlers.onMoveShouldSetResponderCapture(start)) return;
    handlers.onResponderGrant(start);
    handlers.onResponderMove(end);
    handlers.onResponderRelease(end);
  });
}

export function pullToRefresh() {
  const { refreshControl } = screen.getByTestId('favourites-list').props;
  return actAndSettle(refreshControl.props.onRefresh);
}
