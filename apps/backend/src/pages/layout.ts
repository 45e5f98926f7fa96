import { readFileSync } from 'node:fs';
import path from 'node:path';

const STYLES = readFileSync(path.join(__dirname, 'page.css'), 'utf8');

/** A whole page around `content`, which is HTML. */
export function page(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · Plimsoll</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>
      <svg width="32" height="32" aria-hidden="true">
        <circle cx="16" cy="16" r="10" /><path d="M2 16h28" />
      </svg>
      Plimsoll
    </header>
    <main>
      <h1>${title}</h1>
      ${content}
    </main>
    <footer>
      <a href="/privacy">Privacy</a>
      <a href="/terms">Terms</a>
      <a href="/delete-account">Delete account</a>
    </footer>
  </body>
</html>`;
}
