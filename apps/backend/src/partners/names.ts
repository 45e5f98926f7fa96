/** An e-mail address never stands in for a name that has not been picked. */
export function shownName(name: string | null): string {
  return name ?? 'A Plimsoll trainee';
}
