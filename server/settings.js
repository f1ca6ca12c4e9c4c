import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as v from 'valibot';

/** @param {string} path */
const besideServer = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/**
 * @param {RegExp} scheme
 * @param {string} message
 */
const address = (scheme, message) =>
  v.pipe(
    v.string(),
    v.check((text) => scheme.test(text) && URL.canParse(text), message),
  );

const webAddress = address(/^https?:\/\//, 'must be an http:// or https:// address');

const masterKey = v.pipe(
  v.string(),
  v.minLength(32, 'must be at least 32 random characters, as from `openssl rand -base64 32`'),
);

const SettingsSchema = v.object({
  PORT: v.pipe(
    v.optional(v.string(), '8081'),
    v.check(
      (text) => /^\d+$/.test(text) && Number(text) <= 65_535,
      'must be a whole number up to 65535',
    ),
    v.transform(Number),
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  DATABASE_URL: v.optional(address(/^postgres(ql)?:\/\//, 'must be a postgres:// address')),
  DATA_DIR: v.optional(v.string(), 'data'),
  WEB_DIR: v.pipe(
    v.optional(v.string(), besideServer('dist')),
    v.transform((path) => resolve(path)),
  ),
  RATES_PRIMARY_URL: v.optional(webAddress, 'https://finans.truncgil.com/v4/today.json'),
  RATES_FALLBACK_URL: v.optional(
    webAddress,
    'https://latest.currency-api.pages.dev/v1/currencies/try.min.json',
  ),
  MASTER_KEY: v.optional(masterKey),
  NEW_MASTER_KEY: v.optional(masterKey),
  TRUSTED_PROXIES: v.optional(v.string()),
  FIREBASE_PROJECT_ID: v.optional(
    v.pipe(v.string(), v.regex(/^[a-z][a-z\d-]+$/, 'must be the id of a Firebase project')),
  ),
  FIREBASE_AUTH_DOMAIN: v.optional(
    v.pipe(v.string(), v.regex(/^[a-z\d.-]+$/, 'must be a host name')),
  ),
  FIREBASE_AUTH_EMULATOR_HOST: v.optional(v.string()),
});

/** @param {string} host With or without a port. */
export const isLoopback = (host) => /^(127\.0\.0\.1|localhost|\[?::1\]?)(:\d+)?$/.test(host);

/** Throws with every setting that is wrong, and never with its value, which may hold a password.
 * @param {Record<string, string | undefined>} env An empty variable counts as unset. */
export function readServerSettings(env) {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, text]) => [name, text?.trim() || undefined]),
  );
  const result = v.safeParse(SettingsSchema, given);
  if (!result.success)
    throw new Error(
      result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`).join('\n'),
    );
  // Any value, even a blank one, makes firebase-admin accept unsigned tokens.
  const emulator = env.FIREBASE_AUTH_EMULATOR_HOST;
  if (
    emulator &&
    (given.NODE_ENV === 'production' || ![emulator, result.output.HOST].every(isLoopback))
  ) {
    throw new Error(
      'FIREBASE_AUTH_EMULATOR_HOST lets anyone sign in as anyone. It is for loopback alone, and never for production.',
    );
  }
  if (given.NODE_ENV === 'production' && !result.output.DATABASE_URL) {
    throw new Error(
      'DATABASE_URL must be set in production: the embedded database does not flush to disk.',
    );
  }
  const { DATABASE_URL, FIREBASE_PROJECT_ID, MASTER_KEY } = result.output;
  if (DATABASE_URL && FIREBASE_PROJECT_ID && !emulator && !MASTER_KEY) {
    throw new Error(
      'MASTER_KEY must be set, as it encrypts the journals. Make one with `openssl rand -base64 32`, and keep a copy.',
    );
  }
  return result.output;
}
