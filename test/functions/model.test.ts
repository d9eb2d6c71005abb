import { isDeepStrictEqual } from 'node:util';
import { Random } from '@/dev/random';
import { idOf } from '@/functions/src/platform/ids';
import { chooseAction } from '../model/choices';
import { brokenInvariants } from '../model/invariants';
import { play, type Action, type Model, type Part } from '../model/model';
import { observe } from '../model/observe';
import { expectedOutcome, observedOutcome } from '../model/outcomes';
import { wrongFigures } from '../model/recount';
import { DONE, join, send } from '../model/server';
import { clearData } from '../support/data';
import { loadRules } from '../support/rules';

const FIRST_SEED = Number(process.env.TEST_SEED ?? 2027);
const STEPS = 100;
/** These take several runs of the schedules, so they have no single order against another action. */
const NEVER_RACED = ['passVisit', 'leaveAlone'];
const CAST: Part[] = ['household', 'household', 'installer', 'installer', 'installer', 'moderator'];
const FIRST_ID = idOf('first request');
const FIRST_POST: Action = {
  kind: 'post',
  id: FIRST_ID,
  jobId: FIRST_ID,
  by: 'household0',
  personId: 'installer2',
  roll: 3,
};

let model: Model;
let history: Action[];

const joinAs = (part: Part) => join(model, part, `${part}${Object.keys(model.people).length}`);

/** Sends one action, or two at once. The server must end as if they had come in one order or the other. */
async function step(...actions: Action[]) {
  history.push(...actions);
  const replies = await Promise.all(actions.map((action) => send(model, action)));
  const orders = [actions, actions.toReversed()].map((order) => {
    const next = { ...JSON.parse(JSON.stringify(model)), blocks: new Set(model.blocks) };
    order.forEach((action) => play(next, action));
    return next;
  });
  const state = await observe(orders[0]);
  const outcome = observedOutcome(state);
  model = orders.find((next) => isDeepStrictEqual(expectedOutcome(next), outcome)) ?? orders[0];

  const after = `after action ${history.length}, ${JSON.stringify({ actions, replies })}`;
  const differences = [...brokenInvariants(state, history), ...outcome];
  expect({ [after]: differences }).toEqual({ [after]: expectedOutcome(model) });
  return replies[0].answer;
}

function anyAction(random: Random) {
  const people = Object.values(model.people);
  const members = people.filter(({ standing }) => standing === 'member');
  return chooseAction(model, random.pick(random.chance(0.1) ? people : members), random);
}

/** Another action on the same request, or by or about one of its people. */
function rivalOf({ jobId, by, personId }: Action, random: Random) {
  const involved = [model.jobs[jobId].householdId, by, personId];
  const others = Array.from({ length: 30 }, () => anyAction(random)).filter(
    ({ kind }) => !NEVER_RACED.includes(kind),
  );
  const clashes = (other: Action) =>
    other.jobId ? other.jobId === jobId : other.kind !== 'post' && involved.includes(other.personId);
  return others.find(clashes) ?? others[0];
}

beforeAll(() => loadRules());

beforeEach(async () => {
  await clearData();
  model = { people: {}, jobs: {}, blocks: new Set(), alerts: [] };
  history = [];
  for (const part of CAST) await joinAs(part);
  await step(FIRST_POST);
  for (const by of ['installer2', 'installer3'])
    expect(await step({ ...FIRST_POST, kind: 'apply', by })).toBe(DONE);
});

afterEach(async () => expect(await wrongFigures()).toEqual([]));

test.each([FIRST_SEED, FIRST_SEED + 1])(
  'random actions, repeated and raced, leave what the model says (seed %i)',
  async (seed) => {
    const random = new Random(seed);
    for (let count = 0; count < STEPS; count += 1) {
      const action = anyAction(random);
      const manner = NEVER_RACED.includes(action.kind) ? 0.5 : random.next();
      // A deletion takes many transactions, so only against one request's action does it have a single order.
      if (manner < 0.12 && action.jobId) await step(action, rivalOf(action, random));
      else if (manner > 0.97) await step(action, action);
      else if ((await step(action)) === DONE && manner > 0.75)
        expect(await step(action)).toBe(action.kind === 'deleteAccount' ? 'signed_out' : DONE);

      for (const part of new Set(CAST)) {
        const left = Object.values(model.people).filter(
          (one) => one.part === part && one.standing !== 'deleted',
        );
        if (left.length < CAST.filter((one) => one === part).length) await joinAs(part);
      }
    }
  },
  300_000,
);

test.each([
  ['the household’s deletion', { kind: 'deleteAccount' }],
  ['the installer’s deletion', { kind: 'deleteAccount', by: 'installer2' }],
  ['the installer’s suspension', { kind: 'suspend', by: 'moderator5' }],
  ['a block', { kind: 'block' }],
] as const)('accept against %s', async (_, rival) => {
  await step({ ...FIRST_POST, kind: 'accept' }, { ...FIRST_POST, ...rival });
});
