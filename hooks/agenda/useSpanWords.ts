import { useTranslation } from 'react-i18next';
import { daysOf, isWholeDays } from '@/domain/agenda/days';
import type { Span } from '@/types/agenda';
import { useFormat } from '../ui/useFormat';

/** `Mâine, 09:00–12:00`, or with no hours for whole days. */
export function useSpanWords(): (span: Span) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (span) => {
    if (!isWholeDays(span)) return format.window({ windowStart: span.start, windowEnd: span.end });
    const [first, last] = daysOf(span).map(format.day);
    return first === last ? t('agenda.allDay', { day: first }) : `${first} – ${last}`;
  };
}
