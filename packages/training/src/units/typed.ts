/** Reads a typed number with either decimal separator. Null where the text is not one. */
export function parseDecimal(text: string): number | null {
  const dotted = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(dotted) ? Number(dotted) : null;
}

/**
 * Reads `25` (minutes), `24:58` or `1:02:05` as seconds. Number pads have no colon, so a point, a
 * comma or a space does as well. Null where the text is not a time.
 */
export function parseClock(text: string): number | null {
  const trimmed = text.trim();
  if (!/^\d+([:., ][0-5]\d){0,2}$/.test(trimmed)) return null;
  const parts = trimmed.split(/[:., ]/).map(Number);
  const total = parts.reduce((carried, part) => carried * 60 + part);
  return parts.length === 1 ? total * 60 : total;
}
