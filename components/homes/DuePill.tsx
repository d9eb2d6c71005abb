import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REMINDER_DAYS } from '@/constants/homes';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { daysBetween, wallClock } from '@/utils/romanianTime';
import { Pill } from '../ui/Pill';

export function DuePill({ dueOn }: { dueOn: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const count = daysBetween(wallClock(useNow()).day, dueOn);
  if (count < 0) return <Pill tone="danger" label={t('homes.overdue')} />;
  if (count > REMINDER_DAYS[0]) return <Pill tone="success" label={format.month(dueOn)} />;
  return <Pill tone="warning" label={count > 1 ? t('homes.inDays', { count }) : format.day(dueOn)} />;
}
