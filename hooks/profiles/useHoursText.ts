import { useTranslation } from 'react-i18next';
import { isAllDay, runsPastMidnight } from '@/domain/profiles/availability';
import type { Hours } from '@/types/installer';

/** A day's working hours in words; a day with none is closed. */
export function useHoursText(): (hours: Hours | undefined) => string {
  const { t } = useTranslation();
  return (hours) => {
    if (!hours) return t('profile.schedule.off');
    if (isAllDay(hours)) return t('profile.schedule.allDay');
    const { start, end } = hours;
    return runsPastMidnight(hours) ? t('profile.schedule.overnight', { start, end }) : `${start}–${end}`;
  };
}
