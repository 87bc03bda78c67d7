import type { RequestResult } from '../revalidate';
import { selectListKey } from '../selectors';
import type { ActionContext } from './context';

/** Shows a toast for a failed request, unless the screen shows the error in place of its content. */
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
    // The error on the screen does not change, so without a toast Retry would seem to do nothing.
    const text = t(error === 'offline' ? 'fetchError.stillOffline' : 'fetchError.stillFailing');
    showToast({ text, topic: target });
  }
}
