import { z } from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  FILES_DIRECTORY: z.string().default('data'),
  S3_URL: z
    .url()
    .regex(/^https?:\/\/[^/]+\/[^/?]+\/?(\?|$)/, 'expected https://KEY_ID:SECRET@HOST/BUCKET')
    .optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {
  override name = 'SettingsError';
}

/** An empty variable counts as unset. The error names variables but not values, which may be secrets. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${name in variables ? message : 'required but not set'}`;
  });
  throw new SettingsError(`Invalid server settings:\n${problems.join('\n')}`);
}
