import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { sampleContact } from '@/dev/sampleDocuments';
import { ownJob } from '@/functions/src/lifecycle/readJob';
import { sendEvent } from '@/functions/src/lifecycle/sendEvent';
import { table } from '@/functions/src/platform/collections';
import { Work } from '@/functions/src/platform/work';
import { addApplication, addInstaller, addRequest, addUser } from '../support/data';
import { openApp } from './support/app';
import { press } from './support/controls';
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

test('the agenda keeps its customers in the secure store, and hands a visit to the share sheet', async () => {
  const [household, company] = await Promise.all([
    addUser(),
    addInstaller({ isCompany: true, companyName: 'Clima SRL' }),
  ]);
  const request = await addRequest(household, { status: 'assigned', acceptedInstallerId: company.id });
  const { proposedAt: start } = await addApplication(company, request, { status: 'accepted' });
  const tap = { id: 'tap', title: 'Kitchen tap', address: 'Str. Horea', phone: '+40722000333' };
  await table('agendas')
    .doc(company.id)
    .set({
      installerId: company.id,
      technicians: [{ id: 'dan', name: 'Dan' }],
      entries: [{ ...tap, kind: 'appointment', start, end: request.windowEnd, technicianId: 'dan' }],
    });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp(company);

  await press('My Applications');
  await press('Agenda');
  fireEvent.press(await screen.findByRole('button', { name: 'Call Kitchen tap' }));
  expect(phone.openedUrls).toEqual([`tel:${tap.phone}`]);
  await waitFor(() => expect(keychainText()).toContain(tap.address));
  await waitFor(async () => expect(await plainText()).toContain('openVisits'));
  expect(await plainText()).not.toMatch(/Horea|722000333/);

  await press('Choose who goes');
  await screen.findByText(/^Has a job at/);
  await press('Share the job’s details');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/Teilor.*Maria P\., \+40\s722\s000\s111/s),
  });
});
