import { subMonths } from 'date-fns/subMonths';
import { sortBy } from 'es-toolkit';
import { TRACK_RECORD } from '@/constants/figures';
import { REPEAT_LIMIT } from '@/constants/moderation';
import type { AnswerSample, TrackSamples, VisitSample } from '@/types/figures';
import type { InstallerProfile } from '@/types/installer';
import { median, percent } from './counts';

export const NO_SAMPLES: TrackSamples = { answers: [], visits: [] };

function latest<Sample extends { at: Date }>(samples: Sample[]): Sample[] {
  return sortBy(samples, ['at']).slice(-TRACK_RECORD.latest);
}

/** Only a household's first few requests count, or one friend could post a quick record together. */
export function withAnswer(samples: TrackSamples, answer: AnswerSample): TrackSamples {
  const since = subMonths(answer.at, REPEAT_LIMIT.months);
  const earlier = samples.answers.filter(
    ({ householdId, at }) => householdId === answer.householdId && at > since,
  );
  if (earlier.length >= REPEAT_LIMIT.count) return samples;
  return { ...samples, answers: latest([...samples.answers, answer]) };
}

/**
 * In place of whatever this visit counted as before; with a null `isKept` it no longer counts.
 * Only a household's latest few count, kept or not, so that none can make or break the share.
 */
export function withVisit(
  samples: TrackSamples,
  visit: Omit<VisitSample, 'isKept'>,
  isKept: boolean | null,
): TrackSamples {
  const others = samples.visits.filter(({ applicationId }) => applicationId !== visit.applicationId);
  const all = sortBy(isKept === null ? others : [...others, { ...visit, isKept }], ['at']);
  const surplus = all
    .filter(({ householdId }) => householdId === visit.householdId)
    .slice(0, -REPEAT_LIMIT.count);
  return { ...samples, visits: latest(all.filter((one) => !surplus.includes(one))) };
}

/** Undefined while there is too little to go by. */
export function trackRecordOf({ answers, visits }: TrackSamples): InstallerProfile['trackRecord'] {
  const waits = answers.map(({ minutes }) => ({ value: minutes, count: 1 }));
  const kept = visits.filter(({ isKept }) => isKept);
  const answerMinutes = answers.length < TRACK_RECORD.least ? null : median(waits);
  const keptPercent = visits.length < TRACK_RECORD.least ? null : percent(kept.length, visits.length);
  return answerMinutes === null && keptPercent === null ? undefined : { answerMinutes, keptPercent };
}
