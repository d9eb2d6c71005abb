import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { compact, mapValues, range } from 'es-toolkit';
import fc from 'fast-check';
import { sampleProfile, sampleUser } from '@/dev/sampleDocuments';
import { rowOf } from '@/domain/directory/rows';
import { installerCopyOf } from '@/domain/favourites/lists';
import { withDeparture, withProfile, withRow } from '@/domain/installers/knownInstaller';
import { createFollower, LIST_KEY } from '@/lib/storage/followList';
import { keepInstallerRows, recordsIn } from '@/lib/storage/records';
import { isSaved, whatToSave } from '@/lib/storage/whatToSave';
import { fromJson, toJson } from '@/utils/storedDates';

// The real lists and records, over a server in memory that behaves as Firestore does: all that it confirms comes
// down one ordered stream, however late, while copies and directory rows trail their source by any amount.

const PAGE = 2;
const profile = sampleProfile(sampleUser({ id: 'ioan' }));
const settle = () => new Promise(setImmediate);

function world() {
  // Newest first. `version` stands for all that a document says.
  const requests: { id: string; version: number; isOpen: boolean }[] = [];
  const server = { revision: 1, copy: 1, heldTile: 1 };
  const profileAt = (revision: number) => ({
    ...profile,
    revision,
    phone: `+40${revision}`,
    hidden: revision % 4 === 0,
  });
  const found = (documents) => documents.map((document) => ({ id: document.id, document: { ...document } }));
  const all = (rows) => ({ found: rows, readNext: null });

  let stream: { deliver(): void; fail?(error: Error): void }[] = [];
  const listeners = new Set<() => void>();
  const fetched = (value) =>
    new Promise((resolve, fail) => stream.push({ deliver: () => resolve(value), fail }));
  const reads: string[] = [];
  const pageAfter = (id?: string) => {
    const rows = requests.slice(requests.findIndex((one) => one.id === id) + 1).slice(0, PAGE);
    const readNext = () => (reads.push(rows.at(-1).id), fetched(pageAfter(rows.at(-1).id)));
    return { found: found(rows), readNext: rows.length === PAGE ? readNext : null };
  };
  const heads = {
    paged: ['requests', () => pageAfter()],
    open: ['requests', () => all(found(requests.filter(({ isOpen }) => isOpen)))],
    oldest: ['requests', () => all(found(requests.slice(-1)))],
    favourites: [
      'favourites',
      () =>
        all(found([{ id: 'f', installerId: 'ioan', installer: installerCopyOf(profileAt(server.copy)) }])),
    ],
    profile: [
      'installers',
      () =>
        all([
          { id: 'ioan', document: profileAt(server.revision).hidden ? null : profileAt(server.revision) },
        ]),
    ],
  };
  const sourceOf = ([kind, head]) => ({
    kind,
    readOne: (id) => fetched({ ...requests.find((one) => one.id === id) }),
    watchHead: (onData) => {
      const listener = () => {
        const page = head();
        stream.push({ deliver: () => listeners.has(listener) && onData(page) });
      };
      listeners.add(listener);
      listener();
      return () => listeners.delete(listener);
    },
  });

  let client: QueryClient;
  let followers;
  const following = new Map<string, () => void>();
  const cut = () => {
    following.forEach((stop) => stop());
    following.clear();
    stream.forEach(({ fail }) => fail?.(new Error('Offline.')));
    stream = [];
  };
  const start = (queries = []) => {
    client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    hydrate(client, { queries, mutations: [] });
    followers = mapValues(heads, (head, name) =>
      createFollower(client, [LIST_KEY, name], sourceOf(head), 'saved'),
    );
  };
  const onServer = (change: (roll: number) => unknown) => (roll: number) => (
    change(roll),
    listeners.forEach((tell) => tell())
  );
  start();

  const steps = {
    post: onServer(() => requests.unshift({ id: `r${requests.length}`, version: 1, isOpen: true })),
    change: onServer((roll) => {
      const request = requests[roll % requests.length];
      if (request)
        Object.assign(request, { version: request.version + 1, isOpen: request.isOpen && roll > 20 });
    }),
    editProfile: onServer(() => (server.revision += 1)),
    refreshCopy: onServer(() => (server.copy = Math.min(server.copy + 1, server.revision))),
    readTile: () => (server.heldTile = server.revision),
    search: () => {
      const held = profileAt(server.heldTile);
      if (!held.hidden)
        stream.push({
          deliver: () => keepInstallerRows(client, [rowOf(held)]),
        });
    },
    toggle: (roll: number) => {
      const name = Object.keys(heads)[roll % 5];
      following.get(name)?.();
      if (!following.delete(name)) following.set(name, followers[name].follow());
    },
    readMore: () => following.has('paged') && void followers.paged.readMore(),
    deliver: () => stream.shift()?.deliver(),
    cut,
    restart: () => {
      cut();
      start(fromJson(toJson(whatToSave(dehydrate(client, { shouldDehydrateQuery: isSaved }).queries))));
    },
  };
  const shown = (name: string) =>
    (client.getQueryData([LIST_KEY, name])?.ids ?? []).flatMap(
      (id) => recordsIn(client).requests?.[id] ?? [],
    );
  const drain = async () => {
    while (stream.length > 0) await Promise.resolve(steps.deliver()).then(settle);
  };
  const isCurrent = (name: string) => followers[name].status.getState().isCurrent;
  return {
    steps,
    shown,
    drain,
    isCurrent,
    missing: () =>
      client
        .getQueriesData({ queryKey: [LIST_KEY] })
        .flatMap(([, { kind, ids }]) => ids.filter((id) => !recordsIn(client)[kind][id])),
    following,
    requests,
    reads,
    records: () => recordsIn(client),
    isDrained: () => stream.length === 0,
  };
}

const WEIGHTS = {
  post: 4,
  change: 4,
  editProfile: 2,
  refreshCopy: 2,
  readTile: 1,
  search: 2,
  toggle: 5,
  readMore: 4,
  deliver: 8,
  drain: 6,
  cut: 1,
  restart: 1,
};
const anyStep = fc.tuple(
  fc.oneof(...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
  fc.nat(60),
);

test('through changes, delays, cuts and restarts, nothing shown goes back in time or passes for current when it is not', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 40, maxLength: 120 }), async (steps) => {
      const phone = world();
      const newest: Record<string, number> = {};
      try {
        for (const [name, roll] of steps) {
          await (name === 'drain' ? phone.drain() : phone.steps[name](roll));
          await settle();
          const { row, profile: whole } = phone.records().installers?.ioan ?? {};
          const numbers = compact([row, whole]).map(({ phone }) => ({
            id: 'ioan',
            version: Number(phone.slice(3)),
          }));
          for (const { id, version } of [...['paged', 'open', 'oldest'].flatMap(phone.shown), ...numbers]) {
            if (version < newest[id]) throw new Error(`${id} went back to ${version} after ${name}.`);
            newest[id] = version;
          }
          if (phone.missing().length > 0) throw new Error(`A list lost its record after ${name}.`);
          const current = ['paged', 'open'].filter(phone.isCurrent);
          if (current.some((list) => !phone.following.has(list)))
            throw new Error('A list that nobody follows passes for current.');
          if (!phone.isDrained()) continue;
          const paged = phone.shown('paged');
          if (current.includes('open'))
            expect(phone.shown('open')).toEqual(phone.requests.filter(({ isOpen }) => isOpen));
          if (current.includes('paged')) {
            expect(paged.slice(0, PAGE)).toEqual(phone.requests.slice(0, PAGE));
            expect(paged.map(({ id }) => id)).toEqual(
              phone.requests.slice(0, paged.length).map(({ id }) => id),
            );
          }
        }
      } finally {
        phone.steps.cut();
      }
    }),
    { numRuns: 200 },
  );
});

test.each([undefined, 1])(
  'a late row does not bring back an installer who has left, last seen at revision %s',
  (seen) => {
    const rowAt = (revision: number) => rowOf({ ...profile, revision });
    const gone = withProfile(seen && withRow(undefined, rowAt(seen)), null);
    expect(withRow(gone, rowAt(4)).row).toBeNull();

    // One who is restored comes back once no copy can be that late, or as soon as a copy has dated their leaving.
    expect(withRow(gone, rowAt(6), Date.now() + 120_000).row).toEqual(rowAt(6));
    expect([4, 6].map((revision) => withRow(withDeparture(gone, 5), rowAt(revision)).row)).toEqual([
      null,
      rowAt(6),
    ]);
  },
);

test('paging reads no page twice, though rows keep arriving at the head', async () => {
  const { steps, drain, shown, reads } = world();
  range(7).forEach(steps.post);
  steps.toggle(0);
  for (let pages = 0; pages < 4; pages += 1) await drain().then(steps.readMore).then(steps.post);
  await drain();
  steps.cut();
  expect([reads, shown('paged').length]).toEqual([['r5', 'r3', 'r1'], 11]);
});

test('no amount of newer lists pushes a pinned one off the phone, and only listed records are saved', () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const text = 'x'.repeat(250_000);
  client.setQueryData(['records'], { requests: { pinned: { text }, a: { text }, b: { text }, unsaved: {} } });
  ['pinned', 'a', 'b', 'unsaved'].forEach((id, index) => {
    const keep = ['pinned', 'saved', 'saved'][index];
    client.setQueryData([LIST_KEY, id], { kind: 'requests', keep, ids: [id] }, { updatedAt: index + 1 });
  });
  const saved = whatToSave(dehydrate(client, { shouldDehydrateQuery: isSaved }).queries);
  expect(Object.keys(saved.at(-1).state.data.requests)).toEqual(['pinned', 'b']);
});
