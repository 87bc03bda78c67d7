/** Escape is the keyboard's back button. */
export function takeBackButton(onBack: () => void): () => void {
  const onKey = (event: KeyboardEvent): void => {
    if (event.key === 'Escape' && !event.isComposing) onBack();
  };
  // Capturing, because a text field stops its key events.
  window.addEventListener('keydown', onKey, true);
  return () => window.removeEventListener('keydown', onKey, true);
}
