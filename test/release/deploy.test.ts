import { deployFunctions, probeFunctions, removeOldFunctions } from '@/scripts/release/deployFunctions';
import { deployIndexes } from '@/scripts/release/deployIndexes';
import { deployedByCli, startStandInProject } from './standInProject';

const FUNCTIONS = Array.from({ length: 47 }, (_, index) => ({
  name: `call${index}`,
  trigger: 'http' as const,
}));

let project: Awaited<ReturnType<typeof startStandInProject>>;

beforeEach(async () => {
  project = await startStandInProject();
});
afterEach(() => project.stop());

test('a function whose first deployment failed is found, and the repair that is named works', async () => {
  const probe = () => probeFunctions(project.url, FUNCTIONS, 'ours');
  project.failsToCreate = 'call9';
  expect(() => deployFunctions(project.cli, FUNCTIONS)).toThrow('error deploying');
  project.failsToCreate = '';
  deployFunctions(project.cli, FUNCTIONS);

  const { message } = await probe().catch((error) => error);
  expect(message.match(/^- .*/gm)).toEqual([`- ${project.url}/call9 answers 403`]);

  project.cli.run(/npx firebase (.*)/.exec(message)![1].split(' '));
  deployFunctions(project.cli, FUNCTIONS);
  await expect(probe()).resolves.toBeUndefined();
});

test('an address that does not answer is named, with no advice to delete its function', async () => {
  const gone = await startStandInProject();
  gone.stop();
  const { message } = await probeFunctions(gone.url, FUNCTIONS, 'ours').catch((error) => error);
  expect(message).toContain('/call0 does not answer');
  expect(message).not.toContain('functions:delete');
});

test('an address with no function behind it is named', async () => {
  await expect(probeFunctions(project.url, FUNCTIONS, 'ours')).rejects.toThrow('/call0 answers 404');
});

test("an earlier version's functions are removed, and nobody else's", () => {
  const others = [
    { ...deployedByCli('ext-backup'), labels: { 'deployment-tool': 'firebase-extensions' } },
    { ...deployedByCli('invoices'), codebase: 'accounting' },
    { ...deployedByCli('capBilling'), region: 'us-central1' },
  ];
  project.functions = [deployedByCli('emptyFavouriteCopies'), ...others];

  deployFunctions(project.cli, FUNCTIONS);
  removeOldFunctions(project.cli, FUNCTIONS);

  expect(project.functions).toEqual([...others, ...FUNCTIONS.map(({ name }) => deployedByCli(name))]);
});

test.each([
  ['NEEDS_REPAIR', 'Delete these indexes'],
  ['STATE_UNSPECIFIED', 'Firestore lists 0 of our'],
])('indexes in the state %s stop a deployment', async (state, cause) => {
  project.indexStates = [state];
  await expect(deployIndexes(project.cli)).rejects.toThrow(cause);
});
