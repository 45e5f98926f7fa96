import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_MB = 6;

/** Builds the release bundles, and checks their size and that no file of dev/ is in them. */
function main(): void {
  const output = mkdtempSync(join(tmpdir(), 'plimsoll-release-'));
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...platforms, '--source-maps', '--output-dir', output], {
    cwd: join(__dirname, '../apps/mobile'),
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const problems = PLATFORMS.flatMap((platform) => problemsOf(platform, output));
  rmSync(output, { recursive: true });
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
}

function problemsOf(platform: string, output: string): string[] {
  const folder = join(output, '_expo/static/js', platform);
  const bundle = readdirSync(folder).find((name) => name.endsWith('.hbc'));
  if (!bundle) return [`${platform}: no Hermes bundle was made`];

  const megabytes = statSync(join(folder, bundle)).size / 1e6;
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(join(folder, `${bundle}.map`), 'utf8'),
  );
  console.log(`${platform}: ${megabytes.toFixed(2)} MB from ${sources.length} files`);

  const problems = sources
    .filter((path) => path.startsWith('/dev/'))
    .map((path) => `holds ${path}`);
  // Were the paths spelled another way, the check above would pass without seeing anything.
  if (!sources.includes('/apps/mobile/index.ts')) problems.push('does not list the release entry');
  if (megabytes >= MAX_BUNDLE_MB) problems.push(`is over ${MAX_BUNDLE_MB} MB`);
  return problems.map((problem) => `${platform}: the bundle ${problem}`);
}

main();
