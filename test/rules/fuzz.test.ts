import fc from 'fast-check';
import { clearData } from '@/dev/stack/clearData';
import * as functions from '@/functions/src';
import { rebuildDirectory } from '@/functions/src/directory/rebuild';
import { visit } from '../functions/support/gatewayServers';
import { call, refusalOf } from '../support/calls';
import { CALLABLES } from './support/callables';
import { store, worldOf } from './support/world';

// Every call and page, with one part of a good input spoiled at a time. A refusal is fine; a server error is not.

const ODD_TEXTS = [
  '',
  '..',
  '\u3164',
  '\u0000',
  'a/b',
  '__x__',
  '%',
  'NaN',
  '1e999',
  '2027-02-30',
  '9999-99-99T99:99:99Z',
  '<b>',
  'a'.repeat(3000),
];
const ODD_VALUES = [
  null,
  true,
  -1,
  1e308,
  'Ana\ud800',
  [],
  [null],
  [[]],
  {},
  { toString: 1 },
  [{ valueOf: 1, toString: 1 }],
  { length: 1 },
  ...ODD_TEXTS,
];

/** Optional, and so in no good input of the matrix. */
const OPTIONAL_FIELDS = [
  'afterId',
  'alsoPublic',
  'alsoReviews',
  'attemptId',
  'decisionId',
  'details',
  'estimate',
  'language',
  'minutes',
  'replacesId',
  'reportsSeen',
  'reviewSeen',
  'signUp',
  'source',
  'targetInstallerId',
  'termsSeen',
  'text',
  'urgent',
  'versionSeen',
  'constructor',
];

const oddValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...ODD_VALUES) },
  fc.jsonValue({ maxDepth: 2 }),
);

function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);
}

function spoiled(input, [key, ...rest]: string[], value: unknown) {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(input) ? [...input] : { ...input }, {
    [key]: spoiled(input[key], rest, value),
  });
}

test.each(Object.entries(CALLABLES))(
  '%s answers bad input with no server error',
  async (name, { by, input }) => {
    const world = worldOf('fuzz');
    const caller = world.people[by[0]];
    await clearData();
    await store(world.documents);
    await rebuildDirectory();
    const good = JSON.parse(JSON.stringify(await input(world, caller)));
    const paths = [[], ...pathsIn(good)];
    for (const value of ['Ana\ud800', { toString: 1 }])
      expect(await refusalOf(call(caller, name, spoiled(good, paths.at(-1), value)))).toBe('invalid_input');

    const path = fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...paths) },
      fc.constantFrom(...OPTIONAL_FIELDS.map((field) => [field])),
    );
    const rate = `callRates/${caller.id}_${name}_${Math.floor(Date.now() / 3_600_000)}`;
    const failures = [];
    for (const [at, value] of fc.sample(fc.tuple(path, oddValue), Math.min(150, 4 * paths.length))) {
      // Or the hour's rate, or a deletion that went through, would turn the rest away unread.
      await store({ [rate]: undefined, [`users/${caller.id}`]: caller });
      const answer = await refusalOf(call(caller, name, spoiled(good, at, value)));
      if (['server_failed', 'too_many_calls', 'signed_out'].includes(answer))
        failures.push({ at, value, answer });
    }
    expect(failures).toEqual([]);
  },
);

const PAGES = Object.keys(functions).filter((name) => functions[name].__endpoint?.httpsTrigger);
const NAMES = [
  'lang',
  'lang[]',
  'a[toString]',
  'key[toString]',
  '__proto__',
  'id',
  'type',
  'targetId',
  'role',
  'user',
  'signature',
  'token',
  'key',
  'size',
  'identifier',
  'code',
  'hasCode',
];

// Through the emulator, as Express reads the query and the form before any page does.
test.each([...PAGES, 'a/AAAAAAAAAAAAAAAA', 'media-photo'])(
  'the page %s answers bad input with no server error',
  async (page) => {
    const url = `${process.env.FUNCTIONS_URL}/${page}`;
    const fields = fc.dictionary(
      fc.constantFrom(...NAMES),
      fc.oneof(fc.constantFrom(...ODD_TEXTS), fc.string({ unit: 'binary' })),
      { maxKeys: 4 },
    );
    expect((await visit(`${url}?lang[]=en&a[toString]=1`)).status).toBeLessThan(500);
    for (const [query, form] of fc.sample(
      fc.tuple(fields, fc.option(fields, { nil: undefined, freq: 2 })),
      20,
    )) {
      const { status } = await visit(`${url}?${new URLSearchParams(query)}`, form);
      expect({ query, form, failed: status >= 500 }).toEqual({ query, form, failed: false });
    }
  },
);

test('fault: the deletion page refuses a 3 MB identifier without echoing it', async () => {
  const { status, html } = await visit(`${process.env.FUNCTIONS_URL}/deleteAccountPage`, {
    identifier: 'a'.repeat(3_000_000),
  });
  expect([status, html.length < 20_000]).toEqual([400, true]);
  expect(html).toContain('That is too much data to send at once.');
});
