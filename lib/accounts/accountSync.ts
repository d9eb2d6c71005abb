import { isEqual } from 'es-toolkit';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import { TIMEOUT_MS } from '@/constants/limits';
import { wipeSignedOutAccounts } from '../storage/accountStorage';
import { table } from '../server/collections';
import { useConnection } from '../server/connection';
import { isDenied } from '../server/errors';
import { auth } from '../server/firebase';
import { setLanguage } from './language';
import { useSession } from './session';

/** As long as Firestore waits before it calls itself offline. */
const START_PATIENCE_MS = 10_000;

function followUser(uid: string): () => void {
  const leave = (): void => void signOut(auth);
  let stop = onSnapshot(
    doc(table('users'), uid),
    { includeMetadataChanges: true },
    (snapshot) => {
      // This listener is always open, so it also tells when a signal is too weak to reach the server.
      useConnection.setState({ reachesServer: !snapshot.metadata.fromCache });
      if (snapshot.metadata.fromCache) return;
      const account = snapshot.data();
      if (!account) return leave();
      // Nearly every part of the app is drawn again for a new account object.
      if (!isEqual(account, useSession.getState().account)) useSession.setState({ account });
      setLanguage(account.language);
    },
    (error) => {
      if (isDenied(error)) return leave();
      // Any other failure is the server's, and must not cost the person their drafts and saved lists.
      useConnection.setState({ reachesServer: false });
      const timer = setTimeout(() => (stop = followUser(uid)), TIMEOUT_MS);
      stop = (): void => clearTimeout(timer);
    },
  );
  return () => stop();
}

/** Keeps the session equal to the signed-in user's document, and ends it when that is gone. */
export function syncAccount(): () => void {
  let stopFollowing: (() => void) | null = null;
  // Auth checks a restored sign-in with the server first, and on a stalled signal waits up to a minute.
  const stalled = setTimeout(() => useConnection.setState({ reachesServer: false }), START_PATIENCE_MS);
  const stopWatchingAuth = onAuthStateChanged(auth, (user) => {
    clearTimeout(stalled);
    stopFollowing?.();
    stopFollowing = user && followUser(user.uid);
    if (user?.uid !== useSession.getState().account?.id) useSession.setState({ account: null });
    useConnection.setState({ reachesServer: true });
    void wipeSignedOutAccounts();
  });
  return () => {
    clearTimeout(stalled);
    stopWatchingAuth();
    stopFollowing?.();
  };
}
