/** A row that takes the focus expands the list. The scroll is undone after that slide. */
const UNDO_DELAY_MS = 250;

/**
 * To show a focused or found element, a browser scrolls even an `overflow: hidden` box. That would
 * leave a sheet over the map's labels, with no way to drag it back, so such scrolls are undone.
 */
export function undoStrayScrolls(): () => void {
  const onScroll = ({ target }: Event): void => {
    const isClipped = target instanceof Element && getComputedStyle(target).overflowY === 'hidden';
    if (isClipped && target.scrollTop > 0) setTimeout(() => (target.scrollTop = 0), UNDO_DELAY_MS);
  };
  document.addEventListener('scroll', onScroll, true);
  return () => document.removeEventListener('scroll', onScroll, true);
}
