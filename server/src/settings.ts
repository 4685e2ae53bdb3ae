import { z } from 'zod';
import { trustedProxiesSchema } from './throttling/trusted-proxies.ts';

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
    .transform((url) => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'expected an email address'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SMTP_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  TWILIO_ACCOUNT_SID: z.string().startsWith('AC').optional(),
  TWILIO_AUTH_TOKEN: z.string().optional(),
  TWILIO_FROM: z.e164().optional(),
  PHONE_HASH_KEY: z.string().min(32, 'expected at least 32 random characters').optional(),
  TWILIO_API_URL: z.url({ protocol: /^https?$/ }).default('https://api.twilio.com'),
  TEXT_COUNTRIES: z
    .string()
    .regex(/^[A-Z]{2}(, ?[A-Z]{2})*$/, 'expected country codes such as US,CA')
    .default('US,CA,PR,GB,IE,AU,NZ')
    .transform((list) => list.split(/, ?/)),
  DAILY_EMAIL_LIMIT: z.coerce.number().int().min(0).default(20_000),
  DAILY_TEXT_LIMIT: z.coerce.number().int().min(0).default(6000),
  /** Comma-separated addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is trusted. */
  TRUST_PROXY: trustedProxiesSchema.optional(),
  REVENUECAT_API_KEY: z.string().optional(),
  REVENUECAT_WEBHOOK_AUTHORIZATION: z.string().optional(),
  REVENUECAT_API_URL: z.url({ protocol: /^https?$/ }).default('https://api.revenuecat.com'),
  REVENUECAT_ALLOW_SANDBOX: z.stringbool().default(false),
  FILES_DIRECTORY: z.string().default('data'),
  S3_URL: z
    .url()
    .regex(/^https?:\/\/[^/]+\/[^/?]+\/?(\?|$)/, 'expected https://KEY_ID:SECRET@HOST/BUCKET')
    .optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** If any of `triggers` is set, all of them and all of `dependencies` are required. */
const SETTING_GROUPS: Record<'triggers' | 'dependencies', (keyof Settings)[]>[] = [
  { triggers: ['TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_FROM'], dependencies: ['PHONE_HASH_KEY'] },
  { triggers: ['REVENUECAT_API_KEY', 'REVENUECAT_WEBHOOK_AUTHORIZATION'], dependencies: [] },
];

function listGroupProblems(variables: object): string[] {
  return SETTING_GROUPS.flatMap(({ triggers, dependencies }) => {
    const trigger = triggers.find((name) => name in variables);
    if (!trigger) return [];
    const missingNames = [...triggers, ...dependencies].filter((name) => !(name in variables));
    return missingNames.map((name) => `${name}: required because ${trigger} is set`);
  });
}

export class SettingsError extends Error {
  override name = 'SettingsError';
}

/** An empty variable counts as unset. The error names variables but not values, which may be secrets. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables);
  const schemaProblems = (result.error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return `${name}: ${name in variables ? message : 'required but not set'}`;
  });
  const problems = [...schemaProblems, ...listGroupProblems(variables)];
  if (result.success && problems.length === 0) return result.data;
  throw new SettingsError(['Invalid server settings:', ...problems].join('\n  '));
}
