import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import { visitPhase, type VisitPhase } from '@/domain/lifecycle/view';
import type { Booking } from '@/types/application';
import { wallClock } from '@/utils/romanianTime';
import { useFormat } from '../ui/useFormat';
import { useNow } from '../ui/useNow';

type VisitWords = { phase: VisitPhase; label: string; tone: Tone; headline: string };

const TONES: Record<VisitPhase, Tone> = {
  unscheduled: 'warning',
  scheduled: 'chosen',
  due: 'chosen',
  on_the_way: 'success',
  overdue: 'late',
  out_of_touch: 'late',
  done: 'success',
  called_off: 'danger',
  no_show: 'danger',
  completed: 'success',
  lapsed: 'neutral',
  cancelled: 'danger',
  unknown: 'neutral',
};

/** Where a visit stands. Both sides read these same words. */
export function useVisitWords(booking: Booking): VisitWords {
  const { t } = useTranslation();
  const format = useFormat();
  const phase = visitPhase(booking, useNow());
  const { at, arrivesAt } = booking.visit;
  const headline = t(`visits.phases.${phase}.headline`, {
    time: at ? format.moment(at) : t('visits.phases.unscheduled.headline'),
    arrival: arrivesAt && wallClock(arrivesAt).time,
  });
  return { phase, label: t(`visits.phases.${phase}.label`), tone: TONES[phase], headline };
}
