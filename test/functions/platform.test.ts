import { object, string } from 'yup';
import { transactionCall } from '@/functions/src/platform/calls';
import { table } from '@/functions/src/platform/collections';
import { refusal } from '@/functions/src/platform/refusal';
import { readServerSettings } from '@/functions/src/platform/settings';
import { refusalOf } from '../support/calls';
import { addUser } from '../support/data';

const rename = transactionCall(
  { name: 'rename', who: 'household', perHour: 3, schema: object({ to: string().required() }) },
  async (work, caller, { to }) => {
    work.update(table('users').doc(caller.id), { displayName: to });
    if (to === 'refused') throw refusal('not-found', 'not_found');
  },
);

const attempt = (user, data) =>
  refusalOf(rename.run({ data, auth: { uid: user.id, token: { role: user.role } } }));

afterEach(() => jest.restoreAllMocks());

test('a refused call writes nothing, yet counts toward the hourly limit', async () => {
  // The count starts afresh on the hour.
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const user = await addUser();
  const reasons = [];
  for (const to of ['refused', '', 'refused', 'Ana']) reasons.push(await attempt(user, { to }));

  expect(reasons).toEqual(['not_found', 'invalid_input', 'not_found', 'too_many_calls']);
  expect((await table('users').doc(user.id).get()).data()).toEqual(user);
});

test.each([
  ['long', { to: 'a'.repeat(16_001) }],
  ['wide', { to: 'Ana', extra: Array(301).fill(0) }],
  ['deep', { to: 'Ana', extra: [[[[0]]]] }],
])('input that is too %s is refused', async (_, data) => {
  expect(await attempt(await addUser(), data)).toBe('input_too_large');
});

test('missing settings are named', () => {
  expect(() => readServerSettings({ ...process.env, SMTP_URL: ' ', MAIL_FROM: undefined })).toThrow(
    /SMTP_URL is missing\n- MAIL_FROM is missing/,
  );
});
