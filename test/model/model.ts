import { mapValues } from 'es-toolkit';
import { REQUEST_QUOTA } from '@/constants/requests';
import { idOf } from '@/functions/src/platform/ids';
import { reviewIdOf } from '@/functions/src/reviews/reviewIdOf';
import type { AlertKind } from '@/types/alert';
import type { ApplicationStatus } from '@/types/application';
import type { Category } from '@/types/category';
import type { RequestStatus } from '@/types/request';

// The marketplace as it ought to behave, in memory and one action at a time. It shares no code with the life cycle's table.

export type Part = 'household' | 'installer' | 'moderator';

export type Person = {
  id: string;
  part: Part;
  standing: 'member' | 'suspended' | 'deleted';
  hidden: boolean;
  category: Category;
  isNear: boolean;
  /** Whose reports of this profile await a decision. */
  reporters?: string[];
};

export type Job = {
  id: string;
  householdId: string;
  category: Category;
  status: RequestStatus;
  applications: Record<string, ApplicationStatus>;
  /** Whose words on it a moderator has removed. */
  removed: Record<string, true>;
  /** The hour that each applicant offered, and whether it has gone to another visit since. */
  offers: Record<string, { hour: number; isTaken: boolean }>;
  /** Who let down an earlier posting of it. */
  shunned: string[];
  installerId?: string;
  isShared?: boolean;
  isReplaced?: boolean;
  visit?: {
    hour: number | null;
    proposal?: { hour: number; by: string };
    isPast?: boolean;
    isOnTheWay?: boolean;
    isDone?: boolean;
    isParted?: boolean;
    failure?: 'called off' | 'no-show';
  };
  review?: { stars: number; hidden: boolean; isHeld: boolean };
};

/** Each kind uses the fields that it needs. `personId` is whom it is about; `roll` is from 1 to 5. */
export type Action = { kind: Kind; id: string; by: string; jobId: string; personId: string; roll: number };
export type Kind = keyof typeof EFFECTS;

export type Model = {
  people: Record<string, Person>;
  jobs: Record<string, Job>;
  blocks: Set<string>;
  alerts: string[];
};
type Scene = Action & { model: Model; job: Job; person: Person };

export const categoryOf = (roll: number): Category => (roll === 1 ? 'electrical' : 'thermal');
export const isNear = (roll: number) => roll !== 2;
/** All on one day. Visits less than two hours apart overlap. */
export const hourOf = (roll: number) => [9, 10, 13, 16, 17][roll - 1];
export const isLive = ({ status }: Job) => status === 'open' || status === 'assigned';
const isListed = ({ part, standing, hidden }: Person) =>
  part === 'installer' && standing === 'member' && !hidden;
const areBlocked = ({ blocks }: Model, one: string, other: string) =>
  blocks.has(`${one} ${other}`) || blocks.has(`${other} ${one}`);

export function mayApply(model: Model, job: Job, person: Person) {
  return (
    isListed(person) &&
    person.isNear &&
    person.category === job.category &&
    !job.shunned.includes(person.id) &&
    !areBlocked(model, person.id, job.householdId)
  );
}

function tell(model: Model, userId: string, type: AlertKind, targetId: string, from = '') {
  if (!areBlocked(model, userId, from)) model.alerts.push(`${userId} ${type} ${targetId}`);
}

const otherSide = ({ householdId, installerId }: Job, by: string) =>
  by === householdId ? installerId! : householdId;
const overlap = (one: number | null | undefined, other: number) => Boolean(one) && Math.abs(one! - other) < 2;

/** The two sides can still arrange things. */
export const isInTouch = ({ status, visit }: Job) =>
  status === 'assigned' && !visit!.failure && !visit!.isParted;
const isPlanned = (job: Job) => isInTouch(job) && !job.visit!.isDone;
const isAhead = (job: Job) => isPlanned(job) && (!job.visit!.isPast || Boolean(job.visit!.isOnTheWay));
const hourHeld = (job: Job) => (isPlanned(job) && !job.visit!.isPast ? job.visit!.hour : null);
const isSide = (job: Job, by: string) => by === job.householdId || by === job.installerId;

/** After an action: an hour that a visit has let go is on offer again, and one that it has taken no longer is. */
function settleHours(model: Model, before: Record<string, number | null>) {
  const jobs = Object.values(model.jobs);
  for (const job of jobs.filter((one) => hourHeld(one) !== (before[one.id] ?? null))) {
    const installerId = job.installerId!;
    const own = jobs.filter((one) => one.installerId === installerId);
    for (const other of jobs.filter((one) => one.applications[installerId] === 'pending')) {
      const offer = other.offers[installerId];
      if (overlap(hourHeld(job), offer.hour)) {
        if (!offer.isTaken) tell(model, installerId, 'new_time_needed', other.id);
        offer.isTaken = true;
      } else if (overlap(before[job.id], offer.hour))
        offer.isTaken &&= own.some((one) => overlap(hourHeld(one), offer.hour));
    }
    for (const other of own.filter((one) => one !== job && isInTouch(one))) {
      const { proposal } = other.visit!;
      if (proposal?.by !== installerId || !overlap(hourHeld(job), proposal.hour)) continue;
      delete other.visit!.proposal;
      tell(model, installerId, 'new_time_needed', other.id);
      tell(model, other.householdId, 'time_declined', other.id);
    }
  }
}

function rejectPending(model: Model, job: Job, alert?: AlertKind) {
  for (const [installerId, status] of Object.entries(job.applications)) {
    if (status !== 'pending') continue;
    job.applications[installerId] = 'rejected';
    if (alert) tell(model, installerId, alert, job.id, job.householdId);
  }
}

function cancel(model: Model, job: Job) {
  if (!isLive(job)) return;
  const { installerId, householdId, visit } = job;
  if (installerId) job.applications[installerId] = 'rejected';
  if (installerId && !visit!.failure)
    tell(model, installerId, 'request_cancelled', job.id, isAhead(job) ? '' : householdId);
  Object.assign(job, { status: 'cancelled', isShared: false });
  rejectPending(model, job, 'request_cancelled');
}

function callOff(model: Model, job: Job) {
  job.visit!.failure = 'called off';
  job.isShared = false;
  tell(model, job.householdId, 'installer_cannot_come', job.id);
}

/** A block or a moderator takes this installer out of the job, if it is theirs. */
function part(model: Model, job: Job, installerId: string) {
  if (job.installerId !== installerId) return;
  if (isAhead(job)) {
    callOff(model, job);
    tell(model, installerId, 'request_cancelled', job.id);
  }
  job.visit!.isParted = true;
  job.isShared = false;
}

function withdraw(model: Model, job: Job, by: string) {
  if (job.applications[by] !== 'pending') return;
  job.applications[by] = 'withdrawn';
  tell(model, job.householdId, 'application_withdrawn', job.id);
}

function unlist(model: Model, installerId: string) {
  for (const job of Object.values(model.jobs)) {
    withdraw(model, job, installerId);
    part(model, job, installerId);
  }
}

function post({ model, id, by }: Scene, category: Category, shunned: string[]) {
  const own = Object.values(model.jobs).filter(({ householdId }) => householdId === by);
  const open = own.filter(({ status }) => status === 'open');
  if (model.jobs[id] || own.length >= REQUEST_QUOTA.perDay || open.length >= REQUEST_QUOTA.open) return false;
  const job: Job = {
    id,
    householdId: by,
    category,
    status: 'open',
    applications: {},
    removed: {},
    offers: {},
    shunned,
  };
  model.jobs[id] = job;
  for (const person of Object.values(model.people))
    if (mayApply(model, job, person)) tell(model, person.id, 'new_request', id);
  return true;
}

function takeFreePlace(model: Model, job: Job, person: Person) {
  const told = model.alerts.filter((alert) => alert.endsWith(` new_request ${job.id}`));
  const knowsOfIt = job.applications[person.id] || told.some((alert) => alert.startsWith(`${person.id} `));
  if (job.status !== 'open' || knowsOfIt || !mayApply(model, job, person)) return;
  tell(model, person.id, 'new_request', job.id);
  if (told.length === 0 && !Object.values(job.applications).includes('pending'))
    tell(model, job.householdId, 'installer_found', job.id);
}

/** Whether the decision is new. Each one that is sends its notice. */
function decide<T>({ model, id }: Scene, authorId: string, subject: T | undefined, change: Partial<T>) {
  if (!subject || Object.entries(change).every(([field, value]) => subject[field] === value)) return false;
  Object.assign(subject, change);
  tell(model, authorId, 'moderation_notice', id);
  return true;
}

function decideOnProfile(scene: Scene, hidden: boolean) {
  const { model, id, by, person } = scene;
  const { reporters = [] } = person;
  if (reporters.includes(by) || !decide(scene, person.id, person, { hidden })) return false;
  for (const reporter of reporters) tell(model, reporter, 'moderation_notice', idOf('outcome', id, reporter));
  person.reporters = [];
  return true;
}

const EFFECTS = {
  post: (scene: Scene) => post(scene, categoryOf(scene.roll), []),
  postAgain(scene: Scene) {
    const { model, job, by } = scene;
    const failure = job.visit?.failure;
    if (job.householdId !== by || job.isReplaced || (isLive(job) && !failure)) return;
    if (!post(scene, categoryOf(scene.roll), failure ? [...job.shunned, job.installerId!] : job.shunned))
      return;
    job.isReplaced = true;
    if (isLive(job) && failure === 'no-show') job.status = 'completed';
    else cancel(model, job);
  },
  apply({ model, job, by, roll }: Scene) {
    if (job.status !== 'open' || job.applications[by] || !mayApply(model, job, model.people[by])) return;
    job.applications[by] = 'pending';
    job.offers[by] = { hour: hourOf(roll), isTaken: false };
    tell(model, job.householdId, 'new_application', job.id);
  },
  offerAgain({ model, job, by, roll }: Scene) {
    const offer = job.offers[by];
    if (job.applications[by] !== 'pending' || (offer.hour === hourOf(roll) && !offer.isTaken)) return;
    tell(model, job.householdId, 'application_changed', job.id);
    Object.assign(offer, { hour: hourOf(roll), isTaken: false });
  },
  withdraw: ({ model, job, by }: Scene) => withdraw(model, job, by),
  accept({ model, job, by, person }: Scene) {
    if (job.householdId !== by || job.applications[person.id] !== 'pending') return;
    job.applications[person.id] = 'accepted';
    rejectPending(model, job, 'application_rejected');
    const { hour, isTaken } = job.offers[person.id];
    Object.assign(job, {
      status: 'assigned',
      installerId: person.id,
      isShared: true,
      visit: { hour: isTaken ? null : hour },
    });
    tell(model, person.id, 'application_accepted', job.id);
  },
  propose({ model, job, by, roll }: Scene) {
    const hour = hourOf(roll);
    if (!isInTouch(job) || !isSide(job, by) || hourHeld(job) === hour) return;
    if (job.visit!.proposal?.by === by && job.visit!.proposal.hour === hour) return;
    job.visit!.proposal = { hour, by };
    tell(model, otherSide(job, by), 'time_proposed', job.id);
  },
  confirm({ model, job, by, roll }: Scene) {
    const proposal = job.visit?.proposal;
    if (!isInTouch(job) || !isSide(job, by) || proposal?.hour !== hourOf(roll) || proposal.by === by) return;
    job.visit = { hour: proposal.hour };
    tell(model, proposal.by, 'time_confirmed', job.id);
  },
  decline({ model, job, by }: Scene) {
    if (!isInTouch(job) || !isSide(job, by) || !job.visit!.proposal) return;
    delete job.visit!.proposal;
    tell(model, otherSide(job, by), 'time_declined', job.id);
  },
  onMyWay({ model, job, by }: Scene) {
    if (job.installerId !== by || !isPlanned(job) || job.visit!.isOnTheWay) return;
    job.visit!.isOnTheWay = true;
    tell(model, job.householdId, 'on_my_way', job.id);
  },
  done({ model, job, by }: Scene) {
    if (job.installerId !== by || !isPlanned(job)) return;
    Object.assign(job.visit!, { isDone: true, proposal: undefined });
    tell(model, job.householdId, 'work_done', job.id);
  },
  noShow({ model, job, by }: Scene) {
    const { isPast, isDone, failure } = job.visit ?? {};
    const isMissed = failure ? failure === 'called off' && isPast && job.visit!.hour : isPast || isDone;
    const isAwaited = !job.visit?.hour && job.visit?.isOnTheWay && isPlanned(job);
    if (job.householdId !== by || job.status !== 'assigned' || !isMissed || isAwaited) return;
    job.visit!.failure = 'no-show';
    job.isShared = false;
    tell(model, job.installerId!, 'no_show_reported', job.id, by);
  },
  cannotCome: ({ model, job, by }: Scene) => job.installerId === by && isPlanned(job) && callOff(model, job),
  cancel({ model, job, by }: Scene) {
    if (job.householdId === by) cancel(model, job);
  },
  complete({ model, job, by }: Scene) {
    if (job.householdId !== by || job.status !== 'assigned') return;
    job.status = 'completed';
    if (!job.visit!.failure) tell(model, job.installerId!, 'request_completed', job.id, by);
  },
  expire({ model, job }: Scene) {
    if (job.status !== 'open') return;
    job.status = 'expired';
    rejectPending(model, job);
    tell(model, job.householdId, 'request_expired', job.id);
  },
  passVisit({ model, job }: Scene) {
    const { isPast, isDone, failure } = job.visit ?? {};
    if (job.status !== 'assigned' || isPast || isDone || failure) return;
    job.visit = { hour: job.visit!.hour, isPast: true };
    tell(model, job.householdId, 'completion_reminder', job.id);
  },
  leaveAlone({ model, job }: Scene) {
    if (job.status !== 'assigned') return;
    const { failure, isPast, isDone } = job.visit!;
    if (!failure && !isPast && !isDone) tell(model, job.householdId, 'completion_reminder', job.id);
    for (const side of failure ? [job.householdId] : [job.householdId, job.installerId!])
      for (const type of ['closing_soon', 'request_closed'] as const)
        tell(model, side, type, job.id, side === job.householdId ? '' : job.householdId);
    if (failure === 'called off') cancel(model, job);
    else Object.assign(job, { status: 'completed', isShared: false });
  },
  review({ model, job, by, roll }: Scene) {
    const isOver =
      job.status === 'completed' || (job.status === 'assigned' && job.visit!.failure === 'no-show');
    if (job.householdId !== by || !isOver || job.review) return;
    if (model.people[job.installerId!].standing === 'deleted') return;
    job.status = 'completed';
    const isHeld =
      Object.values(model.jobs).filter(
        (other) => other.review && other.householdId === by && other.installerId === job.installerId,
      ).length >= 2;
    job.review = { stars: roll, hidden: isHeld, isHeld };
    if (!isHeld) tell(model, job.installerId!, 'review_received', reviewIdOf(job.id), by);
  },
  editReview({ job, by, roll }: Scene) {
    if (job.householdId === by && job.review) job.review.stars = roll;
  },
  saveProfile({ model, by, roll }: Scene) {
    const person = model.people[by];
    if (person.category === categoryOf(roll) && person.isNear === isNear(roll)) return;
    Object.assign(person, { category: categoryOf(roll), isNear: isNear(roll) });
    for (const job of Object.values(model.jobs)) takeFreePlace(model, job, person);
  },
  report({ person, by }: Scene) {
    if (isListed(person)) person.reporters = [...new Set([...(person.reporters ?? []), by])];
  },
  block({ model, by, personId }: Scene) {
    for (const job of Object.values(model.jobs)) {
      if (job.householdId !== by && job.householdId !== personId) continue;
      const installerId = job.householdId === by ? personId : by;
      if (job.applications[installerId] === 'pending')
        job.applications[installerId] = installerId === by ? 'withdrawn' : 'rejected';
      part(model, job, installerId);
    }
    model.blocks.add(`${by} ${personId}`);
  },
  unblock: ({ model, by, personId }: Scene) => model.blocks.delete(`${by} ${personId}`),
  deleteAccount({ model, by, roll }: Scene) {
    model.people[by].standing = 'deleted';
    for (const job of Object.values(model.jobs)) {
      withdraw(model, job, by);
      if (job.installerId === by && isAhead(job)) callOff(model, job);
      else if (job.installerId === by && isLive(job))
        tell(model, job.householdId, 'request_cancelled', job.id);
      if (isSide(job, by)) cancel(model, job);
      if (job.householdId === by && roll > 3) delete job.review;
    }
  },
  hideReview: (scene: Scene) =>
    decide(scene, scene.job.householdId, scene.job.review, { hidden: true, isHeld: false }),
  restoreReview(scene: Scene) {
    const { id, review, householdId, installerId } = scene.job;
    if (review?.isHeld)
      tell(
        scene.model,
        installerId!,
        'review_received',
        reviewIdOf(id),
        scene.model.people[householdId].standing === 'deleted' ? '' : householdId,
      );
    decide(scene, householdId, review, { hidden: false, isHeld: false });
  },
  hideProfile: (scene: Scene) => decideOnProfile(scene, true) && unlist(scene.model, scene.personId),
  restoreProfile: (scene: Scene) => decideOnProfile(scene, false),
  removeRequest(scene: Scene) {
    const { model, job } = scene;
    if (!decide(scene, job.householdId, job.removed, { [job.householdId]: true })) return;
    cancel(model, job);
    job.isShared = false;
  },
  removeApplication(scene: Scene) {
    const { model, job, personId } = scene;
    if (!job.applications[personId] || !decide(scene, personId, job.removed, { [personId]: true })) return;
    part(model, job, personId);
    job.applications[personId] = 'rejected';
  },
  suspend(scene: Scene) {
    const { model, person, personId } = scene;
    if (person.standing === 'deleted' || !decide(scene, personId, person, { standing: 'suspended' })) return;
    unlist(model, personId);
    for (const job of Object.values(model.jobs).filter(({ householdId }) => householdId === personId)) {
      if (job.status === 'open' || isAhead(job)) cancel(model, job);
      delete job.visit?.proposal;
    }
  },
  lift: (scene: Scene) =>
    scene.person.standing !== 'deleted' &&
    decide(scene, scene.personId, scene.person, { standing: 'member' }),
};

const BY_THE_CLOCK: string[] = ['expire', 'passVisit', 'leaveAlone'];

/** An action that ought to be refused changes nothing. */
export function play(model: Model, action: Action) {
  const { kind, by, jobId, personId } = action;
  const { standing } = model.people[by];
  if (
    standing !== 'member' &&
    !BY_THE_CLOCK.includes(kind) &&
    !(standing === 'suspended' && kind === 'deleteAccount')
  )
    return;
  const before = mapValues(model.jobs, hourHeld);
  EFFECTS[kind]({ ...action, model, job: model.jobs[jobId], person: model.people[personId] });
  settleHours(model, before);
}
