import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { addInstaller } from '../support/data';
import { dayFromToday, profileOf } from '../support/profiles';
import { openApp } from './support/app';
import { pickMoment, press } from './support/controls';
import { phone } from './support/phone';

test('an installer picks days away on the native wheel, shares their page, and previews the map and the dialler', async () => {
  const installer = await addInstaller();
  const range = { inactiveFrom: dayFromToday(3), inactiveUntil: dayFromToday(20) };
  await openApp(installer);
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  await press('Go inactive');
  await pickMoment(/^First day away/, `${range.inactiveFrom}T12:00Z`);
  await pickMoment(/^Last day away/, `${range.inactiveUntil}T12:00Z`);
  await press('Save');
  await waitFor(() => expect(screen.queryByText('Save')).not.toBeOnTheScreen());
  expect(await profileOf(installer)).toEqual({ ...installer.profile, ...range, revision: 1 });

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const link = `${process.env.FUNCTIONS_URL}/profilePage?id=${installer.id}`;
  fireEvent.press(screen.getByRole('switch', { name: 'Public page' }));
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: `Ioan Mureșan: services, hours and reviews. ${link}` });
  await press('QR code to print');

  await press('Preview');
  const { lat: latitude, lng: longitude } = installer.profile;
  expect((await screen.findByTestId('native-marker')).props.coordinate).toEqual({ latitude, longitude });
  await press('Call');
  expect(phone.openedUrls).toEqual([`${link}&print=1&lang=en`, 'tel:+40744000222']);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await press('My figures');
  expect(await screen.findByText('This month')).toBeOnTheScreen();
});
