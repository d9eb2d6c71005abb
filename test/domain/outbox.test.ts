import { range, union } from 'es-toolkit';
import fc from 'fast-check';
import { blankDraft, unaddressed } from '@/domain/requests/draft';
import { createOutbox } from '@/lib/requests/outbox';
import { fromJson, toJson } from '@/utils/storedDates';

const settle = () => new Promise(setImmediate);
const blank = blankDraft('draft', unaddressed(null), new Date());

/** A phone and a server on which every step waits its turn, so that the app can be killed between any two. */
function world() {
  const [copies, uploaded] = [new Set<string>(), new Set<string>()];
  const posted = new Map<string, { title: string; photos: string[]; isCancelled?: true }>();
  const disk = { json: '[]' };
  let waiting: ((losesReply: boolean) => void)[] = [];
  const later = (effect: () => unknown, canFail = false) =>
    new Promise((resolve, reject) =>
      waiting.push(() => {
        const result = effect();
        waiting.push((losesReply) =>
          losesReply && canFail ? reject(new Error('No reply.')) : resolve(result),
        );
      }),
    );
  const start = async () => {
    waiting = [];
    const outbox = createOutbox({
      load: async () => fromJson(disk.json),
      save: (drafts) => later(() => (disk.json = toJson(drafts))),
      hasCopy: async ({ key }) => copies.has(key),
      upload: (photos) =>
        later(() => photos.forEach(({ key }) => copies.has(key) && uploaded.add(key)), true),
      release: (photos) => later(() => photos.forEach(({ key }) => copies.delete(key))),
      isUploaded: ({ key }) => uploaded.has(key),
      call: (_, { id, title, photoKeys }) => later(() => posted.set(id, { title, photos: photoKeys }), true),
      addPhotos: (id, keys) =>
        later(() => (posted.get(id).photos = union(posted.get(id).photos, keys)), true),
      cancel: (id) => later(() => Object.assign(posted.get(id) ?? {}, { isCancelled: true }), true),
    });
    await settle();
    return outbox;
  };
  const advance = (losesReply = false) => (waiting.shift()?.(losesReply), settle());
  const finish = async () => {
    while (waiting.length > 0) await advance();
  };
  return {
    isIdle: () => waiting.length === 0,
    start,
    advance,
    finish,
    later,
    copies,
    uploaded,
    posted,
    disk,
  };
}

test.each(range(14))(
  'a hurried post gets all its photos, though step %i loses its reply and the app is killed',
  async (steps) => {
    const phone = world();
    const draft = { ...blank, photos: ['sent', 'late'].map((key) => ({ key, isNew: true })) };
    draft.photos.forEach(({ key }) => phone.copies.add(key));
    phone.uploaded.add('sent');
    let outbox = await phone.start();
    const send = () => outbox.send({ call: 'postRequest', draft }, draft).catch(() => null);
    void send();
    outbox.hurry(draft.id);
    await settle();
    for (const step of range(steps)) await phone.advance(step === steps - 1);

    outbox = await phone.start();
    const left = outbox.state.getState().drafts[draft.id];
    // Told that it is posted already, a household may send it again or start over.
    if (left && !left.isPosted && phone.posted.size > 0 && steps % 2) void outbox.forget(draft.id);
    else if (!left?.isPosted) void send();
    await phone.finish();
    expect([[...phone.posted.values()], phone.disk.json]).toEqual([
      [{ title: '', photos: ['sent', 'late'] }],
      '[]',
    ]);
  },
);

const anyStep = fc.constantFrom('type', 'pick', 'send', 'kill', 'loseReply', ...Array(5).fill('advance'));

test('killed at any step of posting, the app loses nothing saved unannounced, and at most one request results', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 10, maxLength: 50 }), async (steps) => {
      const phone = world();
      let outbox = await phone.start();
      let draft = blank;
      const change = (fields) =>
        void outbox.keep({ call: 'postRequest', draft: (draft = { ...draft, ...fields }) });
      const send = () => outbox.send({ call: 'postRequest', draft }, draft).catch(() => null);
      const isOver = () => phone.posted.size > 0 && !outbox.state.getState().drafts[draft.id];

      for (const [index, step] of steps.entries()) {
        if (isOver()) break;
        const isLocked = outbox.sendingOf(draft.id) !== undefined;
        if (step === 'type' && !isLocked) change({ title: `${draft.title}${index} ` });
        if (step === 'pick' && !isLocked) {
          change({ photos: [...draft.photos, { key: `p${index}`, isNew: true }] });
          void phone.later(() => phone.copies.add(`p${index}`));
        }
        if (step === 'send') void send();
        if (step === 'advance' || step === 'loseReply') await phone.advance(step === 'loseReply');
        if (step !== 'kill') continue;
        const [saved] = fromJson(phone.disk.json);
        // Only a write that was still under way may be missing.
        if (phone.isIdle() && (draft.title || draft.photos.length))
          expect(saved.draft).toMatchObject({
            title: draft.title,
            photos: expect.arrayContaining(draft.photos),
          });
        outbox = await phone.start();
        const [kept] = Object.values(outbox.state.getState().drafts);
        expect(kept?.draft).toEqual(
          saved && {
            ...saved.draft,
            photos: saved.draft.photos.filter((_, at) => !kept.lostPhotos?.includes(at + 1)),
          },
        );
        expect(kept?.draft.photos.filter(({ key }) => !phone.copies.has(key)) ?? []).toEqual([]);
        if (!isOver()) draft = kept?.draft ?? { ...blank, id: `draft${index}` };
      }
      await phone.finish();
      if (!isOver()) await Promise.all([send(), phone.finish()]);

      const photos = draft.photos.map(({ key }) => key);
      expect([...phone.posted.values()]).toEqual([{ title: draft.title, photos }]);
      expect(photos.filter((key) => !phone.uploaded.has(key))).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

const ENDINGS = range(8).flatMap((steps) =>
  ['nothing', 'a lost reply', 'a kill'].map((mishap) => [steps, mishap] as const),
);

test.each(ENDINGS)(
  'a draft discarded %i steps into its sending leaves no open request, after %s',
  async (steps, mishap) => {
    const phone = world();
    let outbox = await phone.start();
    void outbox.send({ call: 'postRequest', draft: blank }, blank);
    for (let count = 0; count < steps; count += 1) await phone.advance();
    let isDiscarded = false;
    void outbox.discard(blank.id).then(() => (isDiscarded = true));
    while (!isDiscarded) await phone.advance(mishap === 'a lost reply');
    if (mishap === 'a kill') outbox = await phone.start();
    await phone.finish();
    expect([[...phone.posted.values()].filter(({ isCancelled }) => !isCancelled), phone.disk.json]).toEqual([
      [],
      '[]',
    ]);
  },
);
