import { addHours } from 'date-fns/addHours';
import { groupBy, isEqual, uniq } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { APPLICATION_STATUSES, MAX_HISTORY } from '@/constants/lifecycle';
import { REQUEST_STATUSES } from '@/constants/requests';
import { ROLES } from '@/constants/signIn';
import { sampleProfile, sampleRequest, sampleUser } from '@/dev/sampleDocuments';
import { ACTORS } from '@/domain/lifecycle/events';
import {
  ASSIGNED,
  isCounted,
  isIn,
  isShared,
  JOB_STATES,
  openProposal,
  stateOf,
  VISIT_AHEAD,
  VISIT_LIVE,
  type Job,
} from '@/domain/lifecycle/state';
import { decide, LIFE_CYCLE } from '@/domain/lifecycle/table';
import { reminderTimes } from '@/domain/lifecycle/timers';
import { may, obstacleToApplying, visitPhase, visitSteps } from '@/domain/lifecycle/view';
import { lifeCycleDiagram } from '@/scripts/lifeCycleDiagram';

const START = new Date('2027-03-25T08:00Z');
const inHours = (hours: number, from = START) => addHours(from, hours);
const profile = sampleProfile(sampleUser());
const applicant = { profile, isBlocked: false };
const posted = sampleRequest(sampleUser(), {
  service: 'boiler',
  createdAt: START,
  windowStart: inHours(48),
  windowEnd: inHours(56),
});

type Point = { job: Job; now: Date; path: string[] };

function inputsAt({ job, now }: Point) {
  const terms = { message: '', estimate: null, proposedAt: inHours(49) };
  return {
    edit: [{ content: { ...posted, title: 'Edited', agreed: null }, notifiedCount: 1 }],
    widen: [{ notifiedCount: 2 }],
    amend: [{ id: 'note', text: 'No lift.', photoKeys: [] }],
    readdress: [{ point: { lat: 46.78, lng: 23.6 } }],
    pay: [{ lei: 200 }],
    replace: [{ byId: 'next' }],
    review: [{ reviewId: 'review' }],
    apply: [{ ...applicant, id: 'application', terms }],
    revise: [{ ...applicant, terms: { ...terms, message: `${job.application?.message}!` } }],
    accept: [applicant],
    take: [{ ...applicant, id: 'application', at: posted.windowStart }],
    propose: [{ at: inHours(100 + (job.application?.history.length ?? 0), now) }],
    confirm: [{ at: job.application?.visit?.proposal?.at ?? inHours(1, now) }],
    on_my_way: [{ minutes: 5 * (job.application?.history.length ?? 1) }],
    send_technician: [{ technician: { id: 'sorin', name: `${job.application?.visit?.technician?.name}!` } }],
    separate: ROLES.map((blocker) => ({ blocker })),
  };
}

function eventsAt(point: Point) {
  const inputs = inputsAt(point);
  return Object.keys(LIFE_CYCLE).flatMap((type) =>
    ACTORS.flatMap((by) => (inputs[type] ?? [{}]).map((input) => ({ type, by, ...input }))),
  );
}

/** All that the table looks at, so that two points with one key behave alike. */
function keyOf({ job, now }: Point) {
  const { request, application } = job;
  const visit = application?.visit;
  return JSON.stringify([
    stateOf(job, now),
    [
      request.status,
      request.status === 'open' && [
        request.onlyTarget,
        request.agreed,
        !request.declinedAt,
        request.nudgeAt && request.nudgeAt <= now,
      ],
      !request.reviewId,
      !request.replacedById,
      application?.status,
      application?.timeTaken,
      isCounted(application),
    ],
    visit && [
      visitPhase(application, now),
      visit.at && visit.at < now,
      openProposal(visit, now)?.by,
      isShared(application, now),
    ],
    visit?.timer && [visit.timer.event, visit.timer.at <= now],
  ]);
}

/** Every distinct point that events from any actor, and the passing of time, can lead a posted request to. */
function explore() {
  const taken = { ...posted, status: 'assigned' } as const;
  const points = new Map<string, Point>();
  const add = (point: Point) => points.has(keyOf(point)) || points.set(keyOf(point), point);
  const steps = [];
  const alone = { ...posted, targetInstallerId: profile.userId, onlyTarget: true, nudgeAt: inHours(2) };
  for (const request of [posted, taken, alone, { ...alone, agreed: 'call' as const }])
    add({ job: { request, application: null }, now: START, path: [] });
  for (const point of points.values()) {
    const { job, now, path } = point;
    for (const event of eventsAt(point)) {
      const answer = decide(job, event, now);
      const name = `${event.by}:${event.type}`;
      const isDone = 'job' in answer && (!isEqual(answer.job, job) || answer.alerts.length > 0);
      steps.push({ ...point, event, answer, isDone, name: [...path, name].join(' ') });
      if (isDone) add({ job: answer.job, now, path: [...path, name] });
    }
    const { at, timer } = job.application?.visit ?? {};
    for (const later of [at, timer?.at, inHours(1, job.request.windowEnd), inHours(3, now)])
      if (later > now) add({ job, now: later, path: [...path, 'wait'] });
  }
  return { points: [...points.values()], steps, done: steps.filter(({ isDone }) => isDone) };
}

const { points, steps, done } = explore();
const failing = <T extends { name?: string; path: string[] }>(all: T[], holds: (one: T) => unknown) =>
  all
    .filter((one) => !holds(one))
    .map(({ name, path }) => name ?? path.join(' '))
    .slice(0, 5);

// Written by hand from the product's rules. A `?` marks what also depends on more than the state.
const ADDING = 'amend readdress';
const MOVING = 'confirm? decline? propose';
const GOING = `cannot_come done on_my_way send_technician ${MOVING}`;
const ALLOWED: Record<string, [household: string, installer: string]> = {
  open: [`cancel edit widen? ${ADDING}`, 'apply? take? turn_down?'],
  applied: ['accept', 'revise withdraw'],
  withdrawn: ['', ''],
  rejected: ['', ''],
  taken: ['', ''],
  unscheduled: [`cancel complete ${MOVING} ${ADDING}`, GOING],
  scheduled: [`cancel complete ${MOVING} ${ADDING}`, GOING],
  due: [`cancel complete no_show? ${MOVING} ${ADDING}`, GOING],
  overdue: [`cancel complete no_show ${MOVING} ${ADDING}`, GOING],
  done: [`cancel complete no_show ${MOVING}`, `send_technician ${MOVING}`],
  out_of_touch: ['cancel complete no_show', ''],
  called_off: ['cancel complete replace no_show?', ''],
  no_show: ['cancel complete replace review', ''],
  completed: ['pay? replace? review?', ''],
  cancelled: ['replace?', ''],
  expired: ['replace?', ''],
};

test.each(JOB_STATES)('in %s, each side can do what the rules say and nothing else', (state) => {
  const allowed = ROLES.map((side) => {
    const tried = steps.filter(({ job, now, event }) => event.by === side && stateOf(job, now) === state);
    return Object.entries(groupBy(tried, ({ event }) => event.type))
      .filter(([, tries]) => tries.some(({ isDone }) => isDone))
      .map(([type, tries]) => (tries.every(({ isDone }) => isDone) ? type : `${type}?`))
      .sort();
  });
  expect(allowed).toEqual(ALLOWED[state].map((types) => types.split(' ').filter(Boolean).sort()));
});

test('screens are told that they may do exactly what then happens', () => {
  const bySides = steps.filter(({ event }) => ROLES.includes(event.by));
  // Whether to offer Apply also depends on who asks.
  const isOffered = ({ job, now, event: { type, by } }) =>
    may(type, job, by, now) && !(type === 'apply' && obstacleToApplying(job.request, applicant, now));
  expect(failing(bySides, (step) => isOffered(step) === step.isDone)).toEqual([]);
});

test('every event leads where its row says, and a repeat changes nothing', () => {
  const byTheClock = [...VISIT_AHEAD, 'overdue'];
  const leadsRight = ({ job, now, event, answer }) => {
    const [before, after] = [stateOf(job, now), stateOf(answer.job, now)];
    const { to } = LIFE_CYCLE[event.type].rows.find(
      ({ by, from }) => by.includes(event.by) && from.includes(before),
    );
    return (to ?? (byTheClock.includes(before) ? byTheClock : [before])).includes(after);
  };
  expect(failing(done, leadsRight)).toEqual([]);
  // These two bear on the address, which the table never sees, so their calls notice a repeat.
  const repeated = done.filter(({ event }) => !['edit', 'readdress'].includes(event.type));
  expect(
    failing(repeated, ({ now, event, answer }) =>
      isEqual(decide(answer.job, event, now).job ?? answer.job, answer.job),
    ),
  ).toEqual([]);
});

test('an assigned request always has a timer that the clock can run, and closes only after its warning', () => {
  expect(
    failing(points, ({ job, now }) => isIn(job, ASSIGNED, now) === Boolean(job.application?.visit?.timer)),
  ).toEqual([]);
  const due = steps.filter(({ job, now, event }) => {
    const timer = job.application?.visit?.timer;
    return (
      event.by === 'clock' &&
      timer?.event === event.type &&
      timer.at <= now &&
      !openProposal(job.application.visit, now)
    );
  });
  expect(uniq(due.map(({ event }) => event.type)).sort()).toEqual(['ask', 'close', 'remind', 'warn']);
  expect(
    failing(
      due,
      ({ isDone, event, path }) => isDone && (event.type !== 'close' || path.includes('clock:warn')),
    ),
  ).toEqual([]);
});

test('the address is shared only for a live visit or a job that the household completed', () => {
  const mayShare = ({ job, now, path }: Point) =>
    isIn(job, VISIT_LIVE, now) || path.includes('household:complete');
  expect(failing(points, (point) => !isShared(point.job.application, point.now) || mayShare(point))).toEqual(
    [],
  );
  expect(
    failing(points, ({ job, now }) => stateOf(job, now) !== 'scheduled' || isShared(job.application, now)),
  ).toEqual([]);
});

test('when a visit ahead ends, whichever side is still there and did not end it is told', () => {
  const endings = done.filter(
    ({ job, now, answer }) => isIn(job, VISIT_AHEAD, now) && !isIn(answer.job, VISIT_LIVE, now),
  );
  const knows = (side: string, { type, by }) =>
    by === side || type === `${side}_leaves` || (side === 'household' && type === 'remove_request');
  expect(endings.length).toBeGreaterThan(20);
  expect(
    failing(endings, ({ event, answer }) =>
      ROLES.every((side) => knows(side, event) || answer.alerts.some(({ to }) => to === side)),
    ),
  ).toEqual([]);
});

test('"Mark completed" leads only once the time has come', () => {
  const leads = points.filter(({ job, now }) => visitSteps(job, 'household', now).lead === 'complete');
  const hasCome = ({ job, now }: Point) =>
    !isIn(job, ['scheduled', 'unscheduled'], now) ||
    job.application.visit.arrivesAt?.getTime() <= now.getTime();
  expect([leads.length > 0, failing(leads, hasCome)]).toEqual([true, []]);
});

test('reminders come at 18:00 the evening before, on Romanian clocks, and two hours ahead', () => {
  expect(reminderTimes(new Date('2027-03-28T06:00Z'))).toEqual([
    new Date('2027-03-27T16:00Z'),
    new Date('2027-03-28T04:00Z'),
  ]);
});

test('a history keeps its length, and its milestones', () => {
  let { job } = points.find((point) => point.path.at(-1) === 'household:accept');
  for (let hours = 100; hours < 200; hours += 1)
    ({ job } = decide(job, { type: 'propose', by: 'household', at: inHours(hours) }, START));
  const events = job.application.history.map(({ event }) => event);
  expect([events.length, ...events.slice(0, 3)]).toEqual([MAX_HISTORY, 'applied', 'accepted', 'proposed']);
});

test('only the life cycle writes or compares a status', () => {
  const statuses = [...REQUEST_STATUSES, ...APPLICATION_STATUSES].join('|');
  const pattern = new RegExp(`[sS]tatus(At\\([^)]*\\))?(:| [!=]==) '(${statuses})'`);
  const folders = ['adapters', 'app', 'components', 'domain', 'functions/src', 'hooks', 'lib']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter(
      (file) =>
        /\.tsx?$/.test(file) && !file.endsWith('fromFormat1.ts') && pattern.test(readFileSync(file, 'utf8')),
    )
    .map((file) => file.replace(/\/[^/]+$/, ''));
  expect(uniq(folders)).toEqual(['domain/lifecycle']);
});

test('the diagram in the docs is the table’s (npm run generate:diagram)', () => {
  expect(readFileSync('docs/architecture.md', 'utf8')).toContain(`${lifeCycleDiagram()}\n\`\`\``);
});
