import { createHash, randomBytes, randomInt } from 'node:crypto';

// No 0, 1, 2, 5, 8, B, I, L, O, S or Z: each looks like another character.
const CODE_ALPHABET = '34679ACDEFGHJKMNPQRTUVWXY';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** A code that a person reads out or types. */
export function createTypedCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function normalizeTypedCode(code: string): string {
  return code
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
}
