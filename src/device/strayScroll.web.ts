/** Long enough for a focused row to open its sheet, which makes the scroll needless. */
const GRACE_MS = 250;

/**
 * To show a focused or found element, a browser scrolls even a clipped box. That would leave a
 * sheet over the map's labels, with no way to drag it back.
 */
export function undoStrayScrolls(): () => void {
  const onScroll = ({ target }: Event): void => {
    const isClipped = target instanceof Element && getComputedStyle(target).overflowY === 'hidden';
    if (isClipped && target.scrollTop > 0) setTimeout(() => (target.scrollTop = 0), GRACE_MS);
  };
  document.addEventListener('scroll', onScroll, true);
  return () => document.removeEventListener('scroll', onScroll, true);
}
