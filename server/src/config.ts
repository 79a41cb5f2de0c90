import path from 'node:path';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10;
const DEFAULT_MEDIA_QUOTA_BYTES = 10 * 1024 ** 3;

const PROVIDER_VARIABLE_GROUPS = [
  ['KAKAO_CLIENT_ID', 'KAKAO_CLIENT_SECRET', 'KAKAO_ADMIN_KEY'],
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
] as const;

const variablesSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(5).default(20),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' }),
  TOKEN_SECRET: z
    .string({ error: 'is required; generate one with `openssl rand -base64 48`' })
    .refine(
      (secret) =>
        secret.length >= MIN_SECRET_LENGTH &&
        new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTER_COUNT,
      `must be at least ${MIN_SECRET_LENGTH} random characters; generate one with \`openssl rand -base64 48\``,
    ),
  MEDIA_DIRECTORY: z.string({ error: 'must be a directory path' }),
  MEDIA_QUOTA_BYTES: z.coerce.number().int().positive().default(DEFAULT_MEDIA_QUOTA_BYTES),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' }),
  MAIL_FROM: z.string().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  ADDRESS_RATE_LIMIT_FACTOR: z.coerce.number().int().min(1).max(1_000_000).default(1),
  USER_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
  STAMP_OFFER_ENDS_AT: z.iso.datetime({ offset: true }).default('2026-07-31T23:59:59+09:00'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  KAKAO_CLIENT_ID: z.string().optional(),
  KAKAO_CLIENT_SECRET: z.string().optional(),
  KAKAO_ADMIN_KEY: z.string().optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
});

type Variables = z.output<typeof variablesSchema>;

export type Environment = Record<string, string | undefined>;

export interface ProviderCredentials {
  kakao?: { clientId: string; clientSecret: string; adminKey: string };
  google?: { clientId: string; clientSecret: string };
  apple?: { clientId: string; teamId: string; keyId: string; privateKey: string };
}

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  port: number;
  /** Has no trailing slash. */
  publicUrl: string;
  tokenSecret: string;
  mediaDirectory: string;
  mediaQuotaBytes: number;
  smtpUrl: string;
  mailFrom: string;
  trustedProxyCount: number;
  addressRateLimitFactor: number;
  userRequestsPerMinute: number;
  stampOfferEndsAt: Date;
  logLevel: Variables['LOG_LEVEL'];
  providerCredentials: ProviderCredentials;
}

export class ConfigError extends Error {}

function parseVariables<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new ConfigError(lines.join('\n'));
}

function readProviderCredentials(variables: Variables): ProviderCredentials {
  for (const names of PROVIDER_VARIABLE_GROUPS) {
    const missingNames = names.filter((name) => variables[name] === undefined);
    if (missingNames.length > 0 && missingNames.length < names.length)
      throw new ConfigError(`${missingNames.join(', ')}: set all or none of ${names.join(', ')}`);
  }
  return {
    kakao: keepIfComplete({
      clientId: variables.KAKAO_CLIENT_ID,
      clientSecret: variables.KAKAO_CLIENT_SECRET,
      adminKey: variables.KAKAO_ADMIN_KEY,
    }),
    google: keepIfComplete({
      clientId: variables.GOOGLE_CLIENT_ID,
      clientSecret: variables.GOOGLE_CLIENT_SECRET,
    }),
    apple: keepIfComplete({
      clientId: variables.APPLE_CLIENT_ID,
      teamId: variables.APPLE_TEAM_ID,
      keyId: variables.APPLE_KEY_ID,
      privateKey: variables.APPLE_PRIVATE_KEY?.replaceAll('\\n', '\n'),
    }),
  };
}

function keepIfComplete<Key extends string>(
  values: Record<Key, string | undefined>,
): Record<Key, string> | undefined {
  return Object.values(values).includes(undefined) ? undefined : (values as Record<Key, string>);
}

/** Operator commands need this variable only. */
export function loadDatabaseUrl(environment: Environment): string {
  return parseVariables(variablesSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function loadConfig(environment: Environment): Config {
  const variables = parseVariables(variablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    tokenSecret: variables.TOKEN_SECRET,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    mediaQuotaBytes: variables.MEDIA_QUOTA_BYTES,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM ?? `Daytile <no-reply@${new URL(variables.PUBLIC_URL).hostname}>`,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    addressRateLimitFactor: variables.ADDRESS_RATE_LIMIT_FACTOR,
    userRequestsPerMinute: variables.USER_REQUESTS_PER_MINUTE,
    stampOfferEndsAt: new Date(variables.STAMP_OFFER_ENDS_AT),
    logLevel: variables.LOG_LEVEL,
    providerCredentials: readProviderCredentials(variables),
  };
}
