import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { App } from '@/app/app';
import { CLUJ } from '@/dev/sampleDocuments';
import { firestore } from '@/lib/server/firestore';
import { en } from '@/locales/en';
import { addInstaller, addUser, kmNorth } from '../support/data';
import { openApp } from './support/app';
import { pickOption } from './support/controls';
import { phone } from './support/phone';
import { plainText } from './support/storage';

const press = async (role: string, name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(role, { name }));

function hangLocationOnce() {
  jest
    .spyOn(jest.requireMock('expo-location'), 'requestForegroundPermissionsAsync')
    .mockReturnValueOnce(new Promise(() => undefined));
}

test('acceptance 4: Call opens the dialler with the +40 number, from a row and from the profile', async () => {
  await addInstaller();
  await openApp(await addUser());

  await press('button', 'Call Ioan Mureșan');
  await waitFor(() => expect(phone.openedUrls).toEqual(['tel:+40744000222']));

  fireEvent.press(screen.getByText('Ioan Mureșan'));
  await press('button', 'Call');
  await waitFor(() => expect(phone.openedUrls).toEqual(['tel:+40744000222', 'tel:+40744000222']));
});

test('fault: an installer in both chosen categories is one row and one pin', async () => {
  await addInstaller({ displayName: 'Both Trades', categories: ['thermal', 'water'], ...kmNorth(30) });
  await addInstaller({ displayName: 'Electro Pop', categories: ['electrical'] });
  await openApp(await addUser());
  await press('checkbox', 'Thermal');
  await press('checkbox', 'Water');
  await press('button', 'Filters');
  await press('radio', '100 km');
  await press('button', 'Show results');

  await screen.findByText('Both Trades');
  expect(screen.getAllByTestId('installer-card')).toHaveLength(1);
  await press('button', 'Map');
  expect(await screen.findByTestId('native-marker')).toHaveAccessibleName('Both Trades');
  expect(screen.getByTestId('map-centre')).toHaveProp('coordinate', {
    latitude: CLUJ.lat,
    longitude: CLUJ.lng,
  });
  fireEvent.press(screen.getByTestId('native-marker'));
  await screen.findByRole('button', { name: 'Request this installer' });
});

test('nobody has to wait for a slow location: the wheels choose a county and city', async () => {
  await addInstaller(kmNorth(2));
  hangLocationOnce();
  await openApp(await addUser());

  await press('button', 'Choose the town or village');
  await pickOption('County', 'RO-CJ');
  await pickOption(en.places.city, String(CLUJ.placeId));
  await screen.findByText(/\b2\skm$/);
});

test('saved rows are drawn before location or network answer, and do not give away the position', async () => {
  await addInstaller(kmNorth(2));
  phone.position = { lat: CLUJ.lat, lng: 23.60034 };
  await openApp(await addUser());
  await waitFor(async () => expect(await plainText()).toContain('+40744000222'));
  expect(await plainText()).not.toMatch(/23\.60034|distanceKm/);

  screen.unmount();
  hangLocationOnce();
  await disableNetwork(firestore);
  render(<App />);
  await screen.findByText(/\b2\skm$/);
  screen.unmount();
  await enableNetwork(firestore);
});
