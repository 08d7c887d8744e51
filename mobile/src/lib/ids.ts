import { createIdGenerator, generateBase32 } from '@deskfolk/contract';
import { getRandomBytes } from 'expo-crypto';

const IDEMPOTENCY_KEY_LENGTH = 24;

export const generateId = createIdGenerator(getRandomBytes);

export function generateIdempotencyKey(): string {
  return generateBase32(IDEMPOTENCY_KEY_LENGTH, getRandomBytes);
}
