import type { Random } from '@/dev/random';
import { idOf } from '@/functions/src/platform/ids';
import {
  hourOf,
  isInTouch,
  isLive,
  mayApply,
  type Action,
  type Job,
  type Kind,
  type Model,
  type Part,
  type Person,
} from './model';

type Choice = {
  weight: number;
  /** The requests, or the people, on which the action makes sense. */
  job?(job: Job, actor: Person, model: Model): unknown;
  person?(person: Person, actor: Person, model: Model): unknown;
};

/** How often an action lands on any request at all, as from a stale screen or a stranger. */
const STRAY = 0.1;

const own =
  (suits: (job: Job) => unknown) =>
  (job: Job, { id }: Person) =>
    job.householdId === id && suits(job);
const applicantsOf = ({ applications }: Job, ...statuses: string[]) =>
  Object.keys(applications).filter((id) => statuses.includes(applications[id]));

const booked =
  (suits: (job: Job, actor: Person) => unknown = () => true) =>
  (job: Job, actor: Person) =>
    [job.householdId, job.installerId].includes(actor.id) && isInTouch(job) && suits(job, actor);
const awaitsAnswer = booked(({ visit }, { id }) => visit!.proposal && visit!.proposal.by !== id);

const ANYONE = {
  propose: { weight: 10, job: booked() },
  confirm: { weight: 40, job: awaitsAnswer },
  decline: { weight: 10, job: awaitsAnswer },
  block: { weight: 2, person: ({ part }, actor) => part !== actor.part && part !== 'moderator' },
  unblock: { weight: 6, person: ({ id }, actor, { blocks }) => blocks.has(`${actor.id} ${id}`) },
  deleteAccount: { weight: 1 },
} satisfies Record<string, Choice>;

const CHOICES: Record<Part, Partial<Record<Kind, Choice>>> = {
  household: {
    ...ANYONE,
    post: { weight: 12 },
    accept: { weight: 30, job: own((job) => applicantsOf(job, 'pending').length) },
    cancel: { weight: 4, job: own(isLive) },
    expire: { weight: 3, job: own(({ status }) => status === 'open') },
    complete: { weight: 8, job: own(({ status }) => status === 'assigned') },
    passVisit: { weight: 12, job: booked(({ visit }) => !visit!.isPast) },
    leaveAlone: { weight: 4, job: own(({ status }) => status === 'assigned') },
    noShow: { weight: 15, job: booked(({ visit }) => visit!.isPast) },
    postAgain: {
      weight: 15,
      job: own((job) => !job.isReplaced && (job.visit?.failure || job.status === 'expired')),
    },
    review: {
      weight: 30,
      job: own(
        ({ status, visit, review }) => (status === 'completed' || visit?.failure === 'no-show') && !review,
      ),
    },
    editReview: { weight: 8, job: own(({ review }) => review) },
    report: { weight: 2, person: ({ part }) => part === 'installer' },
  },
  installer: {
    ...ANYONE,
    apply: {
      weight: 50,
      job: (job, actor, model) =>
        job.status === 'open' && !job.applications[actor.id] && mayApply(model, job, actor),
    },
    withdraw: { weight: 5, job: (job, { id }) => job.applications[id] === 'pending' },
    offerAgain: { weight: 6, job: (job, { id }) => job.applications[id] === 'pending' },
    onMyWay: { weight: 8, job: booked() },
    done: { weight: 6, job: booked() },
    cannotCome: { weight: 5, job: booked() },
    saveProfile: { weight: 6 },
  },
  moderator: {
    report: { weight: 1, person: ({ part }) => part === 'installer' },
    hideReview: { weight: 12, job: ({ review }) => review && !review.hidden },
    restoreReview: { weight: 12, job: ({ review }) => review?.hidden },
    hideProfile: { weight: 3, person: ({ part }) => part === 'installer' },
    restoreProfile: { weight: 15, person: ({ hidden }) => hidden },
    removeRequest: { weight: 2, job: () => true },
    removeApplication: { weight: 3, job: (job) => applicantsOf(job, 'pending', 'accepted').length },
    suspend: { weight: 3, person: ({ part }) => part !== 'moderator' },
    lift: { weight: 30, person: ({ standing }) => standing === 'suspended' },
  },
};

/** Something that this person might do next. */
export function chooseAction(model: Model, actor: Person, random: Random): Action {
  const jobs = Object.values(model.jobs);
  const people = Object.values(model.people).filter(({ standing }) => standing !== 'deleted');
  const strays = random.chance(STRAY);
  const options = Object.entries(CHOICES[actor.part]).flatMap(([kind, choice]) => {
    const job = choice.job && random.pick(jobs.filter((one) => strays || choice.job!(one, actor, model)));
    const person = choice.person && random.pick(people.filter((one) => choice.person!(one, actor, model)));
    if ((choice.job && !job) || (choice.person && !person)) return [];
    const applicantId =
      job && random.pick(strays ? Object.keys(job.applications) : applicantsOf(job, 'pending', 'accepted'));
    return Array(choice.weight).fill({
      kind,
      jobId: job?.id ?? '',
      personId: person?.id ?? applicantId ?? actor.id,
      ...(kind === 'confirm' && {
        roll: [2, 3, 4, 5].find((roll) => hourOf(roll) === job.visit?.proposal?.hour) ?? 1,
      }),
    });
  });
  return {
    roll: random.between(1, 5),
    ...random.pick(options),
    id: idOf(actor.id, String(random.next())),
    by: actor.id,
  };
}
