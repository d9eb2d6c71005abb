import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { clamp } from 'date-fns/clamp';
import { max } from 'date-fns/max';
import { startOfHour } from 'date-fns/startOfHour';
import type { EventType } from '@/domain/lifecycle/events';
import type { Application } from '@/types/application';
import type { CallName } from '@/types/calls';
import type { ServiceRequest } from '@/types/request';

/** A real call, and its input. */
export type Move = [name: CallName, input: object];

type Offered = { request: ServiceRequest; application: Application };

function visitChange({ request }: Offered, action: string, details: object = {}): Move {
  return ['changeVisit', { requestId: request.id, action, ...details }];
}

/** Each applicant comes an hour later than the one before, and asks a little more. */
export function applicationTo(request: ServiceRequest, earlier: number, now: Date): Move {
  const { id, windowStart: start, windowEnd: end } = request;
  const soonest = max([start, addHours(startOfHour(now), 2)]);
  return [
    'applyToRequest',
    {
      requestId: id,
      proposedAt: clamp(addHours(soonest, earlier), { start, end }),
      message: 'Bună ziua! Pot veni la ora propusă, cu piesele uzuale.',
      estimate: { kind: 'amount', minLei: 120 + 30 * earlier, maxLei: 200 + 30 * earlier },
    },
  ];
}

export const ANSWERS = [
  { event: 'take', answer: 'confirm', words: 'Confirms the agreed visit' },
  { event: 'turn_down', answer: 'decline', words: 'Declines' },
] as const;

/** What a demo person can do once there is an application. The life cycle says who may, and when. */
export const MOVES: { event: EventType; words: string; move(job: Offered, now: Date): Move }[] = [
  {
    event: 'accept',
    words: 'accepts the application',
    move: ({ application }) => ['acceptApplication', { applicationId: application.id }],
  },
  {
    event: 'confirm',
    words: 'agrees to the new time',
    move: (job) => visitChange(job, 'confirm', { at: job.application.visit?.proposal?.at }),
  },
  { event: 'decline', words: 'drops the new time', move: (job) => visitChange(job, 'decline') },
  { event: 'on_my_way', words: 'sets off', move: (job) => visitChange(job, 'on_my_way', { minutes: 20 }) },
  { event: 'done', words: 'finishes the work', move: (job) => visitChange(job, 'done') },
  {
    event: 'complete',
    words: 'marks it completed',
    move: ({ request }) => ['completeRequest', { requestId: request.id }],
  },
  {
    event: 'review',
    words: 'leaves a review',
    move: ({ request }) => [
      'createReview',
      { requestId: request.id, stars: 5, text: 'Lucrare curată. Recomand.' },
    ],
  },
  {
    event: 'propose',
    words: 'proposes a day later',
    move: (job, now) => {
      const { visit } = job.application;
      const latest = max([startOfHour(now), visit?.proposal?.at ?? visit?.at ?? 0]);
      return visitChange(job, 'propose', { at: addDays(latest, 1) });
    },
  },
  {
    event: 'cannot_come',
    words: 'cannot come',
    move: ({ application }) => ['reportCannotCome', { applicationId: application.id }],
  },
];
