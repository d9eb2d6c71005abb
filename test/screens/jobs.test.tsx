import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sampleContact } from '@/dev/sampleDocuments';
import { ownJob } from '@/functions/src/lifecycle/readJob';
import { sendEvent } from '@/functions/src/lifecycle/sendEvent';
import { Work } from '@/functions/src/platform/work';
import { addApplication, addInstaller, addRequest, addUser } from '../support/data';
import { openApp } from './support/app';
import { phone } from './support/phone';
import { keychainText, plainText } from './support/storage';

const pinned = () => screen.getByTestId('native-marker').props.coordinate;

const storeOutcome = (request, installer, event) =>
  Work.run(async (work) => sendEvent(work, await ownJob(work, installer, request.id), event));

test('the pin is rounded until acceptance; the address then lives in the secure store while it is shared', async () => {
  const [household, installer] = await Promise.all([addUser(), addInstaller()]);
  const request = await addRequest(household);
  const application = await addApplication(installer, request);
  const contact = sampleContact(household, request);
  await openApp(installer);

  fireEvent.press(await screen.findByRole('radio', { name: 'Map' }));
  fireEvent.press(await screen.findByTestId('native-marker'));
  fireEvent.press(await screen.findByTestId('job-card'));
  await screen.findByTestId('own-application');
  expect(pinned()).toEqual({ latitude: 46.77, longitude: 23.6 });

  await act(() =>
    storeOutcome(request, installer, { type: 'accept', by: 'household', profile: installer.profile }),
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Call Maria P.' }));
  expect(phone.openedUrls).toEqual([`tel:${household.phone}`]);
  expect(pinned()).toEqual({ latitude: contact.lat, longitude: contact.lng });
  fireEvent.press(screen.getByRole('button', { name: 'Open in the map app' }));
  expect(phone.openedUrls[1]).toMatch(/^(geo:|maps:\/\/\?ll=)46\.77200,23\.60300/);
  expect(screen.getByTestId('native-map')).toHaveProp('zoomEnabled', true);
  await waitFor(() => expect(keychainText()).toContain(contact.address));
  await waitFor(async () => expect(await plainText()).toContain('\\"status\\":\\"accepted\\"'));
  expect(await plainText()).not.toMatch(/Teilor|722000111/);

  fireEvent.press(screen.getByText('Add to calendar'));
  await waitFor(() =>
    expect(phone.calendar).toMatchObject([{ startDate: application.proposedAt, location: 'Cluj-Napoca' }]),
  );

  await act(() => storeOutcome(request, installer, { type: 'cancel', by: 'household' }));
  await screen.findByText('You no longer have access to the address and phone number.');
  await waitFor(() => expect(keychainText()).not.toMatch(/Teilor|722000111/));
});
