/** A phone's gestures belong to the sheet's own view, so they outlive its contents. */
export function cancelLostDrags(): () => void {
  return () => undefined;
}
