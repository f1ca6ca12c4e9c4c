// AES-256-GCM. Sealed bytes are a random nonce, the ciphertext and the tag.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const [NONCE_BYTES, TAG_BYTES] = [12, 16];

export const KEY_BYTES = 32;
export const SEALING_BYTES = NONCE_BYTES + TAG_BYTES;

export const newKey = () => randomBytes(KEY_BYTES);

/**
 * @param {Uint8Array} key
 * @param {Uint8Array | string} content
 * @param {string[]} place Where it is stored. Moved anywhere else, it will not open.
 */
export function seal(key, content, place) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(JSON.stringify(place)));
  return Buffer.concat([nonce, cipher.update(content), cipher.final(), cipher.getAuthTag()]);
}

/**
 * Throws if the key or the place is another, or a byte has changed.
 * @param {Uint8Array} key
 * @param {Uint8Array} sealed
 * @param {string[]} place
 */
export function unseal(key, sealed, place) {
  const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES), {
    authTagLength: TAG_BYTES,
  })
    .setAAD(Buffer.from(JSON.stringify(place)))
    .setAuthTag(sealed.subarray(-TAG_BYTES));
  const content = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
  decipher.final();
  return content;
}
