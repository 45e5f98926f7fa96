const ACCENTS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[\s!"#'()*,./:;?[\]_‘’“”–—-]+/g;

/** Lower case, without accents, and with every kind of space made a plain one. */
export function folded(text: string): string {
  // Composing again puts Korean syllables back together.
  return text.normalize('NFKD').toLowerCase().replace(ACCENTS, '').normalize('NFC');
}

/** `Réps.` is `reps`, and `Weight (kg)` is `weight kg`. */
export function plainWords(text: string): string {
  return folded(text).replace(PUNCTUATION, ' ').trim();
}

const MAX_KEPT_TEXTS = 2000;

/** A file repeats a few names and marks on every row, so each is worked out once. */
export function oncePerText<T extends object | string>(read: (text: string) => T) {
  const results = new Map<string, T>();
  return (text: string): T => {
    const known = results.get(text);
    if (known !== undefined) return known;
    if (results.size >= MAX_KEPT_TEXTS) results.clear();
    const result = read(text);
    results.set(text, result);
    return result;
  };
}
