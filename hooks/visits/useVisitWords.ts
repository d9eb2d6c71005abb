import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import { visitPhase, type VisitPhase } from '@/domain/lifecycle/view';
import type { Booking } from '@/types/application';
import { wallClock } from '@/utils/romanianTime';
import { useAccount } from '../accounts/useAccount';
import { useFormat } from '../ui/useFormat';
import { useNow } from '../ui/useNow';

type VisitWords = {
  phase: VisitPhase;
  label: string;
  tone: Tone;
  headline: string;
  technician: string | null;
};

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

/** A visit that is off names nobody. */
const TECHNICIAN_WORDS: Partial<Record<VisitPhase, 'coming' | 'named'>> = {
  unscheduled: 'coming',
  scheduled: 'coming',
  due: 'coming',
  on_the_way: 'coming',
  overdue: 'named',
  done: 'named',
  completed: 'named',
};

/** Their headlines speak of the installer, who is spoken to instead. */
const ABOUT_INSTALLER = ['on_the_way', 'done', 'no_show'] as const;

/** Where a visit stands. Both sides are told the same. */
export function useVisitWords(booking: Booking): VisitWords {
  const { t } = useTranslation();
  const format = useFormat();
  const phase = visitPhase(booking, useNow());
  const { at, arrivesAt } = booking.visit;
  const own = useAccount().role === 'installer' && ABOUT_INSTALLER.find((one) => one === phase);
  const headline = t(own ? `visits.toInstaller.${own}` : `visits.phases.${phase}.headline`, {
    time: at ? format.moment(at) : t('visits.phases.unscheduled.headline'),
    arrival: arrivesAt && wallClock(arrivesAt).time,
  });
  const [name, wording] = [booking.visit.technician?.name, TECHNICIAN_WORDS[phase]];
  const technician = name && wording ? t(`agenda.technician.${wording}`, { name }) : null;
  return { phase, label: t(`visits.phases.${phase}.label`), tone: TONES[phase], headline, technician };
}
