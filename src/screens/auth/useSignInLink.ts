import { parse, useLinkingURL } from 'expo-linking';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession';

export interface SignInLink {
  token: string;
  dismiss(): void;
}

/** The sign-in link that opened the app, until it is dismissed. A link that arrives while signed in is ignored. */
export function useSignInLink(): SignInLink | null {
  const url = useLinkingURL();
  const isSignedIn = useSession((state) => state.credentials !== null);
  const [handledUrl, setHandledUrl] = useState<string | null>(null);
  if (isSignedIn && url !== handledUrl) setHandledUrl(url);

  if (!url?.includes('sign-in?') || url === handledUrl) return null;
  const token = parse(url).queryParams?.token;
  return typeof token === 'string' ? { token, dismiss: () => setHandledUrl(url) } : null;
}
