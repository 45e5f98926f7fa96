import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

const BUNDLES = ['app:///main.jsbundle', 'app:///index.android.bundle'];
const ERROR_CLASS = /^[A-Za-z]*Error$/;
const LINE_OF_A_POSITION = /:(\d+)(?=:\d)/g;

/** Places in the bundle, as bare numbers. Source maps turn them back into files and functions. */
function positions({ value: message = '', stacktrace }: Exception): StackFrame[] {
  // A stack starts with its message, where Sentry would read "at 07:30:15" as line 30, column 15.
  const falseLines = [...message.matchAll(LINE_OF_A_POSITION)].map(([, line]) => Number(line));

  return (stacktrace?.frames ?? []).flatMap(({ filename = '', lineno, colno }) => {
    const isPosition = lineno !== undefined && colno !== undefined && !falseLines.includes(lineno);
    return isPosition && BUNDLES.includes(filename)
      ? { filename, lineno, colno, in_app: true }
      : [];
  });
}

function anonymousException(exception: Exception): Exception {
  const { type = '', mechanism } = exception;
  return {
    type: ERROR_CLASS.test(type) ? type : 'Error',
    value: 'Message withheld',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: positions(exception) },
  };
}

/**
 * A new event that holds only the fields named here. Any text in the original, its message above
 * all, may quote a check-in, the coach or a route.
 */
export function anonymousEvent(event: ErrorEvent): ErrorEvent | null {
  const { event_id, timestamp, level, release, environment, debug_meta, exception } = event;
  if (!exception?.values) return null;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    release,
    environment,
    debug_meta,
    platform: 'javascript',
    tags: { system: `${Platform.OS} ${Platform.Version}` },
    exception: { values: exception.values.map(anonymousException) },
  };
}
