const handlers: (() => void)[] = [];

// Escape is the keyboard's back button. The listener captures, because a text field stops its key
// events from bubbling.
window.addEventListener(
  'keydown',
  ({ key, isComposing }) => key === 'Escape' && !isComposing && handlers.at(-1)?.(),
  true,
);

/** As on Android, only the handler added last is called. */
export function addBackHandler(onBack: () => void): () => void {
  handlers.push(onBack);
  return () => void handlers.splice(handlers.lastIndexOf(onBack), 1);
}
