import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { table } from '@/functions/src/platform/collections';
import { addInstaller } from '../support/data';
import { openApp } from './support/app';
import { phone } from './support/phone';

test('a hidden installer and a suspended one read why, and reach support through the mail app', async () => {
  const installer = await addInstaller({ hidden: true, hiddenReason: 'False claims.' });
  await openApp(installer);
  await screen.findByText('False claims.');

  const suspension = { reason: 'Threats.', at: new Date() };
  await act(() => table('users').doc(installer.id).update({ suspension }));
  await screen.findByText('Threats.');
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Write to us' }));
  await waitFor(() => expect(phone.openedUrls).toEqual([`mailto:${process.env.SUPPORT_EMAIL}`]));
});
