import { sortBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { photoFor } from '@/adapters/media/server/access';
import { clearData } from '@/dev/stack/clearData';
import { documentSeenUntil } from '@/domain/profiles/authorisations';
import { refreshCopies } from '@/functions/src/copies/copiedFacts';
import { table } from '@/functions/src/platform/collections';
import { alertKindsOf } from '../support/applications';
import { call, refusalOf } from '../support/calls';
import { addApplication, addInstaller, addRequest, addUser } from '../support/data';
import { addModerator, decide, report } from '../support/moderation';
import { addUpload } from '../support/pictures';
import { addReview, dayFromToday, profileOf } from '../support/profiles';
import { addAccount } from '../support/signIn';
import { collectionsHolding } from '../support/storedText';

let household, installer, moderator, review, target;

const queue = async () => (await table('cases').get()).docs.map((row) => row.data());
const inspect = (of = target, decisionId?: string) =>
  call(moderator, 'inspectContent', { target: of, decisionId });
const noticesOf = async ({ id }) =>
  (await table('notices').where('userId', '==', id).get()).docs.map((row) => row.data());
const decideOn = ({ version }, action: string, of = target) =>
  refusalOf(
    call(moderator, 'moderate', {
      id: randomUUID(),
      target: of,
      action,
      reason: 'As I read it.',
      versionSeen: version,
    }),
  );

beforeEach(async () => {
  await clearData();
  [household, installer, moderator] = await Promise.all([
    addAccount(),
    addInstaller(),
    addModerator({ phone: '+40733000999' }),
  ]);
  review = await addReview(installer, {
    householdId: household.id,
    requestId: 'one',
    stars: 2,
    text: 'Late.',
  });
  target = { kind: 'review', id: review.id };
});

test('fault: reporting again after a case has closed opens a new one, and each outcome reaches the reporter', async () => {
  await report(installer, target);
  await decide(moderator, 'dismiss', target);
  await report(installer, target, 'fraud');
  expect(await queue()).toMatchObject([{ reportCount: 1, reasons: ['fraud'] }]);
  await decide(moderator, 'hide', target);

  expect(sortBy(await noticesOf(installer), ['createdAt'])).toMatchObject([
    { action: 'dismiss', reason: '', report: { reason: 'abuse' } },
    { action: 'hide', reason: '', report: { reason: 'fraud' } },
  ]);
  expect(await alertKindsOf(installer)).toEqual(['moderation_notice', 'moderation_notice']);
});

test('fault: a case shows what the reporter saw, every report, and the author’s record', async () => {
  const estimate = { kind: 'amount', minLei: 9000, maxLei: 9000 } as const;
  const application = await addApplication(installer, await addRequest(household), { estimate });
  const profile = { kind: 'profile', id: installer.id } as const;
  await call(installer, 'replyToReview', { reviewId: review.id, text: 'You lie.' });
  await decide(moderator, 'hide', { kind: 'reply', id: review.id });
  for (let count = 0; count < 22; count++) await report(await addUser(), profile);

  expect((await inspect({ kind: 'application', id: application.id })).content).toMatchObject({
    terms: { estimate },
    phone: installer.phone,
  });
  expect((await inspect()).content.installerName).toBe('Ioan Mureșan');
  expect((await inspect({ kind: 'reply', id: review.id })).content.review).toEqual({
    stars: 2,
    text: 'Late.',
  });
  expect(await inspect(profile)).toMatchObject({
    content: { phone: installer.phone },
    reports: { length: 22 },
    author: { reportCount: 22, decisions: [{ kind: 'reply', action: 'hide' }] },
  });
});

test('fault: a log entry keeps the content, the reports and the reason for an appeal', async () => {
  const { id, title } = await addRequest(household);
  const [request, decisionId] = [{ kind: 'request', id } as const, randomUUID()];
  await report(installer, request, 'spam', 'It is an advertisement');
  await decide(await addModerator(), 'remove', request, decisionId);

  expect(await inspect(request, decisionId)).toMatchObject({
    state: 'removed',
    evidence: { content: { title }, reports: [{ details: 'It is an advertisement' }] },
    decisions: [{ id: decisionId, reason: 'Against the terms.', by: 'Dana I.' }],
  });
});

test('fault: a decision is refused once a colleague has decided or the author has edited', async () => {
  await report(installer, target);
  const opened = await inspect();
  await decide(await addModerator(), 'dismiss', target);
  expect([await decideOn(opened, 'hide'), await decideOn(await inspect(), 'hide')]).toEqual([
    'case_changed',
    'not refused',
  ]);

  const hidden = await inspect();
  await call(household, 'editReview', { requestId: 'one', stars: 1, text: 'An insult.' });
  expect(await decideOn(hidden, 'restore')).toBe('case_changed');
});

test('fault: a case shows that its author is suspended, and a restored profile that it stays hidden', async () => {
  const profile = { kind: 'profile', id: installer.id } as const;
  await report(household, profile);
  await decide(moderator, 'suspend', profile);
  expect(await queue()).toMatchObject([{ isAuthorSuspended: true }]);
  expect(await inspect(profile)).toMatchObject({
    state: 'hidden',
    author: { isSuspended: true, decisions: [{ action: 'suspend' }] },
  });

  await decide(moderator, 'hide', profile);
  expect(await decide(moderator, 'restore', profile)).toEqual({ staysHidden: true });
  expect(await noticesOf(installer)).toContainEqual(
    expect.objectContaining({ action: 'restore', staysHidden: true }),
  );
});

test('fault: a household is found by name, number or e-mail, and none of them is given away', async () => {
  for (const text of ['POPESCU', 'maria p.', '0722 000 111', household.email.toUpperCase()]) {
    const found = await call(moderator, 'findAccounts', { text });
    expect(found).toMatchObject([{ id: household.id, name: 'Maria P.', role: 'household' }]);
    expect(JSON.stringify(found)).not.toMatch(/Popescu|722000111|@/);
  }
  expect(await call(moderator, 'findAccounts', { text: 'Maria Rus' })).toEqual([]);

  // As when the phone writes the name itself.
  await table('users').doc(household.id).update({ displayName: 'Maria Rus' });
  await refreshCopies('users', household.id);
  expect(await call(moderator, 'findAccounts', { text: 'Maria Rus' })).toHaveLength(1);
});

test('fault: a moderator cannot decide their own report, and the queue does not show who reported', async () => {
  await report(moderator, target);
  expect([await refusalOf(inspect()), await refusalOf(decide(moderator, 'hide', target))]).toEqual([
    'own_matter',
    'own_matter',
  ]);
  expect(JSON.stringify(await queue())).not.toContain(moderator.id);
});

test('only moderators see an authorisation’s photo, and their mark lasts until its date', async () => {
  const [photoKey, expiresOn] = [await addUpload(installer), dayFromToday(30)];
  const seenOn = async (days: number) =>
    documentSeenUntil(await profileOf(installer), 'anre_gas', dayFromToday(days));
  await call(installer, 'sendAuthorisation', { kind: 'anre_gas', photoKey, expiresOn });
  await call(installer, 'saveProfile', { ...installer.profile, seenUntil: { anre_gas: expiresOn } });
  const viewers = await Promise.all(
    [installer, moderator, household].map((viewer) => photoFor(viewer, photoKey, 'full')),
  );
  expect([viewers.map(Boolean), await seenOn(0)]).toEqual([[true, true, false], null]);

  const [{ target: sent }] = await queue();
  await decide(moderator, 'approve', sent);
  await call(installer, 'saveProfile', installer.profile);
  expect([await seenOn(30), await seenOn(31), await queue()]).toEqual([expiresOn, null, []]);

  const opened = await inspect(sent);
  await call(installer, 'sendAuthorisation', { kind: 'anre_gas', photoKey, expiresOn: dayFromToday(900) });
  expect(await decideOn(opened, 'approve', sent)).toBe('case_changed');
  await decide(moderator, 'refuse', sent);
  expect(await seenOn(0)).toBe(expiresOn);
  await decide(moderator, 'refuse', sent);
  expect(await seenOn(0)).toBeNull();
  await decide(moderator, 'approve', sent);
  await call(installer, 'saveProfile', { ...installer.profile, displayName: 'Alt Nume' });
  expect(await seenOn(0)).toBeNull();

  await call(installer, 'sendAuthorisation', { kind: 'iscir', photoKey, expiresOn });
  await call(installer, 'deleteAccount');
  expect(await collectionsHolding(photoKey, 'Mureșan')).toEqual([]);
});

test('an unspecified ANRE stays until its installer says which', async () => {
  const saved = async (authorisations: string[]) => {
    await call(installer, 'saveProfile', { ...installer.profile, authorisations });
    return (await profileOf(installer)).authorisations;
  };
  expect([await saved(['iscir', 'anre']), await saved(['anre', 'anre_electrical'])]).toEqual([
    ['anre', 'iscir'],
    ['anre_electrical'],
  ]);
});
