import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as v from 'valibot';

/** @param {string} path */
const besideServer = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** @param {RegExp} scheme @param {string} message */
const address = (scheme, message) =>
  v.pipe(
    v.string(),
    v.check((text) => scheme.test(text) && URL.canParse(text), message),
  );

const webAddress = address(/^https?:\/\//, 'must be an http:// or https:// address');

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
  DATA_DIR: v.optional(v.string(), besideServer('data')),
  WEB_DIR: v.pipe(
    v.optional(v.string(), besideServer('dist')),
    v.transform((path) => resolve(path)),
  ),
  RATES_PRIMARY_URL: v.optional(webAddress, 'https://finans.truncgil.com/v4/today.json'),
  RATES_FALLBACK_URL: v.optional(
    webAddress,
    'https://latest.currency-api.pages.dev/v1/currencies/try.min.json',
  ),
  TRUSTED_PROXIES: v.optional(v.string()),
});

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
  if (given.NODE_ENV === 'production' && !result.output.DATABASE_URL) {
    throw new Error(
      'DATABASE_URL must be set in production: the embedded database does not flush to disk.',
    );
  }
  return result.output;
}
