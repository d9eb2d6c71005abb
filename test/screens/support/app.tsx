import { act, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { App } from '@/app/app';
import { auth as adminAuth } from '@/functions/src/platform/auth';
import { firestore as adminFirestore } from '@/functions/src/platform/firebase';
import { auth } from '@/lib/server/firebase';
import { firestore } from '@/lib/server/firestore';
import { useSession } from '@/lib/accounts/session';
import { clearData } from '../../support/data';
import { phone } from './phone';

// A real server answers when it likes, so updates outside `act` are expected here.
const logError = console.error;
console.error = (...parts) => String(parts[0]).includes('not wrapped in act') || logError(...parts);

beforeEach(async () => {
  phone.reset();
  await clearData();
});

afterEach(() =>
  act(async () => {
    await signOut(auth);
    useSession.setState({ account: null });
  }),
);

afterAll(async () => {
  await terminate(firestore);
  await deleteApp(auth.app);
  await adminFirestore.terminate();
});

export async function signIn({ id }: { id: string }) {
  await signInWithCustomToken(auth, await adminAuth.createCustomToken(id));
}

/** Renders the whole native app, signed in as this user if one is given. */
export async function openApp(user: { id: string } | null) {
  if (user) await signIn(user);
  render(<App />);
  await screen.findAllByText('Vine Meșterul', { includeHiddenElements: true });
  if (user) await screen.findByLabelText('Account', { includeHiddenElements: true });
}
