import '../support/stack';
import '../support/ownProject';
import { parseArgs } from 'node:util';
import { Random } from '@/dev/random';
import { runCommand, shutDown } from '@/dev/stack/processes';
import { finishDeletions } from '@/functions/src';
import { withTimeout } from '@/utils/timeout';
import { chooseAction } from '../model/choices';
import { brokenInvariants } from '../model/invariants';
import { play, type Action, type Kind, type Model, type Part, type Person } from '../model/model';
import { observe } from '../model/observe';
import { DONE, join, send } from '../model/server';
import { loadRules } from '../support/rules';
import { startServices } from '../support/services';

const ACCOUNTS: Record<Part, number> = { household: 28, installer: 18, moderator: 4 };
/** The invariants speak of finished calls, so everyone pauses for a check after this many. */
const ROUND = 500;
const ROUND_LIMIT_MS = 10 * 60_000;
const REPEATED = 0.1;

/**
 * These query inside their transaction. On the emulator, dozens at once time each other out even when
 * they share no document. So they take turns among themselves, while racing every other call.
 */
const QUERYING: Kind[] = [
  'post',
  'accept',
  'cancel',
  'expire',
  'block',
  'deleteAccount',
  'removeRequest',
  'suspend',
];

const model: Model = { people: {}, jobs: {}, blocks: new Set(), alerts: [] };
const history: Action[] = [];
const totals = { joined: 0, done: 0, retries: 0 };

const joinAs = (part: Part) => join(model, part, `${part}${totals.joined++}`);

const lastInLane = new Map<string, ReturnType<typeof send>>();

function sendInTurn(action: Action) {
  const { kind, jobId } = action;
  // Every installer would apply to a new request in the same instant, and each lost lock takes the emulator seconds.
  const lane = kind === 'apply' ? jobId : QUERYING.includes(kind) && 'querying';
  if (!lane) return send(model, action);
  const reply = Promise.resolve(lastInLane.get(lane)).then(() => send(model, action));
  lastInLane.set(lane, reply);
  return reply;
}

/** Acts without a pause until the round is over. Resolves to who sits in this place by then. */
async function keepActing(first: Person, until: number, random: Random) {
  let person = first;
  let action: Action | undefined;
  while (history.length < until) {
    action = action && random.chance(REPEATED) ? action : chooseAction(model, person, random);
    history.push(action);
    const { answer, retries } = await sendInTurn(action);
    totals.retries += retries;
    totals.done += Number(answer === DONE);
    // Here the model only suggests what to do next: the true order of so many calls is not known.
    if (answer === DONE) play(model, action);
    // Refusals are quick, so an account that can do no more would use up the round.
    if (person.standing === 'deleted' || answer === 'too_many_calls' || answer === 'too_many_requests_today')
      person = await joinAs(person.part);
    if (answer === 'account_suspended') person = await joinAs(person.part);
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
    const until = Math.min(history.length + ROUND, actions);
    acting = await withTimeout(
      Promise.all(acting.map((person) => keepActing(person, until, random))),
      ROUND_LIMIT_MS,
    );
    // A deletion that was cut short is the schedule's to finish.
    await finishDeletions.run({ scheduleTime: new Date().toISOString() });
    const state = await observe(model);
    const broken = brokenInvariants(state, history);
    if (broken.length > 0) throw new Error(`Broken after ${until} actions:\n${broken.join('\n')}`);
    const held = ['requests', 'applications', 'reviews', 'alerts'].map(
      (name) => `${state[name].length} ${name}`,
    );
    console.log(
      `${until}/${actions} after ${Math.round((Date.now() - started) / 1000)} s: ${held.join(', ')}`,
    );
  }
  console.log(
    `\nNo invariant broke in ${actions} actions from ${acting.length} accounts at once (${totals.joined} in all):`,
    `${totals.done} done, ${actions - totals.done} refused, ${totals.retries} tried again.`,
  );
  await shutDown(0);
});
