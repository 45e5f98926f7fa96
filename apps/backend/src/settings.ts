import { z } from 'zod';

const required = z.string('It is not set');

export const settingsSchema = z.object({
  DATABASE_URL: required,
  SMTP_URL: required.pipe(z.url({ protocol: /^smtps?$/, error: 'Use smtp:// or smtps://' })),
  MAIL_FROM: required,
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  GOOGLE_CLIENT_IDS: z.string().optional(),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** An empty value counts as not set. Bad settings end the process, each with its name. */
export function readOrExit<T>(schema: z.ZodType<T>, values: NodeJS.Dict<string>): T {
  const given = Object.entries(values).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;

  for (const { path, message } of result.error.issues) console.error(`${path.join()}: ${message}`);
  process.exit(1);
}
