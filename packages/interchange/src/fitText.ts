import { storableText } from '@plimsoll/training';

/** The longest title of a session, and the longest name of an exercise. */
export const MAX_NAME = 100;

export function fitText(text: string, maxLength: number): string {
  return storableText(text.slice(0, maxLength)).trim();
}
