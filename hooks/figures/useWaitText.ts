import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

export function useWaitText(): (minutes: number) => string {
  const { t } = useTranslation();
  return (minutes) => {
    if (minutes < minutesInHour) return t('figures.wait.minutes', { count: minutes });
    return minutes < minutesInDay
      ? t('figures.wait.hours', { count: Math.ceil(minutes / minutesInHour) })
      : t('figures.wait.days', { count: Math.ceil(minutes / minutesInDay) });
  };
}
