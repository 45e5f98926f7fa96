/** Ends a command that cannot go on, with the cause in one line. */
export function exitWith(what: string): (error: NodeJS.ErrnoException) => never {
  return ({ message, code }) => {
    // A connection that every address of a host refuses has a code and no message.
    console.error(`${what}: ${message || code}`);
    process.exit(1);
  };
}
