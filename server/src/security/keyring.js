import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Derives every key from `secretKey`. A `purpose` keeps one kind of value from serving as another. */
export function createKeyring(secretKey) {
  const deriveKey = name =>
    createSecretKey(Buffer.from(hkdfSync('sha256', secretKey, '', name, 32)));
  const [cipherKey, ivKey, hashKey] = ['cipher', 'iv', 'hash'].map(deriveKey);
  const computeHmac = (key, purpose, text) =>
    createHmac('sha256', key).update(`${purpose}\0${text}`).digest();

  return {
    hash: (purpose, text) => computeHmac(hashKey, purpose, text).toString('base64url'),

    /** The IV is derived from the value, so equal values give equal tokens and URLs cache well. */
    encrypt(purpose, value) {
      const plaintext = JSON.stringify(value);
      const iv = computeHmac(ivKey, purpose, plaintext).subarray(0, IV_BYTES);
      const cipher = createCipheriv(CIPHER, cipherKey, iv).setAAD(Buffer.from(purpose));
      const parts = [iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(parts).toString('base64url');
    },

    /** Returns null when `token` was not made by `encrypt` for the same `purpose`. */
    decrypt(purpose, token) {
      const bytes = Buffer.from(token, 'base64url');
      if (bytes.length <= IV_BYTES + TAG_BYTES) return null;
      const decipher = createDecipheriv(CIPHER, cipherKey, bytes.subarray(0, IV_BYTES))
        .setAAD(Buffer.from(purpose))
        .setAuthTag(bytes.subarray(-TAG_BYTES));
      const plaintext = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
      try {
        decipher.final();
      } catch {
        return null;
      }
      return JSON.parse(plaintext);
    },
  };
}
