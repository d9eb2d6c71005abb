import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isInactiveOn } from '@/domain/profiles/availability';
import { claimedTime } from '@/domain/visits/diary';
import { useNow } from '@/hooks/ui/useNow';
import { useDiary } from '@/hooks/visits/useDiary';
import type { InactiveRange } from '@/types/installer';
import { wallClock } from '@/utils/romanianTime';
import { AffectedPlans } from '../agenda/AffectedPlans';

/** What the installer has promised or offered on the days that they mean to be away. */
export function PauseWarning({ range }: { range: InactiveRange }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const plans = (useDiary(null)?.applications ?? []).flatMap((application) => {
    const time = claimedTime(application, now);
    return time && time > now && isInactiveOn(range, wallClock(time).day)
      ? { start: time, title: application.request.title }
      : [];
  });
  return <AffectedPlans plans={plans} title={t('visits.pause.title')} advice={t('visits.pause.message')} />;
}
