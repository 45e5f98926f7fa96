/** `chosen` with `item` added or taken away, in the order of `all`. */
export function toggled<T>(item: T, chosen: readonly T[], all: readonly T[]): T[] {
  return all.filter((other) => (other === item ? !chosen.includes(item) : chosen.includes(other)));
}
