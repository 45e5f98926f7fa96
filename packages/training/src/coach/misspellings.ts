/** The phone carries no dictionary, so it knows only the usual slips in the words that matter most. */
const MISSPELLINGS = {
  chest: 'cheast chets chst chesst',
  pain: 'pian pane payn',
  heart: 'hart haert heartt',
  attack: 'atack attak attck atak',
  breathe: 'breth brethe breeth breate',
  breathing: 'brething breething breating',
  passed: 'passd pased',
  fainted: 'feinted fanted faintd',
  collapsed: 'colapsed collapsd',
  dizzy: 'dizy dissy',
  seizure: 'siezure seizer seisure',
  throat: 'throte thraot troat',
  tongue: 'tounge tonge toung',
  swollen: 'swolen swollan',
  suicide: 'sucide suiside suicde',
  suicidal: 'sucidal suisidal',
};

const MEANT = new Map(
  Object.entries(MISSPELLINGS).flatMap(([word, slips]) =>
    slips.split(' ').map((slip) => [slip, word] as const),
  ),
);

export function respelled(words: string): string {
  return words.replace(/\w+/g, (word) => MEANT.get(word) ?? word);
}
