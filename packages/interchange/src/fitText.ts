import { formatNumber, storableText } from '@plimsoll/training';

import type { SetAsideRow } from './found';
import { quoted } from './problems';

/** The longest title of a session, and the longest name of an exercise. */
export const MAX_NAME = 100;

/** Makes a text fit its field. */
export type Fit = (text: string, maxLength: number, line?: number | null) => string;

/** Each text that is cut is listed in `setAside`, so that the trainee is told. */
export function textFitter(setAside: SetAsideRow[], usualLine: number | null): Fit {
  return (text, maxLength, line = usualLine) => {
    if (text.length > maxLength) {
      const reason = `Only the first ${formatNumber(maxLength)} characters of ${quoted(text)} are kept.`;
      setAside.push({ line, reason });
    }
    return storableText(text.slice(0, maxLength)).trim();
  };
}
