/**
 * One run of the app, and the fault that awaits it. `arm('kill', 3)` lets three chances pass. A
 * kill has a chance before and after each write, a full disk at each write, and so on.
 */
export function aProcess() {
  let armed = null;

  function strikes(fault) {
    if (armed?.fault !== fault || armed.chancesLeft-- !== 0) return false;
    process.struck = true;
    return true;
  }

  function mayDie() {
    if (strikes('kill')) process.dead = true;
    process.mustBeAlive();
  }

  const process = {
    dead: false,
    struck: false,

    arm(fault, chancesLeft) {
      armed = { fault, chancesLeft };
      process.struck = false;
    },

    /** A disk that has filled stays full until this. */
    disarm() {
      armed = null;
    },

    mustBeAlive() {
      if (process.dead) throw new Error('Killed');
    },

    io(kind, step) {
      process.mustBeAlive();
      if (kind === 'read') {
        if (strikes('failed read')) throw new Error('Failed to read storage file.');
        return step();
      }
      const isFull = armed?.fault === 'full disk' && process.struck;
      if (kind === 'write' && (isFull || strikes('full disk'))) throw new Error('Disk is full');
      mayDie();
      step();
      mayDie();
    },
  };
  return process;
}
