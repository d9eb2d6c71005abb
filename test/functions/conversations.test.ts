import { randomUUID } from 'node:crypto';
import { photoFor } from '@/adapters/media/server/access';
import { daysFromNow } from '@/dev/sampleDocuments';
import { eraseClosedRequests, remaskMessages } from '@/functions/src';
import { table } from '@/functions/src/platform/collections';
import { ageJob } from '../support/applications';
import { call, refusalOf } from '../support/calls';
import { conversationOf } from '../support/conversations';
import { addInstaller, addUser, inboxOf, kmNorth } from '../support/data';
import { addCast, jobIn, WAYS_TO_STATES, type Cast } from '../support/jobStates';
import { addModerator, decide, report } from '../support/moderation';
import { addUpload } from '../support/pictures';
import { newEmail, newMobile } from '../support/signIn';
import { collectionsHolding } from '../support/storedText';
import { alertChannels, startClockAt } from './support/alertChannels';

jest.mock('@gateway/sms', () => jest.requireActual('@/adapters/sms/httpSms'));

const { mail, deliver, textsTo } = alertChannels();

let cast: Cast, household, installer;

beforeEach(async () => {
  startClockAt('10:00');
  ({ household, installer } = cast = await addCast());
});

async function talkIn(state: keyof typeof WAYS_TO_STATES) {
  const job = await jobIn(state, cast);
  return { job, talk: conversationOf(job, installer) };
}

const sees = async (viewer, key: string) => Boolean(await photoFor(viewer, key, 'thumbnail'));

test('an installer asks three things at most until the household answers, and a retry never doubles', async () => {
  const { talk } = await talkIn('open');
  expect(await refusalOf(talk.say(household, 'Hello'))).toBe('conversation_not_begun');
  const id = randomUUID();
  await Promise.all([talk.say(installer, 'Floor?', { id }), talk.say(installer, 'Floor?', { id })]);
  for (const text of ['Wall?', 'Make?']) await talk.say(installer, text);
  expect(await refusalOf(talk.say(installer, 'Well?'))).toBe('conversation_awaits_answer');
  await talk.say(installer, 'Floor?', { id });

  await talk.say(household, 'Eighth');
  await talk.say(installer, 'Thanks');
  expect(await talk.texts()).toEqual(['Floor?', 'Wall?', 'Make?', 'Eighth', 'Thanks']);
});

test('only an installer who could apply may ask, and only in their own conversation', async () => {
  const { job, talk } = await talkIn('open');
  const faraway = await addInstaller(kmNorth(39));
  expect(await refusalOf(conversationOf(job, faraway).say(faraway, 'Hello'))).toBe('job_out_of_reach');
  for (const stranger of [cast.rival, await addUser()])
    expect(await refusalOf(talk.say(stranger, 'Hello'))).toBe('not_found');
});

test.each([
  ...['applied', 'scheduled', 'done', 'completed'].map((state) => [state, 'not refused']),
  ...['withdrawn', 'rejected', 'taken', 'expired', 'called_off', 'no_show', 'out_of_touch', 'cancelled'].map(
    (state) => [state, 'conversation_closed'],
  ),
])('with the job %s, a message is: %s', async (state, answer) => {
  const { talk } = await talkIn(state);
  for (const sender of [installer, household])
    expect(await refusalOf(talk.say(sender, 'Hello'))).toBe(answer);
});

test('it closes 30 days after completion, on a block, and on a suspension', async () => {
  const finished = await talkIn('completed');
  await ageJob(finished.job, 29 * 24);
  await finished.talk.say(household, 'It drips again');
  await ageJob(finished.job, 25);
  expect(await refusalOf(finished.talk.say(household, 'Hello'))).toBe('conversation_closed');

  const { job, talk } = await talkIn('open');
  const other = conversationOf(job, cast.rival);
  await talk.say(installer, 'Floor?');
  await other.say(cast.rival, 'Floor?');
  await call(household, 'blockPerson', { userId: installer.id });
  await decide(await addModerator(), 'suspend', { kind: 'account', id: cast.rival.id });
  expect(await refusalOf(talk.say(installer, 'Hello'))).toBe('conversation_closed');
  expect(await refusalOf(other.say(household, 'Hello'))).toBe('conversation_closed');
});

test('a household’s contacts are readable for exactly as long as its address is shared', async () => {
  const typed = ['Call 0722 000 111', 'It is at Str. Teilor nr. 14'];
  const { job, talk } = await talkIn('applied');
  const other = conversationOf(job, cast.rival);
  await other.say(cast.rival, 'Call me on 0744 000 222');
  await other.say(household, typed[0]);
  await talk.say(household, typed[0]);
  expect(await talk.texts()).toEqual(['Call [•••]']);

  await job.accept();
  await talk.say(household, typed[1]);
  expect(await talk.texts()).toEqual(typed);
  expect(await other.texts()).toEqual(['Call me on 0744 000 222', 'Call [•••]']);
  await job.cannot_come();
  expect((await talk.texts()).join()).not.toMatch(/722|Teilor/);

  const finished = await talkIn('completed');
  await finished.talk.say(household, typed[0]);
  await remaskMessages.run({});
  expect(await finished.talk.texts()).toEqual([typed[0]]);
  jest.setSystemTime(daysFromNow(31, '10:00'));
  await remaskMessages.run({});
  expect(await finished.talk.texts()).toEqual(['Call [•••]']);
});

test('bad input is refused by name, and stores nothing', async () => {
  const { talk } = await talkIn('applied');
  const problemOf = (text: string) => talk.say(installer, text).catch(({ details }) => details.fields.text);
  expect(await problemOf(' \u3164 ')).toContain('conversations.empty');
  expect(await problemOf('ț'.repeat(2001))).toContain('validation.tooLong');
  expect(await refusalOf(talk.say(installer, 'Look', { photoKeys: [await addUpload(household)] }))).toMatch(
    /^photo_/,
  );
  expect(await talk.stored()).toBeUndefined();

  await talk.say(installer, '👍'.repeat(2000));
  const [rate] = (await table('callRates').where('userId', '==', installer.id).get()).docs.filter(({ id }) =>
    id.includes('sendMessage'),
  );
  await rate.ref.update({ count: 120 });
  expect(await refusalOf(talk.say(installer, 'Again'))).toBe('too_many_calls');
});

test('a photo is for the two sides, and for the installer only while they are in the job', async () => {
  const { job, talk } = await talkIn('applied');
  const [hers, his] = [await addUpload(household), await addUpload(installer)];
  await talk.say(household, '', { photoKeys: [hers] });
  await talk.say(installer, '', { photoKeys: [his] });
  const access = () => Promise.all([sees(installer, hers), sees(household, his), sees(cast.rival, hers)]);
  expect(await access()).toEqual([true, true, false]);
  await job.chooseRival();
  expect(await access()).toEqual([false, true, false]);
});

test('unread messages make one inbox row, and one e-mail or SMS after 5 minutes', async () => {
  await table('users')
    .doc(household.id)
    .update({ email: newEmail(), provedPhone: (household.provedPhone = newMobile()) });
  const { talk } = await talkIn('open');
  await deliver();
  await table('users')
    .doc(installer.id)
    .update({ provedPhone: (installer.provedPhone = newMobile()) });
  const rows = async () => (await inboxOf(household)).map(({ kind, read }) => [kind, read]);

  const [first, second] = [await talk.say(installer, 'Floor?'), await talk.say(installer, 'Wall?')];
  await deliver(4);
  expect([await rows(), mail.received]).toEqual([[['new_message', false]], []]);
  await deliver(1);
  expect([mail.received.length, textsTo(household)]).toEqual([1, []]);

  await talk.read(household, first);
  expect([(await talk.stored()).household.unread, await rows()]).toEqual([1, [['new_message', false]]]);
  await talk.read(household, second);
  await talk.read(household, await talk.say(installer, 'Make?'));
  await talk.say(household, 'Eighth');
  await deliver(5);
  expect([await rows(), mail.received.length]).toEqual([[['new_message', true]], 1]);
  expect(textsTo(installer)).toEqual([expect.stringContaining('New message')]);
});

test('a message long after an unread one is news again, and none is told across a block', async () => {
  await table('users').doc(household.id).update({ email: newEmail() });
  const { talk } = await talkIn('open');
  for (const text of ['Floor?', 'Wall?']) {
    await talk.say(installer, text);
    await deliver(60);
  }
  await talk.say(installer, 'Well?');
  await call(household, 'blockPerson', { userId: installer.id });
  await deliver(5);
  expect([mail.received.length, (await inboxOf(household)).length]).toEqual([2, 1]);
});

test('a moderator sees only a reported message and those around it, and can remove it', async () => {
  const { talk } = await talkIn('scheduled');
  const ids = [];
  for (const text of ['One', 'Two 0722 000 111', 'Three', 'Insult', 'Five', 'Six', 'Seven'])
    ids.push(await talk.say(text === 'Insult' ? installer : household, text));
  const [moderator, target] = [
    await addModerator(),
    { kind: 'message', id: `${talk.id}_${ids[3]}` } as const,
  ];
  const inspect = (asked = target) => call(moderator, 'inspectContent', { target: asked });
  expect(await refusalOf(report(cast.rival, target))).toBe('not_found');
  expect(await refusalOf(inspect())).toBe('not_found');
  expect(await refusalOf(decide(moderator, 'remove', target))).toBe('not_found');

  await report(household, target);
  const { content } = await inspect();
  expect([...content.around.before, content, ...content.around.after].map(({ text }) => text)).toEqual([
    'Two [•••]',
    'Three',
    'Insult',
    'Five',
    'Six',
  ]);
  expect(await refusalOf(inspect({ ...target, id: `${talk.id}_${ids[6]}` }))).toBe('not_found');
  await decide(moderator, 'remove', target);
  expect(await talk.texts()).not.toContain('Insult');
});

test.each(['household', 'installer'])(
  'the %s exports it, and deleting their account erases it',
  async (role) => {
    const { talk } = await talkIn('scheduled');
    const photos = { household: await addUpload(household), installer: await addUpload(installer) };
    await talk.say(household, 'Zebra 0722 000 999', { photoKeys: [photos.household] });
    await talk.say(installer, 'Zebra too', { photoKeys: [photos.installer] });

    const { json, photoKeys } = await call(cast[role], 'exportMyData', {});
    expect(JSON.parse(json).conversations).toMatchObject([
      { messages: [{ text: 'Zebra 0722 000 999' }, { text: 'Zebra too' }] },
    ]);
    expect(photoKeys).toEqual([photos[role]]);
    await call(cast[role], 'deleteAccount', {});
    expect([await talk.texts(), await talk.stored(), await collectionsHolding('Zebra')]).toEqual([
      [],
      undefined,
      [],
    ]);
  },
);

test('it is erased 12 months after its last message', async () => {
  const { talk } = await talkIn('applied');
  await talk.say(installer, 'Floor?');
  for (const [days, left] of [
    [360, ['Floor?']],
    [367, []],
  ]) {
    await table('conversations')
      .doc(talk.id)
      .update({ lastMessageAt: daysFromNow(-days, '10:00') });
    await eraseClosedRequests.run({});
    expect(await talk.texts()).toEqual(left);
  }
});
