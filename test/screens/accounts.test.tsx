import { strFromU8, unzipSync } from 'fflate';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo } from 'react-native';
import { forgetSignIn } from '@/lib/accounts/pendingSignIn';
import { settings } from '@/lib/settings';
import { en } from '@/locales/en';
import { lastCodeSentTo } from '../support/mailbox';
import { addAccount } from '../support/signIn';
import { openApp } from './support/app';
import { phone } from './support/phone';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(forgetSignIn);

test('the safety card dials 112 before sign-in and with no connection', async () => {
  await openApp(null);
  await act(async () => phone.setConnected(false));
  fireEvent.press(screen.getByText('Smell gas or smoke?'));
  fireEvent.press(await screen.findByText('Call 112'));

  expect(screen.getByText(/do not use a phone indoors/)).toBeTruthy();
  expect(phone.openedUrls).toEqual(['tel:112']);
  await act(async () => phone.setConnected(true));
});

test('a screen reader is told of a mistake in a field and of a refusal', async () => {
  const hears = (words: string) =>
    waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(words, {
        queue: true,
      }),
    );
  const send = (identifier: string) => {
    fireEvent.changeText(screen.getByLabelText('Phone or e-mail'), identifier);
    fireEvent.press(screen.getByText('Send the code'));
  };
  await openApp(null);
  send('elena@');
  await hears(en.account.problems.email);

  send('elena@example.com');
  const field = await screen.findByLabelText('6-digit code');
  fireEvent.changeText(field, (await lastCodeSentTo('elena@example.com')) === '111111' ? '222222' : '111111');
  await hears(en.refusals.code_wrong);
});

test('with no SMS gateway an e-mail signs in; a shared export leaves the phone at sign-out', async () => {
  jest.replaceProperty(settings, 'smsSignIn', false);
  const { id, email } = await addAccount();
  await openApp(null);
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.press(screen.getByText('Send the code'));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), await lastCodeSentTo(email));

  fireEvent.press(await screen.findByText('Account'));
  fireEvent.press(await screen.findByText('Download my data'));
  expect(screen.queryByText('Add a mobile number')).not.toBeOnTheScreen();
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect(JSON.parse(strFromU8(unzipSync(await file.bytes())['data.json'])).account.id).toBe(id);

  fireEvent.press(screen.getByText('Sign out'));
  fireEvent.press(await screen.findByLabelText('Sign out'));
  await screen.findByText('Sign in');
  expect(file.exists).toBe(false);
  await waitFor(() => expect([...phone.keychain.values()].join('')).not.toContain(id));
});
