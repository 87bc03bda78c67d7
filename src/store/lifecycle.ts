import { findArea } from '@/model/areas/areas';
import { isFresh } from '@/model/freshness';
import { areaCodeOf } from '@/model/prefs';

import type { Stores } from './stores';

export async function start({ session, prefs, savedLists, favourites }: Stores): Promise<void> {
  const reading = Promise.all([prefs.getState().load(), savedLists.getState().load()]);
  // The map does not wait for favourites.
  void favourites.getState().load();
  await reading;
  const code = areaCodeOf(prefs.getState().prefs);
  const isAreaGone = code !== null && findArea(code) === null;
  session.setState({ isReady: true, isPickerOpen: isAreaGone });
}

/** A list is stale when it is old, or when its last refresh failed. */
function renewIfStale({ session, topTen }: Stores): void {
  const { isReady, isMapInFront, isOnline } = session.getState();
  if (!isReady || !isMapInFront || !isOnline) return;
  const { failure, refresh, ensureFresh } = topTen.getState();
  if (failure) void refresh();
  else ensureFresh();
}

export function returnToForeground(stores: Stores): void {
  // Distances from where the driver stood long ago would mislead.
  const { userPosition } = stores.session.getState();
  if (userPosition && !isFresh(userPosition.readAt, Date.now()))
    stores.session.setState({ userPosition: null });
  renewIfStale(stores);
}

export function changeNetwork(stores: Stores, isOnline: boolean): void {
  if (isOnline === stores.session.getState().isOnline) return;
  stores.session.setState({ isOnline });
  renewIfStale(stores);
  // Left in place while the map is away, it would say "Offline" over a fresh list on return.
  const wasOffline = stores.topTen.getState().failure?.trouble === 'offline';
  if (wasOffline) stores.topTen.setState({ failure: null });

  const openId = stores.session.getState().activeStation?.station.id ?? '';
  const { lookups, lookUp } = stores.details.getState();
  if (isOnline && lookups.get(openId)?.status === 'failed') void lookUp(openId);
}
