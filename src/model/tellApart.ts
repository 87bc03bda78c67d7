type Form = (name: string) => string;

/**
 * Shows each name in the first of `forms`, and moves on to the next only for names that would look
 * the same. Different names always end up different, as they are if no form tells them apart.
 */
export function tellApart(names: readonly string[], forms: readonly [Form, ...Form[]]): string[] {
  const entries = names.map((name) => ({ name, step: 0, shown: forms[0](name) }));
  for (;;) {
    const twins = entries.filter(({ name, shown }) =>
      entries.some((other) => other.shown === shown && other.name !== name),
    );
    if (twins.length === 0) return entries.map(({ shown }) => shown);
    for (const twin of twins) twin.shown = forms[++twin.step]?.(twin.name) ?? twin.name;
  }
}
