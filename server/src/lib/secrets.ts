import { compactDecrypt, CompactEncrypt } from 'jose';
import { createHash, createHmac, hkdfSync, subtle, timingSafeEqual } from 'node:crypto';

export type Secrets = Awaited<ReturnType<typeof createSecrets>>;

/** Derives an independent key from `SECRET_KEY` for each purpose. */
export async function createSecrets(secretKey: string) {
  const deriveKey = (purpose: string) =>
    new Uint8Array(hkdfSync('sha256', secretKey, '', purpose, 32));
  const hashKey = deriveKey('keyed-hash');
  const encryptionKey = deriveKey('encryption');

  return {
    accessTokenKey: await subtle.importKey(
      'raw',
      deriveKey('access-token'),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ),

    computeKeyedHash(...parts: (string | number)[]): string {
      return createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('base64url');
    },

    encryptJson(value: unknown): Promise<string> {
      return new CompactEncrypt(Buffer.from(JSON.stringify(value)))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(encryptionKey);
    },

    async decryptJson(ciphertext: string): Promise<unknown> {
      const { plaintext } = await compactDecrypt(ciphertext, encryptionKey);
      return JSON.parse(new TextDecoder().decode(plaintext));
    },
  };
}

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** Compares in constant time. Hashing first gives both sides the same length. */
export function areSecretsEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(computeSha256(first)), Buffer.from(computeSha256(second)));
}
