/** Returns `prev` if the plain data is the same, so that nothing is rendered or saved again. */
export function keepIfEqual<Data>(prev: Data | undefined, next: Data): Data {
  return prev !== undefined && JSON.stringify(prev) === JSON.stringify(next) ? prev : next;
}
