import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isInactiveOn } from '@/domain/profiles/availability';
import { claimedTime } from '@/domain/visits/diary';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useDiary } from '@/hooks/visits/useDiary';
import type { InactiveRange } from '@/types/installer';
import { wallClock } from '@/utils/romanianTime';
import { Notice } from '../ui/Notice';

/** What the installer has promised or offered on the days that they mean to be away. */
export function PauseWarning({ range }: { range: InactiveRange }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const lines = (useDiary(null)?.applications ?? []).flatMap((application) => {
    const time = claimedTime(application, now);
    return time && time > now && isInactiveOn(range, wallClock(time).day)
      ? `${format.moment(time)} · ${application.request.title}`
      : [];
  });
  if (lines.length === 0) return null;
  return (
    <Notice
      announced
      tone="warning"
      icon="calendar"
      title={t('visits.pause.title')}
      message={[...lines, t('visits.pause.message')].join('\n')}
    />
  );
}
