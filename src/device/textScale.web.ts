const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** The browser's own text size, as it was when the page loaded. */
export function useTextScale(): number {
  return textScale;
}
