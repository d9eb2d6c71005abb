import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { pushGateway as inboxPush } from '@/adapters/push/inboxPush';
import { DEFAULT_ALERTS } from '@/constants/alerts';
import { pushGateway as localPush, pushSender as localSender } from '@/dev/gateways/localPush';
import { daysFromNow } from '@/dev/sampleDocuments';
import { pushAlert } from '@/domain/alerts/wording';
import { table } from '@/functions/src/platform/collections';
import { unregisterDevice } from '@/lib/alerts/device';
import { auth } from '@/lib/server/firebase';
import type { Alert, PushAlert } from '@/types/alert';
import { addAlert, tokensOf } from '../support/alerts';
import { addApplication, addInstaller, addRequest, addUser, inboxOf } from '../support/data';
import { openApp } from './support/app';
import { press } from './support/controls';
import { notifications } from './support/notifications';

const bell = (unread: number | string) =>
  screen.findByRole('button', { name: `Notifications: ${unread} unread` });

test('a listed installer is asked, alerted and led to the job, and leaves nothing at sign-out', async () => {
  notifications.permission = 'askable';
  const installer = await addInstaller();
  const request = await addRequest(await addUser());
  await addAlert(installer);
  await openApp(installer);
  await bell(1);
  await waitFor(async () => expect(await tokensOf(installer)).toHaveLength(1));
  expect(notifications.timesAsked).toBe(1);

  await addAlert(installer, { type: 'new_request', targetId: request.id });
  await addAlert(installer);
  await waitFor(() =>
    expect(notifications.shown.map(({ content }) => content.title)).toEqual([
      'New request',
      'Request cancelled',
    ]),
  );
  await act(async () => notifications.tap(notifications.shown[0]!));
  await screen.findByRole('button', { name: 'Apply' });
  await bell(2);
  expect(notifications.shown).toHaveLength(1);

  await act(async () => {
    await unregisterDevice();
    await signOut(auth);
  });
  expect(await tokensOf(installer)).toEqual([]);
  expect(notifications.shown).toEqual([]);
});

test('tapping an alert asks before it drops an application that is being written', async () => {
  const [installer, household] = [await addInstaller(), await addUser()];
  const [first, second] = [await addRequest(household), await addRequest(household, { title: 'Second job' })];
  const tapAlertOf = async ({ id: targetId }) => {
    const { id, type } = await addAlert(installer, { type: 'new_request', targetId });
    await act(async () => notifications.tap({ identifier: id, content: { data: { id, type, targetId } } }));
  };
  await openApp(installer);
  await tapAlertOf(first);
  await press('Apply');
  fireEvent.changeText(screen.getByLabelText('Message'), 'I have the part.');

  await tapAlertOf(second);
  await press('Keep editing');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('I have the part.');

  await tapAlertOf(second);
  await press('Discard changes');
  await screen.findByRole('heading', { name: 'Second job' });
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('the tap that starts the app opens its request, where a household is asked once', async () => {
  Object.assign(notifications, { permission: 'askable', answer: 'askable' });
  const household = await addUser();
  const request = await addRequest(household);
  const { id, type, targetId } = await addAlert(household, {
    type: 'new_application',
    targetId: request.id,
  });
  const tap = async () => notifications.tap({ identifier: id, content: { data: { id, type, targetId } } });
  await tap();
  await openApp(household);

  await screen.findByText(request.title);
  await waitFor(async () => expect(await inboxOf(household)).toMatchObject([{ read: true }]));
  await waitFor(() => expect(notifications.timesAsked).toBe(1));

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await act(tap);
  await screen.findByText(request.title);
  expect(notifications).toMatchObject({ timesAsked: 1, lastResponse: null });
});

test.each([
  ['permission is denied', 'denied', true],
  ['a household has had no reason to be asked', 'askable', true],
  ['push is turned off', 'granted', false],
] as const)('alerts stay in the inbox when %s', async (_, permission, push) => {
  notifications.permission = permission;
  const household = await addUser({ alerts: { ...DEFAULT_ALERTS, push } });
  await addAlert(household);
  await openApp(household);
  await bell(1);
  await addAlert(household);
  await bell(2);
  expect(notifications).toMatchObject({ shown: [], timesAsked: 0 });
});

test('the phone holds a visit’s reminders, moves them with it, and drops them at sign-out', async () => {
  notifications.permission = 'granted';
  const [household, installer] = [await addUser(), await addInstaller()];
  const window = { windowStart: daysFromNow(3, '09:00'), windowEnd: daysFromNow(3, '12:00') };
  const request = await addRequest(household, { ...window, status: 'assigned' });
  const { id } = await addApplication(installer, request, { status: 'accepted' });
  const expectReminders = (...times: Date[]) =>
    waitFor(() => expect(notifications.scheduled.map(({ trigger }) => trigger.date)).toEqual(times));
  await openApp(household);
  await expectReminders(daysFromNow(2, '18:00'), daysFromNow(3, '07:00'));

  await table('applications')
    .doc(id)
    .update({ 'visit.at': daysFromNow(4, '15:00') });
  await expectReminders(daysFromNow(3, '18:00'), daysFromNow(4, '13:00'));
  expect(notifications.scheduled.map(({ content }) => content.body)).toEqual(
    ['Tomorrow, 15:00', 'Today, 15:00'].map(expect.stringContaining),
  );
  await act(async () => notifications.tap(notifications.scheduled[0]!));
  await screen.findByTestId('request-summary');

  await act(() => signOut(auth));
  await expectReminders();
});

// To hold another module to the contract, add its row.
test.each([
  { name: 'the inbox adapter', gateway: inboxPush, sender: null },
  { name: 'the local gateway', gateway: localPush, sender: localSender },
])(
  'PushGateway contract: $name keeps its token, and hands each new alert once to whoever still listens',
  async ({ gateway, sender }) => {
    const user = await addUser();
    const earlier = await Promise.all(
      Array.from({ length: 12 }, (_, day) => addAlert(user, { createdAt: new Date(2020, 0, day) })),
    );
    await openApp(user);
    await bell('more than 9');

    const token = await gateway.register();
    expect(token).not.toBe('');
    expect(await gateway.register()).toBe(token);

    const [staying, leaving, sent]: [PushAlert[], PushAlert[], PushAlert[]] = [[], [], []];
    const stops = [staying, leaving].map((received) => gateway.onReceive((alert) => received.push(alert)));
    const send = async (notification: Alert) => {
      const alert = pushAlert(notification, user.language, new Date());
      sent.push(alert);
      await sender?.send({ userId: user.id, token, platform: 'ios', registeredAt: new Date() }, alert);
      await waitFor(() => expect(staying).toContainEqual(alert));
    };

    await send(await addAlert(user));
    stops[1]!();
    // In turn: simultaneous commits make the emulator garble an open gRPC listener.
    for (const { id } of earlier.slice(6)) await table('notifications').doc(id).update({ read: true });
    await send(await addAlert(user));
    await bell(8);
    stops[0]!();

    expect(staying).toEqual(sent);
    expect(leaving).toEqual(sent.slice(0, 1));
  },
);
