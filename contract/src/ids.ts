import { z } from 'zod';

const ID_PREFIXES = {
  accessRequest: 'req',
  action: 'act',
  agent: 'agt',
  chat: 'cht',
  decision: 'dec',
  decisionHistory: 'dch',
  department: 'dep',
  event: 'evt',
  file: 'fil',
  integration: 'int',
  membership: 'mem',
  message: 'msg',
  notification: 'ntf',
  portal: 'por',
  project: 'prj',
  result: 'res',
  run: 'run',
  session: 'ses',
  task: 'tsk',
  user: 'usr',
  widget: 'wdg',
} as const;

export type IdKind = keyof typeof ID_PREFIXES;

// 32 symbols divide 256, so the modulo is unbiased. Look-alike letters are excluded for models.
const BASE32_ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';
const ID_SUFFIX_LENGTH = 12;

type RandomSource = (byteCount: number) => Uint8Array;

export function generateBase32(length: number, getRandomBytes: RandomSource): string {
  return Array.from(getRandomBytes(length), (byte) => BASE32_ALPHABET[byte % 32]).join('');
}

export function createIdGenerator(getRandomBytes: RandomSource) {
  return (kind: IdKind) =>
    `${ID_PREFIXES[kind]}_${generateBase32(ID_SUFFIX_LENGTH, getRandomBytes)}`;
}

export function isIdOfKind(id: string, kind: IdKind): boolean {
  return id.startsWith(`${ID_PREFIXES[kind]}_`);
}

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'Expected a record id');

/** Validates an id that a client generated for a record it creates. */
export function createNewIdSchema(kind: IdKind) {
  return z.string().regex(new RegExp(`^${ID_PREFIXES[kind]}_[0-9a-z]{12,32}$`));
}
