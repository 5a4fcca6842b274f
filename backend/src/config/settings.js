import { resolve } from 'node:path';
import { z } from 'zod';

const commaList = (item) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item).min(1));
const wholeNumber = (min) => z.coerce.number().int().min(min);
const portNumber = wholeNumber(0).max(65535);
const webAddress = z.url({ protocol: /^https?$/ });
const sha256Fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be 32 hex pairs joined by colons');

// Express's names for the ranges that the internet doesn't route.
const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];
const network = z.union([z.enum(PRIVATE_NETWORKS), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxyCountOrNetworks = z.union([wholeNumber(0), commaList(network)], {
  error: 'must be a number of proxies, or a list of their addresses or CIDR ranges',
});

const serverSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: wholeNumber(4).default(10),
  DATABASE_TIMEOUT_MS: wholeNumber(100).default(10_000),
  HOST: z.string().default('127.0.0.1'),
  PORT: portNumber.default(4000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portNumber.optional(),
  PUBLIC_URL: webAddress.transform((url) => url.replace(/\/$/, '')),
  APP_URL: z
    .url()
    .transform((url) => url.replace(/\/?$/, '/'))
    .default('towfolk://'),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'must be a version such as 2.0.0')
    .optional(),
  CORS_ORIGINS: commaList(webAddress.transform((url) => new URL(url).origin)).default([]),
  TRUSTED_PROXIES: proxyCountOrNetworks.default(PRIVATE_NETWORKS),
  REQUESTS_PER_MINUTE: wholeNumber(1).default(600),
  // A phone carrier puts hundreds of people behind one address.
  GUEST_REQUESTS_PER_MINUTE: wholeNumber(1).default(6000),
  MAX_WAITING_REQUESTS: wholeNumber(4).default(400),
  STALLED_CLIENT_TIMEOUT_MS: wholeNumber(1).default(60_000),
  SWEEP_INTERVAL_MS: wholeNumber(100).default(60_000),
  SHUTDOWN_TIMEOUT_MS: wholeNumber(1).default(25_000),
  SESSION_SECRET: z.string().min(32, 'must be at least 32 characters'),
  GOOGLE_CLIENT_IDS: commaList(z.string()),
  GOOGLE_WEB_CLIENT_ID: z.string().trim().optional(),
  MAP_TILE_URL: webAddress.optional(),
  MAP_TILE_CREDIT: z.string().optional(),
  APPLE_TEAM_ID: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 letters and digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: commaList(sha256Fingerprint).optional(),
  STAFF_EMAILS: commaList(z.email().toLowerCase()),
  STAFF_LEAD_EMAILS: commaList(z.email().toLowerCase()).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  PHOTO_DIR: z.string().transform((path) => resolve(path)),
  PHOTO_DIR_MIN_FREE_MB: wholeNumber(0).default(200),
  GATEWAY_TIMEOUT_MS: wholeNumber(1).default(15_000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const productionSettings = serverSettings.extend({ PAYMENT_GATEWAY_MODULE: z.string() });

export class SettingsError extends Error {
  constructor(problems) {
    super(`Check these settings (see .env.example):\n  ${problems.join('\n  ')}`);
  }
}

/** Runs a boot step, and rethrows its failure as a SettingsError that names `settingName`. */
export async function attributeToSetting(settingName, step) {
  try {
    return await step();
  } catch (error) {
    // A connection error for a host with several addresses has a code but an empty message.
    throw new SettingsError([`${settingName}: ${error.message || error.code}`]);
  }
}

/** Checks every setting at once, so that one failed boot names all that is wrong. */
export function readSettings(environment, schema = serverSettings) {
  const values = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  values.GUEST_REQUESTS_PER_MINUTE ??= values.REQUESTS_PER_MINUTE;
  const { data, error } = schema.safeParse(values);
  const unknownLead = data?.STAFF_LEAD_EMAILS?.find((email) => !data.STAFF_EMAILS.includes(email));
  if (unknownLead) {
    throw new SettingsError([`STAFF_LEAD_EMAILS: ${unknownLead} is not in STAFF_EMAILS`]);
  }
  if (data) return data;
  throw new SettingsError(
    error.issues.map(({ path: [name], message }) =>
      values[name] === undefined ? `${name} is not set` : `${name}: ${message}`,
    ),
  );
}
