import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { table } from '@/functions/src/platform/collections';
import { useSession } from '@/lib/accounts/session';
import { auth } from '@/lib/server/firebase';
import { secureStorage } from '@/lib/storage/secureStorage';
import { afterFirstScreen, afterPaint, screenDrawn } from '@/lib/ui/firstScreen';
import { addUser } from '../support/data';
import { openApp } from './support/app';
import { keychainText, plainText } from './support/storage';

test('the sign-in is kept in the secure store and nowhere else', async () => {
  const household = await addUser();
  await openApp(household);

  const { refreshToken } = auth.currentUser!;
  await waitFor(() => expect(keychainText()).toContain(household.phone));
  expect(keychainText()).toContain(refreshToken);
  const plain = await plainText();
  expect(plain).not.toContain(refreshToken);
  expect(plain).not.toContain(household.phone);
});

test('an account deleted elsewhere is signed out and wiped here', async () => {
  const household = await addUser();
  await openApp(household);

  await act(() => table('users').doc(household.id).delete());

  await waitFor(() => expect(keychainText()).not.toContain(household.id));
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

test('a screen drawn before a sign-in does not pass for the account’s first', async () => {
  const [account, work] = [await addUser(), jest.fn()];
  const painted = () => new Promise<void>(afterPaint);
  screenDrawn();
  useSession.setState({ account });
  afterFirstScreen(work);
  await painted();
  expect(work).not.toHaveBeenCalled();

  screenDrawn();
  await painted();
  expect(work).toHaveBeenCalledTimes(1);
});

test('the secure store takes long text whole, and forgets it after a reinstall', async () => {
  const text = 'ș🔧'.repeat(3000);
  await secureStorage.setItem('odd:key[1]', 'earlier');
  await secureStorage.setItem('odd:key[1]', text);
  expect(await secureStorage.getItem('odd:key[1]')).toBe(text);
  expect(keychainText()).not.toContain('earlier');

  await AsyncStorage.clear();
  expect(await secureStorage.getItem('odd:key[1]')).toBeNull();
});
