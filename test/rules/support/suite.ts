import { clientOf, isAllowed } from '../../support/rules';
import type { Check } from './check';
import { edgeChecks } from './edges';
import { lapseChecks, memberChecks } from './matrix';
import { rowsOf } from './paths';
import { afterLapse, LAPSES, store, worldOf, type Documents, type World } from './world';

// The checks are plain data, so that Jest and the mutation run try exactly the same ones.

const AT_ONCE = 8;

const world = worldOf('member');
const lapsed = LAPSES.map((lapse) => ({ lapse, world: worldOf(lapse) }));

function documentsOf(one: World): Documents {
  const extra = Object.values(rowsOf(one)).filter(({ document }) => document);
  return { ...one.documents, ...Object.fromEntries(extra.map(({ path, document }) => [path, document])) };
}

export const DOCUMENTS = documentsOf(world);
for (const { lapse, world: other } of lapsed) {
  Object.assign(DOCUMENTS, documentsOf(other));
  for (const user of Object.values(other.people)) DOCUMENTS[`users/${user.id}`] = afterLapse(user, lapse);
}

export const MATRIX = Object.fromEntries(
  Object.entries(rowsOf(world)).map(([title, row]) => [
    title,
    [
      ...memberChecks(row, world),
      ...lapsed.flatMap(({ lapse, world: other }) => lapseChecks(rowsOf(other)[title], other, lapse)),
    ],
  ]),
);

export const EDGES = edgeChecks(world);

async function wrongAnswer({ name, token, run, path, writes, allowed }: Check) {
  const wasAllowed = await isAllowed(run(clientOf(token)));
  if (wasAllowed && writes) await store({ [path]: DOCUMENTS[path] });
  return wasAllowed === allowed ? [] : [`${name} was ${wasAllowed ? 'allowed' : 'denied'}`];
}

/** Tries the checks on the rules that are loaded, and leaves the documents as they were. */
export async function wrongAnswers(checks: Check[], { stopAtFirst = false } = {}) {
  const changing = checks.filter(({ writes, allowed }) => writes && allowed);
  const harmless = checks.filter((check) => !changing.includes(check));
  const batches = changing.map((check) => [check]);
  while (harmless.length > 0) batches.push(harmless.splice(0, AT_ONCE));

  const wrong: string[] = [];
  for (const batch of batches) {
    wrong.push(...(await Promise.all(batch.map(wrongAnswer))).flat());
    if (stopAtFirst && wrong.length > 0) break;
  }
  return wrong;
}
