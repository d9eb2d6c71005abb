import '../support/stack';
import '../support/ownProject';
import { runCommand, shutDown } from '@/dev/stack/processes';
import { DOCUMENTS, EDGES, MATRIX, wrongAnswers } from '../rules/support/suite';
import { store } from '../rules/support/world';
import { loadRules, RULES } from '../support/rules';
import { startServices } from '../support/services';
import { mutantsOf, type Mutant } from './mutants';

/** Conditions whose loss changes nothing, each with its reason. */
const HARMLESS: Record<string, string> = {};

const CHECKS = Object.entries({ ...EDGES, ...MATRIX }).flatMap(([title, checks]) =>
  checks.map((check) => ({ ...check, name: `${title}: ${check.name}` })),
);

/** The first check that fails on the weaker rules. Only one that expects a refusal can. */
async function catcherOf({ rules, collection }: Mutant) {
  const isNear = ({ path }: { path: string }) => Number(path.includes(`${collection}/`));
  const refusals = CHECKS.filter(({ allowed }) => !allowed).sort((a, b) => isNear(b) - isNear(a));
  await loadRules(rules);
  return (await wrongAnswers(refusals, { stopAtFirst: true }))[0];
}

runCommand(async () => {
  await startServices();
  await Promise.all([loadRules(), store(DOCUMENTS)]);
  const wrong = await wrongAnswers(CHECKS);
  if (wrong.length > 0) throw new Error(`The rules fail as they are:\n${wrong.join('\n')}`);

  const mutants = mutantsOf(RULES);
  const survivors = [];
  for (const [index, mutant] of mutants.entries()) {
    const catcher = await catcherOf(mutant);
    if (!catcher) survivors.push(mutant.name);
    const verdict = catcher ? `caught by ${catcher}` : (HARMLESS[mutant.name] ?? 'NOT CAUGHT');
    console.log(`${index + 1}/${mutants.length} ${mutant.name}\n    ${verdict}`);
  }

  const missed = survivors.filter((name) => !(name in HARMLESS));
  console.log(
    `\n${CHECKS.length} checks caught ${mutants.length - survivors.length} of ${mutants.length} weakened conditions;`,
    `${survivors.length - missed.length} change nothing, and ${missed.length} were missed.`,
  );
  missed.forEach((name) => console.log(`  ${name}`));
  await shutDown(missed.length > 0 ? 1 : 0);
});
