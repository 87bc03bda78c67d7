/** In Chromium, NetInfo listens for a change of connection type and can miss these two events. */
export function watchNetwork(onChange: (isOnline: boolean) => void): () => void {
  const listening = new AbortController();
  const report = (): void => onChange(navigator.onLine);
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, report, { signal: listening.signal });
  }
  report();
  return () => listening.abort();
}
