import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

async function hashPin(pin: string, salt: string): Promise<string> {
  return `${salt}:${await digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + pin)}`;
}

export function createPinHash(pin: string): Promise<string> {
  return hashPin(pin, randomUUID().replaceAll('-', ''));
}

export async function isPinCorrect(pin: string, pinHash: string): Promise<boolean> {
  return (await hashPin(pin, pinHash.split(':')[0] ?? '')) === pinHash;
}
