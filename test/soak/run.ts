import '../support/stack';
import '../support/ownProject';
import { parseArgs } from 'node:util';
import { Random } from '@/dev/random';
import { runCommand, shutDown } from '@/dev/stack/processes';
import { finishDeletions } from '@/functions/src';
import { oneAtATime } from '@/utils/oneAtATime';
import { withinTime } from '@/utils/timeout';
import { chooseAction } from '../model/choices';
import { brokenInvariants } from '../model/invariants';
import { play, type Action, type Kind, type Model, type Part, type Person } from '../model/model';
import { observe } from '../model/observe';
import { wrongFigures } from '../model/recount';
import { DONE, join, send } from '../model/server';
import { loadRules } from '../support/rules';
import { startServices } from '../support/services';

const ACCOUNTS: Record<Part, number> = { household: 28, installer: 18, moderator: 4 };
/** The invariants speak of finished calls, so everyone pauses for a check after this many each. */
const TURNS = 10;
const ROUND_LIMIT_MS = 10 * 60_000;
const REPEATED = 0.1;
/** After these an account would only be refused, so a new one takes its place. */
const SPENT = ['account_suspended', 'too_many_calls', 'too_many_requests_today'];

/**
 * All the others query inside their transaction, or write what those queries find. On the emulator, dozens at once time each other out even when
 * they share no document. So they take turns among themselves, while racing every other call.
 */
const NOT_QUERYING: Kind[] = [
  'withdraw',
  'decline',
  'onMyWay',
  'review',
  'editReview',
  'saveProfile',
  'report',
  'unblock',
  'hideReview',
  'restoreReview',
  'restoreProfile',
  'lift',
];

const model: Model = { people: {}, jobs: {}, blocks: new Set(), alerts: [] };
const history: Action[] = [];
const totals = { joined: 0, done: 0, retries: 0 };

const joinAs = (part: Part) => join(model, part, `${part}${totals.joined++}`);

const inTurn = oneAtATime();

function sendInTurn(action: Action) {
  return NOT_QUERYING.includes(action.kind) ? send(model, action) : inTurn(() => send(model, action));
}

/** Takes its turns without a pause. Resolves to who sits in this place by then. */
async function keepActing(first: Person, until: number, random: Random) {
  let person = first;
  let action: Action | undefined;
  for (let turn = 0; turn < TURNS && history.length < until; turn += 1) {
    action = action && random.chance(REPEATED) ? action : chooseAction(model, person, random);
    history.push(action);
    const { answer, retries } = await sendInTurn(action);
    totals.retries += retries;
    totals.done += Number(answer === DONE);
    // Here the model only suggests what to do next: the true order of so many calls is not known.
    if (answer === DONE) play(model, action);
    if (person.standing === 'deleted' || SPENT.includes(answer)) {
      person = await joinAs(person.part);
      action = undefined;
    }
  }
  return person;
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { actions: { type: 'string', default: '10000' }, seed: { type: 'string', default: '2027' } },
  });
  const [actions, seed] = [Number(values.actions), Number(values.seed)];
  if (![actions, seed].every((value) => Number.isInteger(value) && value > 0))
    throw new Error('--actions and --seed take whole numbers above zero.');

  await startServices();
  await loadRules();
  const random = new Random(seed);
  const started = Date.now();
  let acting: Person[] = [];
  for (const [part, count] of Object.entries(ACCOUNTS))
    for (let index = 0; index < count; index += 1) acting.push(await joinAs(part as Part));

  while (history.length < actions) {
    acting = await withinTime(
      Promise.all(acting.map((person) => keepActing(person, actions, random))),
      ROUND_LIMIT_MS,
    );
    // A deletion that was cut short is the schedule's to finish.
    await finishDeletions.run({ scheduleTime: new Date().toISOString() });
    const state = await observe(model);
    const broken = brokenInvariants(state, history);
    if (broken.length > 0) throw new Error(`Broken after ${history.length} actions:\n${broken.join('\n')}`);
    const held = ['requests', 'applications', 'reviews', 'alerts'].map(
      (name) => `${state[name].length} ${name}`,
    );
    console.log(
      `${history.length}/${actions} after ${Math.round((Date.now() - started) / 1000)} s: ${held.join(', ')}`,
    );
  }
  const wrong = await wrongFigures();
  if (wrong.length > 0) throw new Error(`Figures that differ from the raw documents:\n${wrong.join('\n')}`);
  console.log(
    `\nNo invariant broke in ${actions} actions from ${acting.length} accounts at once (${totals.joined} in all):`,
    `${totals.done} done, ${actions - totals.done} refused, ${totals.retries} tried again.`,
    'Every figure equals a count from the raw documents.',
  );
  await shutDown(0);
});
