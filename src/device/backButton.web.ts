const takers: (() => void)[] = [];

// Escape is the keyboard's back button. Capturing, because a text field stops its key events.
window.addEventListener(
  'keydown',
  ({ key, isComposing }) => key === 'Escape' && !isComposing && takers.at(-1)?.(),
  true,
);

/** As on Android, only the latest taker hears it. */
export function addBackHandler(onBack: () => void): () => void {
  takers.push(onBack);
  return () => void takers.splice(takers.lastIndexOf(onBack), 1);
}
