/** Makes a value when it is first wanted, so that importing the coach costs nothing. */
export function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}
