import { REQUEST_QUOTA } from '@/constants/requests';
import { reviewIdOf } from '@/functions/src/reviews/reviewIdOf';
import type { ApplicationStatus } from '@/types/application';
import type { Category } from '@/types/category';
import type { AlertType } from '@/types/alert';
import type { RequestStatus } from '@/types/request';

// The marketplace as it ought to behave, in memory and one action at a time.

export type Part = 'household' | 'installer' | 'moderator';

export type Person = {
  id: string;
  part: Part;
  standing: 'member' | 'suspended' | 'deleted';
  hidden: boolean;
  category: Category;
  isNear: boolean;
};

export type Job = {
  id: string;
  householdId: string;
  category: Category;
  status: RequestStatus;
  applications: Record<string, ApplicationStatus>;
  /** Whose words on it a moderator has removed. */
  removed: Record<string, true>;
  installerId?: string;
  isShared?: boolean;
  isCalledOff?: boolean;
  review?: { stars: number; hidden: boolean };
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
    !areBlocked(model, person.id, job.householdId)
  );
}

function tell(model: Model, userId: string, type: AlertType, targetId: string, from = '') {
  if (!areBlocked(model, userId, from)) model.alerts.push(`${userId} ${type} ${targetId}`);
}

function rejectLive(model: Model, job: Job, alert?: AlertType) {
  for (const [installerId, status] of Object.entries(job.applications)) {
    if (status !== 'pending' && status !== 'accepted') continue;
    job.applications[installerId] = 'rejected';
    const crossesBlocks = status === 'accepted' && !job.isCalledOff;
    if (alert) tell(model, installerId, alert, job.id, crossesBlocks ? '' : job.householdId);
  }
}

function cancel(model: Model, job: Job) {
  if (!isLive(job)) return;
  Object.assign(job, { status: 'cancelled', isShared: false });
  rejectLive(model, job, 'request_cancelled');
}

function callOff(model: Model, job: Job, installerId: string) {
  if (job.status !== 'assigned' || job.installerId !== installerId || job.isCalledOff) return;
  Object.assign(job, { isCalledOff: true, isShared: false });
  tell(model, job.householdId, 'installer_cannot_come', job.id, installerId);
}

function endWorkOf(model: Model, userId: string, endAssigned: (job: Job) => void) {
  for (const job of Object.values(model.jobs)) {
    if (job.householdId === userId) cancel(model, job);
    if (job.applications[userId] === 'pending') job.applications[userId] = 'withdrawn';
    if (job.installerId === userId && job.status === 'assigned') endAssigned(job);
  }
}

/** Whether the decision is new. Each one that is sends its notice. */
function decide<T>({ model, id }: Scene, authorId: string, subject: T | undefined, change: Partial<T>) {
  if (!subject || Object.entries(change).every(([field, value]) => subject[field] === value)) return false;
  Object.assign(subject, change);
  tell(model, authorId, 'moderation_notice', id);
  return true;
}

const EFFECTS = {
  post({ model, id, by, roll }: Scene) {
    const own = Object.values(model.jobs).filter(({ householdId }) => householdId === by);
    const open = own.filter(({ status }) => status === 'open');
    if (model.jobs[id] || own.length >= REQUEST_QUOTA.perDay || open.length >= REQUEST_QUOTA.open) return;
    const job: Job = {
      id,
      householdId: by,
      category: categoryOf(roll),
      status: 'open',
      applications: {},
      removed: {},
    };
    model.jobs[id] = job;
    for (const person of Object.values(model.people))
      if (mayApply(model, job, person)) tell(model, person.id, 'new_request', id);
  },
  apply({ model, job, by }: Scene) {
    if (job.status !== 'open' || job.applications[by] || !mayApply(model, job, model.people[by])) return;
    job.applications[by] = 'pending';
    tell(model, job.householdId, 'new_application', job.id);
  },
  withdraw({ job, by }: Scene) {
    if (job.applications[by] === 'pending') job.applications[by] = 'withdrawn';
  },
  accept({ model, job, by, person }: Scene) {
    if (job.householdId !== by || job.applications[person.id] !== 'pending') return;
    if (!isListed(person) || areBlocked(model, by, person.id)) return;
    delete job.applications[person.id];
    rejectLive(model, job, 'application_rejected');
    job.applications[person.id] = 'accepted';
    Object.assign(job, { status: 'assigned', installerId: person.id, isShared: true });
    tell(model, person.id, 'application_accepted', job.id);
  },
  cannotCome: ({ model, job, by }: Scene) => callOff(model, job, by),
  cancel({ model, job, by }: Scene) {
    if (job.householdId === by) cancel(model, job);
  },
  complete({ job, by }: Scene) {
    if (job.householdId === by && job.status === 'assigned') job.status = 'completed';
  },
  expire({ model, job }: Scene) {
    if (job.status !== 'open') return;
    job.status = 'expired';
    rejectLive(model, job);
    tell(model, job.householdId, 'request_expired', job.id);
  },
  review({ model, job, by, roll }: Scene) {
    if (job.householdId !== by || job.status !== 'completed' || job.review) return;
    if (model.people[job.installerId!].standing === 'deleted') return;
    job.review = { stars: roll, hidden: false };
    tell(model, job.installerId!, 'review_received', reviewIdOf(job.id), by);
  },
  editReview({ job, by, roll }: Scene) {
    if (job.householdId === by && job.review) job.review.stars = roll;
  },
  saveProfile: ({ model, by, roll }: Scene) =>
    Object.assign(model.people[by], { category: categoryOf(roll), isNear: isNear(roll) }),
  report: () => undefined,
  block({ model, by, personId }: Scene) {
    for (const job of Object.values(model.jobs)) {
      if (job.householdId === personId) {
        callOff(model, job, by);
        if (job.applications[by] === 'pending') job.applications[by] = 'withdrawn';
      }
      if ([job.householdId, job.installerId].every((id) => id === by || id === personId))
        job.isShared = false;
    }
    model.blocks.add(`${by} ${personId}`);
  },
  unblock: ({ model, by, personId }: Scene) => model.blocks.delete(`${by} ${personId}`),
  deleteAccount({ model, by, roll }: Scene) {
    model.people[by].standing = 'deleted';
    endWorkOf(model, by, (job) => {
      cancel(model, job);
      tell(model, job.householdId, 'request_cancelled', job.id);
    });
    for (const job of Object.values(model.jobs)) if (job.householdId === by && roll > 3) delete job.review;
  },
  hideReview: (scene: Scene) => decide(scene, scene.job.householdId, scene.job.review, { hidden: true }),
  restoreReview: (scene: Scene) => decide(scene, scene.job.householdId, scene.job.review, { hidden: false }),
  hideProfile: (scene: Scene) => decide(scene, scene.personId, scene.person, { hidden: true }),
  restoreProfile: (scene: Scene) => decide(scene, scene.personId, scene.person, { hidden: false }),
  removeRequest(scene: Scene) {
    const { model, job } = scene;
    if (decide(scene, job.householdId, job.removed, { [job.householdId]: true })) cancel(model, job);
  },
  removeApplication(scene: Scene) {
    const { model, job, personId } = scene;
    if (!job.applications[personId] || !decide(scene, personId, job.removed, { [personId]: true })) return;
    callOff(model, job, personId);
    job.applications[personId] = 'rejected';
    if (job.installerId === personId) job.isShared = false;
  },
  suspend(scene: Scene) {
    const { model, person, personId } = scene;
    if (person.standing !== 'deleted' && decide(scene, personId, person, { standing: 'suspended' }))
      endWorkOf(model, personId, (job) => callOff(model, job, personId));
  },
  lift: (scene: Scene) =>
    scene.person.standing !== 'deleted' &&
    decide(scene, scene.personId, scene.person, { standing: 'member' }),
};

/** An action that ought to be refused changes nothing. */
export function play(model: Model, action: Action) {
  const { kind, by, jobId, personId } = action;
  const { standing } = model.people[by];
  if (standing === 'member' || kind === 'expire' || (standing === 'suspended' && kind === 'deleteAccount'))
    EFFECTS[kind]({ ...action, model, job: model.jobs[jobId], person: model.people[personId] });
}
