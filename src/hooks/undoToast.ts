import type { TFunction } from 'i18next';

import type { Removal } from '@/store/favouritesStore';

import { dropToast, isOnOffer, showToast, type ToastAction } from './toasts';

let pending: { removals: readonly Removal[]; action: ToastAction } | null = null;

const undoable = (): readonly Removal[] =>
  pending && isOnOffer(pending.action) ? pending.removals : [];

/** Removals in a row share one Undo, so that a slip of the finger loses none of them. */
export function offerUndo(t: TFunction, removal: Removal, restore: (one: Removal) => void): void {
  // Latest first, which is the order that puts each back in its place.
  const removals = [removal, ...undoable()];
  const action = {
    label: t('action.undo'),
    onPress: () => removals.forEach((one) => restore(one)),
  };
  const n = removals.length;
  pending = { removals, action };
  showToast(n === 1 ? t('favourites.removed') : t('favourites.removedSeveral', { n }), action);
}

/** For a station that was starred again: "Removed" would now stand beside a filled star. */
export function withdrawUndo(stationId: string): void {
  const removals = undoable();
  if (removals.length === 1 && removals[0]?.favourite.stationId === stationId) dropToast();
}
