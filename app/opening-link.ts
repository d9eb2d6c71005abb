import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { signedInUid } from '@/lib/accounts/session';
import { closeSheets } from '@/lib/ui/sheets';

// A link waits here until someone is signed in, so that an e-mail's button survives the sign-in.
let waiting = getLinkingURL();

Linking.addEventListener('url', ({ url }) => {
  if (!signedInUid()) waiting = url;
});

export function waitingPath(): string {
  return waiting?.replace(/^(https?:\/\/[^/]+|[\w+-]+:\/)/, '') ?? '/';
}

export function forgetLink(): void {
  waiting = null;
}

/** Links that arrive while the app is running. */
export function watchLinks(follow: (url: string) => void): () => void {
  const links = Linking.addEventListener('url', async ({ url }) => (await closeSheets()) && follow(url));
  return () => links.remove();
}
