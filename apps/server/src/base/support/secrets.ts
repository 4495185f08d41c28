import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export interface Secrets {
  /** An HMAC: equal texts can be matched, but not read or guessed without the key. */
  digest(purpose: string, text: string): string;
  seal(value: unknown): string;
  /** Null when it was sealed under another key. */
  unseal<Value>(sealed: string): Value | null;
}

export function createSecrets(secretKey: string): Secrets {
  const keyFor = (use: string) => Buffer.from(hkdfSync('sha256', secretKey, 'mortgage-review', use, 32));
  const digestKey = keyFor('digest');
  const sealKey = keyFor('seal');

  return {
    digest: (purpose, text) =>
      createHmac('sha256', digestKey).update(`${purpose}:${text}`).digest('base64url'),

    seal(value) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealKey, nonce);
      const body = [cipher.update(JSON.stringify(value)), cipher.final()];
      return Buffer.concat([nonce, ...body, cipher.getAuthTag()]).toString('base64url');
    },

    unseal(sealed) {
      try {
        const bytes = Buffer.from(sealed, 'base64url');
        const decipher = createDecipheriv(CIPHER, sealKey, bytes.subarray(0, NONCE_BYTES));
        decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
        const body = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
        return JSON.parse(Buffer.concat([body, decipher.final()]).toString());
      } catch {
        return null;
      }
    },
  };
}
