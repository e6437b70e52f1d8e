import type { Identity } from '../api/types';
import type { PlatformServices } from '../services/PlatformServices';

const TOKEN_KEY = 'sessionToken';
const IDENTITY_KEY = 'identity';

export interface Credentials {
  token: string;
  identity: Identity;
}

export async function clearCredentials({ storage, secureStorage }: PlatformServices): Promise<void> {
  await storage.multiRemove([IDENTITY_KEY]);
  await secureStorage.remove(TOKEN_KEY);
}

export async function saveCredentials(
  { storage, secureStorage }: PlatformServices,
  { token, identity }: Credentials,
): Promise<void> {
  await secureStorage.set(TOKEN_KEY, token);
  await storage.multiSet([[IDENTITY_KEY, JSON.stringify(identity)]]);
}

export async function loadCredentials(services: PlatformServices): Promise<Credentials | null> {
  const [token, [identityEntry]] = await Promise.all([
    services.secureStorage.get(TOKEN_KEY),
    services.storage.multiGet([IDENTITY_KEY]),
  ]);
  if (token && identityEntry?.[1]) return { token, identity: JSON.parse(identityEntry[1]) };
  // The iOS keychain survives a reinstall. A token without an identity is such a leftover.
  if (token) await clearCredentials(services);
  return null;
}
