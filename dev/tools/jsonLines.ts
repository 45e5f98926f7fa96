import { createInterface } from 'node:readline';

import { z } from 'zod';

function causeOf(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

/**
 * Reads JSON lines from standard input and prints one JSON line for each. A line that cannot be
 * answered gets `{error}` and makes the exit code 1. The lines after it are still answered.
 */
export async function answerLines(answer: (input: unknown) => unknown): Promise<void> {
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const text = line.trim();
    if (text === '') continue;
    try {
      console.log(JSON.stringify(await answer(JSON.parse(text))));
    } catch (error) {
      console.log(JSON.stringify({ error: causeOf(error) }));
      process.exitCode = 1;
    }
  }
}
