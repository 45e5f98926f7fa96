import path from 'node:path';

export const ASSETS = path.join(__dirname, '../../../../apps/mobile/assets/demos');

export const animationFile = (id: string) => path.join(ASSETS, `${id}.webp`);
export const stillFile = (id: string) => path.join(ASSETS, `${id}.still.webp`);
export const INDEX_FILE = path.join(ASSETS, 'index.ts');

const camelCase = (id: string) => id.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());

/** The app's list of demos. Its bundler only packs files that are imported by name. */
export function indexSource(ids: readonly string[]) {
  const imports = ids.flatMap((id) => [
    `import ${camelCase(id)} from './${path.basename(animationFile(id))}';`,
    `import ${camelCase(id)}Still from './${path.basename(stillFile(id))}';`,
  ]);
  const entries = ids.map(
    (id) => `'${id}': { animation: ${camelCase(id)}, still: ${camelCase(id)}Still },`,
  );
  return [
    '// Written by `npm run draw -w tools/demos`. Do not edit.',
    ...imports,
    '',
    '/** By exercise id. */',
    'export const DEMOS: Record<string, { animation: number; still: number }> = {',
    ...entries,
    '};',
  ].join('\n');
}
