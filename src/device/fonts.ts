/** The fonts are linked into the phone app, so they are there before the first marker is drawn. */
export function loadFonts(): Promise<void> {
  return Promise.resolve();
}
