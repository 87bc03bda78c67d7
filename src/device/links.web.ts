/** A new tab keeps the preview open. A browser does not tell whether an app took the link. */
export function openLink(url: string): Promise<boolean> {
  window.open(url, '_blank', 'noopener');
  return Promise.resolve(true);
}
