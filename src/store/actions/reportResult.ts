import type { RequestResult } from '../revalidate';
import { selectListKey } from '../selectors';
import type { ActionContext } from './context';

/** Tells the driver how a request ended, unless the screen already holds a lasting message. */
export function reportResult(context: ActionContext, result: RequestResult): void {
  const { book, prefs, session, showToast, hideToast, t } = context;
  const { target, error, isManual } = result;
  if (!error) {
    hideToast(target);
    if (target === 'favourites') context.announce(t('favourites.refreshed'));
    return;
  }
  if (target !== 'favourites' && !session.getState().isMapInFront) return;
  const hasSavedList = book.getState().lists.has(selectListKey(prefs.getState()));
  if (target === 'favourites' || (target === 'list' && hasSavedList)) {
    showToast({ text: t(`fetchError.${error}`), topic: target });
  } else if (isManual) {
    // The lasting message stays the same, so Retry would look dead.
    const text = t(error === 'offline' ? 'fetchError.stillOffline' : 'fetchError.stillFailing');
    showToast({ text, topic: target });
  }
}
