import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clashAt, EMPTY_DIARY, type Clash } from '@/domain/visits/diary';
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
  const other =
    'with' in clash
      ? [format.moment(clash.at), clash.with.request.title, clash.with.request.city]
      : undefined;
  return (
    <Notice
      announced={announced}
      tone="warning"
      icon="calendar"
      title={t(`jobs.apply.clashes.${clash.kind}`)}
      message={other?.join(' · ')}
    />
  );
}
