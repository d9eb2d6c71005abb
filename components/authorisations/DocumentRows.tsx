import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPECIFIC_AUTHORISATIONS } from '@/constants/categories';
import { useDocuments } from '@/hooks/authorisations/useDocuments';
import { useOwnProfile } from '@/hooks/installers/useInstaller';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { arePhotosAvailable } from '@/lib/photos/sources';
import type { Authorisation } from '@/types/category';
import { wallClock } from '@/utils/romanianTime';
import { MenuRow } from '../ui/MenuRow';
import { DocumentSheet } from './DocumentSheet';

/** For each declared authorisation: what became of its document, and the way to send one. */
export function DocumentRows({ declared }: { declared: Authorisation[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = wallClock(useNow()).day;
  const profile = useOwnProfile().data;
  const documents = useDocuments().data;
  const [sending, setSending] = useState<Authorisation | null>(null);
  if (!profile || !arePhotosAvailable) return null;

  const stateOf = (kind: Authorisation): string => {
    const sent = documents?.find((one) => one.kind === kind);
    // A new name or CUI takes the mark away.
    if (!sent || (sent.state === 'seen' && !profile.seenUntil?.[kind])) return t('documents.states.none');
    return t(`documents.states.${sent.expiresOn < today ? 'expired' : sent.state}`, {
      date: format.date(sent.expiresOn),
    });
  };

  return (
    <>
      {SPECIFIC_AUTHORISATIONS.filter((kind) => declared.includes(kind)).map((kind) => (
        <MenuRow
          key={kind}
          icon="file-text"
          label={t('documents.title', { name: t(`authorisations.${kind}.name`) })}
          detail={documents && stateOf(kind)}
          onPress={() => setSending(kind)}
        />
      ))}
      {sending && <DocumentSheet kind={sending} onClose={() => setSending(null)} />}
    </>
  );
}
