import { execFile } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { build, type Metafile } from 'esbuild';
import { WAKE_SUFFIX } from '@/constants/calls';
import { CONTACT_KINDS } from '@/domain/input/masking';
import { allPlaces } from '@/domain/places';
import * as functions from '@/functions/src';
import { contactRef, table } from '@/functions/src/platform/collections';
import { functionsBuild, singleBundle } from '@/scripts/functionsBuild';
import { listFunctions } from '@/scripts/listFunctions';
import type { RequestInput } from '@/types/request';
import { addUser, requestInput } from '../support/data';

// The emulator runs one bundle of everything, so only these tests run the bundles that are deployed.

const FOLDER = path.resolve('.run/deployed-functions');
const names = listFunctions(functions).map(({ name }) => name);
let outputs: Metafile['outputs'];

const bundleOf = (name: string) => outputs[`.run/deployed-functions/lib/${name}.js`];

/** What an expression about `loaded` comes to in a new process with this environment. */
async function inInstance(env: Record<string, string>, expression: string) {
  const script = `const loaded = require('./lib'); Promise.resolve(${expression}).then(JSON.stringify).then(console.log)`;
  const options = { cwd: FOLDER, env: { ...process.env, ...env } };
  return JSON.parse((await promisify(execFile)(process.execPath, ['-e', script], options)).stdout);
}

beforeAll(async () => {
  rmSync(FOLDER, { recursive: true, force: true });
  const options = { ...functionsBuild(process.env, FOLDER), sourcemap: false };
  ({ outputs } = (await build({ ...options, metafile: true })).metafile);
});

test('at most 60 functions are deployed, each with a bundle of its own', () => {
  expect(names.length).toBeLessThanOrEqual(60);
  expect(Object.keys(functions).filter((name) => !bundleOf(name))).toEqual([]);
});

test('an instance loads only the function that it serves, and that function answers', async () => {
  expect(await inInstance({ FUNCTION_TARGET: 'a' }, 'Object.keys(loaded)')).toEqual(['a']);
  expect(await inInstance({ FUNCTION_TARGET: 'media.upload' }, 'typeof loaded.media.upload')).toBe(
    'function',
  );
  expect(
    await inInstance(
      { FUNCTION_TARGET: 'calls' },
      `loaded.calls.run({ rawRequest: { path: '/readClock' } })`,
    ),
  ).toEqual({ now: expect.any(Number) });
});

test.each([
  ['the CLI', {}],
  ['an emulator with its inspector on', { FUNCTION_TARGET: 'a', FUNCTION_DEBUG_MODE: 'true' }],
])('%s finds every function', async (_, env) => {
  expect(await inInstance(env, 'Object.keys(loaded).sort()')).toEqual(Object.keys(functions).sort());
});

test.each(['postRequest', 'applyToRequest'])('%s loads no dictionary, page or e-mail', (name) => {
  const files = Object.keys(bundleOf(name).inputs);
  expect(files).toContain('functions/src/platform/calls.ts');
  expect(files.filter((file) => /^locales|i18next|hono|src\/(email|pages)\//.test(file))).toEqual([]);
});

test('posting loads the life cycle and the numbering plan only for a request that needs them', async () => {
  const { id: uid, role } = await addUser();
  const post = (data: RequestInput) =>
    inInstance(
      { FUNCTION_TARGET: 'postRequest' },
      `loaded.postRequest.run(${JSON.stringify({ data, auth: { uid, token: { role } } })})
        .then(() => Object.keys(require.cache).join().match(/postAgain|numberingPlan/g))`,
    );
  const [first, second] = [requestInput(), requestInput()];
  const stored = async () => (await table('requests').doc(first.id).get()).data();

  expect(Object.keys(bundleOf('postRequest').inputs).join()).not.toMatch(/libphonenumber|lifecycle\/table/);
  expect(await post(first)).toBeNull();
  const opener = { name: 'Ana', phone: '0722 123 456' };
  expect(await post({ ...first, opener })).toEqual(['numberingPlan', 'postAgain']);
  expect((await contactRef(first.id).get()).data().phone).toBe('+40722123456');

  await table('requests').doc(first.id).update({ status: 'expired' });
  expect(await post({ ...second, replacesId: first.id })).toEqual(['postAgain']);
  expect(await stored()).toMatchObject({ replacedById: second.id });
});

test('waking the function loads the life cycle and the numbering plan, and compiles the masks of both bundles', async () => {
  const { files, compiled } = await inInstance(
    { FUNCTION_TARGET: 'postRequest' },
    `(async () => {
      const compiled = [];
      globalThis.RegExp = new Proxy(RegExp, { construct: (Plain, given) => (compiled[compiled.length] = new Plain(...given)) });
      await loaded.postRequest.run({ rawRequest: { path: '${WAKE_SUFFIX}' } });
      return { files: Object.keys(require.cache).join(), compiled: compiled.map(String) };
    })()`,
  );
  expect(files.match(/postAgain|numberingPlan/g).sort()).toEqual(['numberingPlan', 'postAgain']);
  for (const { pattern } of CONTACT_KINDS)
    expect(compiled.filter((mask) => mask === String(pattern()))).toHaveLength(2);
});

test('a function that needs a bad setting stops, and its log names the setting', async () => {
  const asking = inInstance(
    { FUNCTION_TARGET: 'requestCode', SMTP_URL: '' },
    `loaded.requestCode.run({ data: { identifier: 'ana@example.com', language: 'en' }, rawRequest: { headers: {} } })`,
  );
  await expect(asking).rejects.toThrow(/SMTP_URL is missing.*server_failed/s);
});

test('built for the server, a look-up finds each locality as the app does', async () => {
  const folder = `${FOLDER}/places`;
  await build(singleBundle(process.env, folder, 'domain/places/index.ts'));
  const { placeById } = jest.requireActual(`${folder}/lib`);

  expect(Object.keys(outputs)).toContain('.run/deployed-functions/lib/localities.json');
  expect(Object.keys(bundleOf('postRequest').inputs)).toContain('functions/src/platform/placeById.ts');
  expect(allPlaces().map(({ id }) => placeById(id))).toEqual(allPlaces());
  expect([0, -1, 68129, 46.7667, NaN].filter(placeById)).toEqual([]);
});
