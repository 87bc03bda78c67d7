/** Only a browser scrolls views that were not made to scroll. */
export function undoStrayScrolls(): () => void {
  return () => undefined;
}
