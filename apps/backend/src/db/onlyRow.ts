/** For a statement that always returns a row. */
export function onlyRow<T>({ rows: [row] }: { rows: T[] }): T {
  if (!row) throw new Error('The statement returned no row');
  return row;
}
