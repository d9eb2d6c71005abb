import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clashAt, clashWords, EMPTY_DIARY, type Clash } from '@/domain/visits/diary';
import { useSpanWords } from '@/hooks/agenda/useSpanWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useDiary } from '@/hooks/visits/useDiary';
import { Notice } from '../ui/Notice';

type ClashWarningProps = { requestId: string; time: Date; announced?: boolean };

/** Warns the installer before they offer or confirm a time that they may not be able to keep. */
export function ClashWarning({ requestId, time, announced }: ClashWarningProps): ReactElement | null {
  const clash = clashAt(useDiary(requestId) ?? EMPTY_DIARY, time, useNow());
  return clash && <ClashNotice clash={clash} announced={announced} />;
}

export function ClashNotice({ clash, announced }: { clash: Clash; announced?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const spanWords = useSpanWords();
  const other =
    'start' in clash && clash.busy !== 'all'
      ? [
          clash.kind === 'time_off' ? spanWords(clash) : format.moment(clash.start),
          clash.title,
          clash.address,
        ]
      : undefined;
  return (
    <Notice
      announced={announced}
      tone="warning"
      icon="calendar"
      title={clashWords(clash, t)}
      message={other?.filter(Boolean).join(' · ')}
    />
  );
}
