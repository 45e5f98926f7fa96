/** Lower case, without apostrophes or accents. A full stop stands for the end of any sentence. */
export function plainWords(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`´]/g, '')
    .replace(/\bcan ?not\b|\b(?:un|not (?:be )?)able to\b|\bcould ?no?t\b/g, 'cant')
    .replace(/[!?\n;]+|\.+(?!\d)/g, ' . ')
    .replace(/[^a-z0-9.]+/g, ' ')
    .trim();
}

/** Any of these whole words or phrases. A `*` stands for any ending: `faint*`. */
export function anyOf(...lists: string[]): string {
  const phrases = lists.flatMap((list) => list.split(', '));
  return `\\b(?:${phrases.join('|').replaceAll('*', '\\w*')})\\b`;
}

/** Any of these patterns. */
export function either(...parts: string[]): string {
  return `(?:${parts.join('|')})`;
}

/** One and then the other, in the same sentence, with at most `gap` words between. */
export function followedBy(first: string, second: string, gap = 3): string {
  return `(?:${first})(?: \\w+){0,${gap}} (?:${second})`;
}

/** Both, close together and in either order. */
export function near(one: string, other: string, gap = 5): string {
  return either(followedBy(one, other, gap), followedBy(other, one, gap));
}

/** All of them, anywhere in the message. */
export function together(...parts: string[]): string {
  return `^${parts.map((part) => `(?=.*(?:${part}))`).join('')}`;
}

/** Any two of them, anywhere in the message. */
export function twoOf(...parts: string[]): string {
  return either(
    ...parts.slice(1).map((part, index) => together(part, either(...parts.slice(0, index + 1)))),
  );
}

/** The one, in a message that nowhere has the other. */
export function without(sign: string, excuse: string): string {
  return `^(?!.*(?:${excuse}))(?=.*(?:${sign}))`;
}
