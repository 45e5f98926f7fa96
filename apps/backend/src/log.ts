import { pino, type DestinationStream, type Logger } from 'pino';

/** An error's message can quote an address or a note, so only its kind and place are logged. */
function withoutMessage(error: unknown) {
  if (!(error instanceof Object)) return { type: typeof error };
  const { code, message = '', stack = '' } = error as Partial<NodeJS.ErrnoException>;
  const frames = stack.replace(message, '').match(/(?<=^ +at ).*/gm);
  return { type: error.constructor.name, code, frames };
}

/** Log an error under the key `failure`. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { failure: withoutMessage } }, destination);
}
