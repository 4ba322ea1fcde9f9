import { z } from 'zod';
import { applePrivateKeySchema, checkAppleConfig } from './apple-config.ts';

const listSchema = z
  .string()
  .default('')
  .transform((list) =>
    list
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

function createCountSchema(defaultCount: number): z.ZodDefault<z.ZodCoercedNumber> {
  return z.coerce.number().int().min(1).default(defaultCount);
}

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: createCountSchema(10),
  DATABASE_TIMEOUT_MS: createCountSchema(30_000),
  DATABASE_LOCK_TIMEOUT_MS: createCountSchema(8_000),
  JWT_SECRET: z.string().min(32),
  ACCESS_TOKEN_TTL_SECONDS: createCountSchema(900),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3001),
  PUBLIC_URL: httpUrlSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: listSchema,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  MEDIA_DIRECTORY: z.string(),
  STORAGE_QUOTA_MB: createCountSchema(5_000),
  IMPORT_TIMEOUT_MS: createCountSchema(30_000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SMTP_TIMEOUT_MS: createCountSchema(10_000),
  MAIL_FROM: z.string(),
  OPERATOR_NAME: z.string().trim().optional(),
  CONTACT_EMAIL: z.string().trim().pipe(z.email('must be an address without a name')).optional(),
  AUTH_ATTEMPTS_PER_IP: createCountSchema(100),
  APPLE_ISSUER_URL: httpUrlSchema.default('https://appleid.apple.com'),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_SERVICES_ID: z.string().optional(),
  APPLE_REDIRECT_URI: z.url().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: applePrivateKeySchema.optional(),
  APPLE_TOKEN_ENCRYPTION_SECRET: z.string().min(32).optional(),
  GOOGLE_ISSUER_URL: httpUrlSchema.default('https://accounts.google.com'),
  GOOGLE_KEYS_URL: httpUrlSchema.default('https://www.googleapis.com/oauth2/v3/certs'),
  GOOGLE_CLIENT_IDS: listSchema,
  ANTHROPIC_API_KEY: z.string().optional(),
  ANTHROPIC_BASE_URL: httpUrlSchema.default('https://api.anthropic.com'),
  GUIDE_MODEL_ID: z.string().default('claude-sonnet-5-6'),
  GUIDE_DAILY_QUOTA: createCountSchema(200),
  GUIDE_TIMEOUT_MS: createCountSchema(100_000),
});

export type AppConfig = z.infer<typeof configSchema>;
export type StorageConfig = Pick<AppConfig, 'DATABASE_URL' | 'MEDIA_DIRECTORY'>;

/** Injection token of the `AppConfig`. */
export const APP_CONFIG = Symbol('APP_CONFIG');

export class ConfigError extends Error {}

/** Validates environment variables. An empty value counts as unset. */
function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(setVariables), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new ConfigError(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): AppConfig {
  return parseEnvironment(configSchema.superRefine(checkAppleConfig), environment);
}

/** Reads only the settings that a backup or a restore needs. */
export function parseStorageConfig(environment: NodeJS.ProcessEnv): StorageConfig {
  return parseEnvironment(
    configSchema.pick({ DATABASE_URL: true, MEDIA_DIRECTORY: true }),
    environment,
  );
}
