import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { instantAt } from '@/domain/time';
import { table } from '@/functions/src/platform/collections';
import { addInstaller, addUser } from '../support/data';
import { dayFromToday } from '../support/profiles';
import { openApp } from './support/app';
import { phone } from './support/phone';

const keychainText = () => [...phone.keychain.values()].join('');
const plainText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const press = async (text: string) => fireEvent.press(await screen.findByText(text));

async function turnWheel(label: RegExp, to: string) {
  fireEvent.press(await screen.findByLabelText(label));
  fireEvent(await screen.findByTestId('clock-wheel'), 'valueChange', {}, new Date(to));
  await press('Done');
}

test('a window chosen on the native picker is posted, and the draft lives only in the secure store', async () => {
  const [household] = await Promise.all([addUser(), addInstaller()]);
  const day = dayFromToday(3);
  await openApp(household);
  await screen.findByTestId('installer-card');

  await press('New Request');
  await press('Boiler');
  fireEvent.changeText(screen.getByLabelText('Street'), 'Str. Teilor');
  await waitFor(() => expect(keychainText()).toContain('Str. Teilor'));
  expect(keychainText()).toContain('The boiler will not start');

  await press('Another time');
  await turnWheel(/^From: day/, `${day}T12:00Z`);
  await turnWheel(/^From: time/, '2000-01-01T14:30Z');
  await turnWheel(/^Until: time/, '2000-01-01T19:05Z');
  await press('Post the request');

  await screen.findByText('We told one installer.');
  expect(screen.getByText(/14:30–19:05/)).toBeTruthy();
  expect((await table('requests').get()).docs.map((row) => row.data())).toMatchObject([
    { windowStart: instantAt(day, '14:30'), windowEnd: instantAt(day, '19:05') },
  ]);
  await waitFor(() => expect(keychainText()).not.toContain('The boiler will not start'));
  await waitFor(async () => expect(await plainText()).toContain('The boiler will not start'));
  expect(await plainText()).not.toContain('Teilor');
});
