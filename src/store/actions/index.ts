import type { FuelSource } from '@/api/fuelSource';

import { createRevalidate } from '../revalidate';
import type { AppStorage } from '../storage/appStorage';
import type { Stores } from '../stores';
import type { ActionContext, Device } from './context';
import { createFavouriteActions, type FavouriteActions } from './favouriteActions';
import { createLifecycleActions, type LifecycleActions } from './lifecycleActions';
import { createLocateActions, type LocateActions } from './locateActions';
import { reportResult } from './reportResult';
import { createSelectionActions, type SelectionActions } from './selectionActions';
import { createStationActions, type StationActions } from './stationActions';

/** All that a driver or the device can do. Hooks and components write no store themselves. */
export type AppActions = SelectionActions &
  StationActions &
  FavouriteActions &
  LifecycleActions &
  Pick<LocateActions, 'locate'> & { returnToForeground: () => void; dismissToast: () => void };

type Dependencies = { source: FuelSource; storage: AppStorage; device: Device };

export function createActions(
  stores: Stores,
  { source, storage, device }: Dependencies,
): AppActions {
  const { session } = stores;
  const dismissToast = (): void => session.setState({ toast: null });
  const context: ActionContext = {
    ...stores,
    ...device,
    storage,
    revalidate: createRevalidate(stores, source, (result) => reportResult(context, result)),
    showToast: (toast) => session.setState({ toast }),
    hideToast(...topics) {
      const topic = session.getState().toast?.topic;
      if (topic && topics.includes(topic)) dismissToast();
    },
  };
  const selection = createSelectionActions(context);
  const { locate, expirePosition } = createLocateActions(context, selection.chooseArea);

  return {
    ...selection,
    ...createStationActions(context),
    ...createFavouriteActions(context),
    ...createLifecycleActions(context),
    locate,
    dismissToast,
    returnToForeground() {
      expirePosition();
      context.revalidate('resume');
    },
  };
}
