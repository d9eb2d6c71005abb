import { getStateFromPath } from '@react-navigation/native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { SCREEN_PATHS } from '@/constants/links';
import { forgetSignIn, keepForSignIn, usePendingSignIn } from '@/lib/accounts/pendingSignIn';
import { signedInUid } from '@/lib/accounts/session';
import { closeSheets } from '@/lib/ui/sheets';
import type { StackRoutes } from '@/types/navigation';

/** The link that the app was opened with, until a signed-in navigator has followed it. */
let opening: string | null = null;
let hasStarted = false;

/** By the screen at the foot of the stack. React Navigation compiles the paths of each new object that it is given. */
export const LINKS = {
  Tabs: { initialRouteName: 'Tabs', screens: SCREEN_PATHS },
  Welcome: { initialRouteName: 'Welcome', screens: SCREEN_PATHS },
} as const;

export function pathOf(url: string): string {
  return url.replace(/^(https?:\/\/[^/]+|[\w+-]+:\/)/, '');
}

/** Most starts have no link, and need not compile the paths. */
export const stateAt: typeof getStateFromPath = (path, config) =>
  path === '/' ? undefined : getStateFromPath(path, config);

export function screenAt(path: string): string | undefined {
  return stateAt<StackRoutes>(path, LINKS.Tabs)?.routes.at(-1)?.name;
}

/** A link outlasts the sign-in that it leads to, and a restart in the middle of that. */
function hold(url: string | null): void {
  const path = url && pathOf(url);
  if (!path || (screenAt(path) ?? 'Welcome') === 'Welcome') return;
  opening = path;
  if (!signedInUid()) keepForSignIn({ path });
}

/** Where a navigator that is being mounted should start. */
export function takeOpeningPath(): string {
  // After Back, Android starts a new activity in the same JavaScript, and sends no event for its link.
  // A browser's address is only a link at the start: after that the app itself writes it.
  if (Platform.OS !== 'web' || !hasStarted) hold(getLinkingURL());
  hasStarted = true;
  clearInitialURL();
  return opening ?? usePendingSignIn.getState().path ?? '/';
}

export function forgetLink(): void {
  opening = null;
  forgetSignIn();
}

/** Links that arrive while the app is running. */
export function watchLinks(follow: (url: string) => void): () => void {
  const links = Linking.addEventListener('url', async ({ url }) => {
    // Expo keeps this one too, and would hand it to the next navigator.
    clearInitialURL();
    if (!signedInUid()) hold(url);
    if (await closeSheets()) follow(url);
  });
  return () => links.remove();
}
