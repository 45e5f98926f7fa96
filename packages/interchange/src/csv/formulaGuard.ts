/**
 * Text that a spreadsheet would run is written after an apostrophe. Text that only looks guarded
 * gets one too, so that reading takes off exactly what writing put on.
 */
export const NEEDS_FORMULA_GUARD = /^'*(\s*[=+\-@]|[\t\r])/;

export function withoutFormulaGuard(text: string): string {
  return text[0] === "'" && NEEDS_FORMULA_GUARD.test(text) ? text.slice(1) : text;
}
