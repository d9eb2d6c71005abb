import { randomUUID } from 'node:crypto';
import { codesRef } from '@/functions/src/accounts/codes';
import { table } from '@/functions/src/platform/collections';
import { auth } from '@/functions/src/platform/auth';
import { call, callWith, refusalOf } from '../support/calls';
import { lastCodeSentTo, messagesTo } from '../support/mailbox';
import {
  addAccount,
  newEmail,
  newMobile,
  passMinutes,
  payloadOf,
  proofOf,
  wrongCodeFor,
} from '../support/signIn';
import { collectionsHolding } from '../support/storedText';

jest.mock('@/functions/src/platform/log');

const signUp = { role: 'installer', displayName: ' Ion  Rus ', phone: '0264 123 456', acceptsTerms: true };

const codeFor = async (identifier: string) => (await proofOf(identifier)).code;

const verify = (identifier: string, code: string, rest = {}) =>
  call(null, 'verifyCode', { identifier, code, ...rest });

const userOf = async (answer) => (await table('users').doc(payloadOf(answer).uid).get()).data()!;

async function guessWrongly(identifier: string, times: number) {
  const wrong = await wrongCodeFor(identifier);
  const reasons = [];
  while (reasons.length < times) reasons.push(await refusalOf(verify(identifier, wrong)));
  return reasons;
}

test('a new address signs up with its code, and its role is stored as a field and a claim', async () => {
  const email = newEmail();
  await call(null, 'requestCode', { identifier: email.toUpperCase() });
  const code = (await lastCodeSentTo(email))!;
  expect(await collectionsHolding(email, `"${code}"`)).toEqual([]);

  expect(await verify(email, code)).toEqual({ needsSignUp: true });
  const answer = await verify(email, code, { signUp: { ...signUp, moderator: true }, language: 'en' });

  const user = await userOf(answer);
  expect(user).toMatchObject({
    role: 'installer',
    displayName: 'Ion Rus',
    phone: '+40264123456',
    provedPhone: null,
    email,
    language: 'en',
    moderator: false,
  });
  expect((await auth.getUser(user.id)).customClaims).toEqual({ role: 'installer' });
  expect(payloadOf(answer).claims).toBeUndefined();
  expect(await refusalOf(verify(email, code))).toBe('code_expired');

  const again = await verify(email, await codeFor(email), { signUp: { ...signUp, role: 'household' } });
  expect(await userOf(again)).toEqual(user);
});

test('a mobile gets its code in one plain SMS, and becomes the contact phone', async () => {
  const mobile = newMobile();
  const answer = await verify(mobile, await codeFor(mobile), { signUp: { ...signUp, phone: null } });

  expect(await userOf(answer)).toMatchObject({ phone: mobile, provedPhone: mobile, email: null });
  expect(await messagesTo(mobile)).toMatchObject([
    { channel: 'sms', text: expect.stringMatching(/^[ -~]{1,160}$/) },
  ]);
});

test('a bad sign-up names each field and leaves the code usable', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  const bad = { role: 'moderator', displayName: '12', acceptsTerms: false };
  const { details } = await verify(email, code, { signUp: bad }).catch((error) => error);

  expect(Object.keys(details.fields).sort()).toEqual(
    ['acceptsTerms', 'displayName', 'phone', 'role'].map((field) => `signUp.${field}`),
  );
  expect(await verify(email, code, { signUp })).toHaveProperty('token');
});

test.each([[null], [{}], [{ identifier: 7, code: [] }], [{ identifier: {}, code: null, signUp: 'yes' }]])(
  'malformed input %j is refused as invalid',
  async (input) => {
    for (const name of ['requestCode', 'verifyCode'])
      expect(await refusalOf(call(null, name, input))).toBe('invalid_input');
  },
);

test('a phone that was only typed, or an address that only Auth knows, signs nobody in', async () => {
  const { id, phone } = await addAccount({ phone: newMobile() });
  const { email } = await auth.updateUser(id, { email: newEmail() });
  for (const identifier of [phone, email!])
    expect(await verify(identifier, await codeFor(identifier))).toEqual({ needsSignUp: true });
});

test('known and unknown identifiers get the same replies, and five guesses end a code', async () => {
  for (const email of [(await addAccount()).email, newEmail()]) {
    expect(await refusalOf(verify(email, '123456'))).toBe('code_expired');
    const code = await codeFor(email);
    expect(await guessWrongly(email, 5)).toEqual([...Array(4).fill('code_wrong'), 'code_exhausted']);
    expect(await refusalOf(verify(email, code))).toBe('code_exhausted');
  }
});

test('fault: four wrong codes, a resend and one more wrong make five failures', async () => {
  const email = newEmail();
  await codeFor(email);
  await guessWrongly(email, 4);
  await codeFor(email);

  expect(await guessWrongly(email, 1)).toEqual(['code_wrong']);
  expect((await codesRef(email).get()).data()?.guessers).toMatchObject([{ failures: 5 }]);
});

test('fault: the first of two codes is answered with "use the newest", which still works', async () => {
  const { email } = await addAccount();
  const [first, second] = [await codeFor(email), await codeFor(email)];

  expect(await refusalOf(verify(email, first))).toBe('code_replaced');
  expect(await verify(email, second)).toHaveProperty('token');
});

test('ten failures bring a wait that passes, and a right code then clears them', async () => {
  const { email } = await addAccount();
  for (const guesses of [5, 5]) await codeFor(email).then(() => guessWrongly(email, guesses));
  const code = await codeFor(email);
  expect(await refusalOf(verify(email, code))).toBe('code_delayed');

  await passMinutes(email, 1);
  expect(await verify(email, code)).toHaveProperty('token');
  expect((await codesRef(email).get()).data()?.guessers).toEqual([]);
});

test('one code used from several places at once signs in one, and only that one may retry', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  const attempts = Array.from({ length: 3 }, () => ({ signUp, attemptId: randomUUID() }));
  const tryAll = () => Promise.all(attempts.map((attempt) => refusalOf(verify(email, code, attempt))));

  const outcomes = await tryAll();
  expect([...outcomes].sort()).toEqual(['code_expired', 'code_expired', 'not refused']);
  expect(await tryAll()).toEqual(outcomes);
  expect((await table('users').where('email', '==', email).get()).size).toBe(1);

  await passMinutes(email, 10);
  expect(await tryAll()).toEqual(Array(3).fill('code_expired'));
});

test('a sign-up that fails at Auth is completed by its retry', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  const attempt = { signUp, attemptId: randomUUID() };
  jest.spyOn(auth, 'setCustomUserClaims').mockRejectedValueOnce(new Error('Auth is down.'));
  expect(await refusalOf(verify(email, code, attempt))).toBe('server_failed');

  const { id } = await userOf(await verify(email, code, attempt));
  expect((await auth.getUser(id)).customClaims).toEqual({ role: 'installer' });
});

test('a second identifier is added by its code, and then signs in to the same account', async () => {
  const [user, other] = [await addAccount(), await addAccount()];
  const identifier = newMobile();
  const add = (caller, proof) => refusalOf(call(caller, 'addIdentifier', proof));
  const proof = { identifier, code: await codeFor(identifier) };

  expect(await add(user, { identifier, code: await wrongCodeFor(identifier) })).toBe('code_wrong');
  expect([await add(user, proof), await add(user, proof)]).toEqual(['not refused', 'not refused']);
  expect(await refusalOf(verify(identifier, proof.code))).toBe('code_expired');

  const code = await codeFor(identifier);
  expect(await add(other, { identifier, code })).toBe('identifier_taken');
  expect(await userOf(await verify(identifier, code))).toMatchObject({ ...user, provedPhone: identifier });

  const email = newEmail();
  expect(await add(user, { identifier: email, code: await codeFor(email) })).toBe('identifier_already_set');
});

test('fault: a stranger asks for someone’s five codes and guesses wrong, and the owner still signs in', async () => {
  const { id, email: identifier } = await addAccount();
  const stranger = (name: string, more = {}) =>
    refusalOf(callWith({ from: '198.51.100.7' }, name, { identifier, ...more }));
  for (let round = 0; round < 5; round++) {
    await stranger('requestCode');
    const code = await wrongCodeFor(identifier);
    for (let guess = 0; guess < 5; guess++) await stranger('verifyCode', { code });
  }
  const code = await lastCodeSentTo(identifier);
  expect(await stranger('verifyCode', { code })).toBe('code_delayed');

  await passMinutes(identifier, 45);
  await expect(call(null, 'requestCode', { identifier })).rejects.toMatchObject({
    details: { reason: 'too_many_codes', values: { context: 'usable' } },
  });
  expect(payloadOf(await verify(identifier, code)).uid).toBe(id);
});
