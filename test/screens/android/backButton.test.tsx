import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import { en } from '@/locales/en';
import { addUser } from '../../support/data';
import { openApp } from '../support/app';
import { press } from '../support/controls';

/** Android tells the modal in front if there is one, and otherwise the app. */
function pressBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return act(
    async () => void (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')),
  );
}

test('Back leads from the code to the identifier, which is still there', async () => {
  await openApp(null);
  fireEvent.changeText(screen.getByLabelText('Phone or e-mail'), 'elena.rusu@example.com');
  await press('Send the code');
  await screen.findByLabelText('6-digit code');

  await pressBack();
  expect(screen.getByLabelText('Phone or e-mail')).toHaveDisplayValue('elena.rusu@example.com');
});

test('Back closes a sheet, and asks first if something was typed', async () => {
  await openApp(await addUser());
  await press('Account');
  await press(en.account.details.edit);
  await pressBack();
  expect(screen.queryByLabelText(en.account.details.name)).not.toBeOnTheScreen();

  await press(en.account.details.edit);
  fireEvent.changeText(screen.getByLabelText(en.account.details.name), 'Elena Rusu');
  await pressBack();
  await screen.findByText(en.discard.title);
  await pressBack();
  await waitFor(() => expect(screen.queryByText(en.discard.title)).not.toBeOnTheScreen());
  expect(screen.getByLabelText(en.account.details.name)).toHaveDisplayValue('Elena Rusu');
});
