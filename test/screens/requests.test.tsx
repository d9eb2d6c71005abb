import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { instantAt } from '@/utils/romanianTime';
import { table } from '@/functions/src/platform/collections';
import { addInstaller, addUser } from '../support/data';
import { dayFromToday } from '../support/profiles';
import { openApp } from './support/app';
import { pickMoment, press } from './support/controls';
import { keychainText, plainText } from './support/storage';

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
  await pickMoment(/^From: day/, `${day}T12:00Z`);
  await pickMoment(/^From: time/, '2000-01-01T14:30Z');
  await pickMoment(/^Until: time/, '2000-01-01T19:05Z');
  await press('Post the request');

  await screen.findByText('We alerted one installer.');
  expect(screen.getByText(/14:30–19:05/)).toBeTruthy();
  expect((await table('requests').get()).docs.map((row) => row.data())).toMatchObject([
    { windowStart: instantAt(day, '14:30'), windowEnd: instantAt(day, '19:05') },
  ]);
  await waitFor(() => expect(keychainText()).not.toContain('The boiler will not start'));
  await waitFor(async () => expect(await plainText()).toContain('The boiler will not start'));
  expect(await plainText()).not.toContain('Teilor');
});
