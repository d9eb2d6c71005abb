import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addInstaller } from '../support/data';
import { dayFromToday, profileOf } from '../support/profiles';
import { openApp } from './support/app';
import { phone } from './support/phone';

const press = async (text: string) => fireEvent.press(await screen.findByText(text));

test('an installer picks days away on the native wheel, and previews the map and the dialler', async () => {
  const installer = await addInstaller();
  const range = { inactiveFrom: dayFromToday(3), inactiveUntil: dayFromToday(20) };
  await openApp(installer);
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  await press('Go inactive');
  for (const [label, day] of [
    [/^First day away/, range.inactiveFrom],
    [/^Last day away/, range.inactiveUntil],
  ] as const) {
    fireEvent.press(await screen.findByLabelText(label));
    fireEvent(await screen.findByTestId('clock-wheel'), 'valueChange', {}, new Date(`${day}T12:00Z`));
    await press('Done');
  }
  await press('Save');
  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
  expect(await profileOf(installer)).toEqual({ ...installer.profile, ...range });

  await press('Preview');
  const { lat: latitude, lng: longitude } = installer.profile;
  expect((await screen.findByTestId('native-marker')).props.coordinate).toEqual({ latitude, longitude });
  await press('Call');
  expect(phone.openedUrls).toEqual(['tel:+40744000222']);
});
