import { onAuthStateChanged, signOut } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import { wipeSignedOutAccounts } from './accountStorage';
import { table } from './collections';
import { useConnection } from './connection';
import { auth } from './firebase';
import { setLanguage } from './language';
import { useSession } from './session';

function followUser(uid: string): () => void {
  const leave = (): void => void signOut(auth);
  return onSnapshot(
    doc(table('users'), uid),
    { includeMetadataChanges: true },
    (snapshot) => {
      // This listener is always open, so it also tells when a signal is too weak to reach the server.
      useConnection.setState({ reachesServer: !snapshot.metadata.fromCache });
      if (snapshot.metadata.fromCache) return;
      const account = snapshot.data();
      if (!account) return leave();
      useSession.setState({ account });
      setLanguage(account.language);
    },
    leave,
  );
}

/** Keeps the session equal to the signed-in user's document, and ends it when that is gone. */
export function syncAccount(): () => void {
  let stopFollowing: (() => void) | null = null;
  const stopWatchingAuth = onAuthStateChanged(auth, (user) => {
    stopFollowing?.();
    stopFollowing = user && followUser(user.uid);
    if (user?.uid !== useSession.getState().account?.id) useSession.setState({ account: null });
    useConnection.setState({ reachesServer: true });
    void wipeSignedOutAccounts();
  });
  return () => {
    stopWatchingAuth();
    stopFollowing?.();
  };
}
