import { Transaction } from 'firebase-admin/firestore';
import { object, string } from 'yup';
import { WAKE_SUFFIX } from '@/constants/calls';
import { transactionCall } from '@/functions/src/platform/calls';
import { table } from '@/functions/src/platform/collections';
import { firestore } from '@/functions/src/platform/firebase';
import { refusal } from '@/functions/src/platform/refusal';
import { readServerSettings } from '@/functions/src/platform/settings';
import { callPath } from '@/utils/callPath';
import { refusalOf } from '../support/calls';
import { addUser } from '../support/data';

const rename = transactionCall(
  { name: 'rename', who: 'household', perHour: 3, schema: object({ to: string().required() }) },
  async (work, caller, { to }) => {
    work.update(table('users').doc(caller.id), { displayName: to });
    if (to === 'refused') throw refusal('not-found', 'not_found');
  },
);

const attempt = (user, data, path = '/') =>
  refusalOf(rename.run({ data, auth: { uid: user.id, token: { role: user.role } }, rawRequest: { path } }));

async function post(path: string, data = {}) {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(`${process.env.FUNCTIONS_URL}/${path}`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ data }),
  });
  return response.json();
}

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

test('waking a function connects it once, and reads, changes and counts nothing', async () => {
  const user = await addUser();
  const [opened, committed] = [jest.spyOn(firestore, 'collection'), jest.spyOn(firestore, 'batch')];
  for (let wakes = 0; wakes < 5; wakes++)
    expect(await attempt(user, { to: 'Ana' }, WAKE_SUFFIX)).toBe('not refused');

  expect(opened).not.toHaveBeenCalled();
  expect(committed).toHaveBeenCalledTimes(1);
  expect((await table('users').doc(user.id).get()).data()).toEqual(user);
  expect(await attempt(user, { to: 'Ana' })).toBe('not refused');
});

test('at its address, a call that shares a function answers, refuses and wakes like any other', async () => {
  expect(await post(callPath('readClock'))).toEqual({ result: { now: expect.any(Number) } });
  for (const name of ['listJobs', 'postRequest']) {
    expect((await post(callPath(name))).error.details.reason).toBe('signed_out');
    expect(await post(callPath(name) + WAKE_SUFFIX)).toEqual({ result: null });
  }
  for (const path of ['calls', 'calls/postRequest', 'calls/constructor'])
    expect((await post(path)).error.status).toBe('NOT_FOUND');
});

test('a value that Firebase cannot decode is bad input, while a text may name its key', async () => {
  const deep = JSON.parse('['.repeat(1000) + ']'.repeat(1000));
  for (const path of ['listJobs', 'postRequest'].map(callPath)) {
    for (const data of [{ '@type': 'x' }, { title: [{ '@type': 'x' }] }, deep])
      expect((await post(path, data)).error).toEqual({ status: 'INVALID_ARGUMENT', message: 'Bad Request' });
    expect((await post(path, { title: '{"@type":"x"}' })).error.details.reason).toBe('signed_out');
  }
});

test('only a call with a function of its own can be defined with a runtime', () => {
  const define = (name: string) =>
    transactionCall(
      { name, who: 'member', perHour: 1, schema: object(), runtime: { memory: '1GiB' } },
      async () => {},
    );

  expect(() => define('listJobs')).toThrow('listJobs sets a runtime');
  expect(() => define('postRequest')).not.toThrow();
});

test.each([
  ['long', { to: 'a'.repeat(16_001) }],
  ['wide', { to: 'Ana', extra: Array(301).fill(0) }],
  ['deep', { to: 'Ana', extra: [[[[0]]]] }],
])('input that is too %s is refused', async (_, data) => {
  expect(await attempt(await addUser(), data)).toBe('input_too_large');
});

test('what a call reads ahead travels with its caller, and is fetched once', async () => {
  const [user, other] = [await addUser(), await addUser()];
  const read = (work, { id }) => work.read(table('users').doc(id));
  const look = transactionCall(
    {
      name: 'look',
      who: 'household',
      perHour: 3,
      schema: object({ id: string().required() }),
      readAhead: (work, input) => [read(work, input)],
    },
    async (work, _, input) => (await read(work, input)).id,
  );
  const ask = ({ id: uid, role }, data) => look.run({ data, auth: { uid, token: { role } } });
  const getAll = jest.spyOn(Transaction.prototype, 'getAll');

  expect(await ask(user, { id: other.id })).toBe(other.id);
  expect(getAll.mock.calls.map((refs) => refs.map(({ id }) => id))).toEqual([[other.id, user.id]]);
  getAll.mockRestore();
  expect(await refusalOf(ask(user, {}))).toBe('invalid_input');
  expect(await refusalOf(ask(await addUser({ role: 'installer' }), {}))).toBe('wrong_role');
});

test('missing settings are named', () => {
  expect(() => readServerSettings({ ...process.env, SMTP_URL: ' ', MAIL_FROM: undefined })).toThrow(
    /SMTP_URL is missing\n- MAIL_FROM is missing/,
  );
});
