/**
 * If the element under the pointer is removed in mid-drag, as when a list arrives, a browser tells
 * only the document. The sheet would miss the release and go on following the pointer, so the event
 * is passed on to the nearest ancestor that remains.
 */
export function cancelLostDrags(): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let ancestors: EventTarget[] = [];

  function passOn(event: PointerEvent): void {
    if (event.target !== document) return;
    const remaining = ancestors.find((each) => each instanceof Element && each.isConnected);
    remaining?.dispatchEvent(new PointerEvent(event.type, event));
  }
  document.addEventListener(
    'gotpointercapture',
    (event) => (ancestors = event.composedPath()),
    options,
  );
  document.addEventListener('lostpointercapture', passOn, options);
  return () => listening.abort();
}
