import { readdirSync, readFileSync } from 'node:fs';
import { loadRules, RULES } from '../support/rules';
import { DOCUMENTS, EDGES, MATRIX, wrongAnswers } from './support/suite';
import { store } from './support/world';

type Expression = {
  sourcePosition: { line: number; column: number };
  values?: { value: object }[];
  children?: Expression[];
};

const GROUPS = { ...MATRIX, ...EDGES };
const answers = new Map<string, Promise<string[]>>();

/** Tried once, so that the coverage test can also run alone. */
function wrongAnswersOf(title: string) {
  if (!answers.has(title)) answers.set(title, wrongAnswers(GROUPS[title]));
  return answers.get(title);
}

beforeAll(() => Promise.all([loadRules(), store(DOCUMENTS)]));

test.each(Object.keys(MATRIX))('%s is open to exactly the right people', async (title) => {
  expect(await wrongAnswersOf(title)).toEqual([]);
});

test.each(Object.keys(EDGES))('%s', async (title) => {
  expect(await wrongAnswersOf(title)).toEqual([]);
});

test('the checks reach every expression of the rules', async () => {
  for (const title of Object.keys(GROUPS)) await wrongAnswersOf(title);
  const { FIRESTORE_EMULATOR_HOST: host, GCLOUD_PROJECT: project } = process.env;
  const { report } = await (
    await fetch(`http://${host}/emulator/v1/projects/${project}:ruleCoverage`)
  ).json();
  const withParts = (expression: Expression): Expression[] => [
    expression,
    ...(expression.children ?? []).flatMap(withParts),
  ];
  const expressions = (report as Expression[]).flatMap(withParts);

  expect(expressions.length).toBeGreaterThan(RULES.match(/allow /g)!.length);
  expect(
    expressions.filter(({ values }) => !values?.length).map(({ sourcePosition }) => sourcePosition),
  ).toEqual([]);
});

test('every collection that the source or the rules name is in the matrix', () => {
  const source = ['adapters', 'functions/src', 'hooks', 'lib', 'scripts']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const paths = [
    ...source.matchAll(/\b(?:table|collection\w*)(?:<[^(]*>)?\(\s*(?:\w+,\s*)?['`]([^'`]+)/g),
    ...RULES.matchAll(/match \/(?!databases)(\S+)/g),
  ].map(([, path]) => path);
  const collectionsIn = (all: string[]) =>
    [...new Set(all.flatMap((path) => path.split('/').filter((_, index) => index % 2 === 0)))].sort();

  expect(collectionsIn(Object.keys(DOCUMENTS))).toEqual(collectionsIn([...paths, 'unheardOf']));
});
