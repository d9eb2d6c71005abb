import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bookingOf, checksOf, isDue } from '@/domain/homes/checks';
import {
  forCheck,
  forVisit,
  likePastJob,
  onlyFor,
  underWarranty,
  type Filling,
} from '@/domain/homes/fillings';
import { useHome, useHomesAtHand, useLiveHomes } from '@/hooks/homes/useHomes';
import { useInstaller } from '@/hooks/installers/useInstaller';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import { useOutbox } from '@/hooks/requests/useOutbox';
import { useRequestsUnderWay } from '@/hooks/requests/useOwnRequests';
import { useWholeRequest } from '@/hooks/requests/useRequest';
import { useRecord } from '@/hooks/storage/useList';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useLanguage } from '@/lib/accounts/language';
import { serverNow } from '@/lib/server/clock';
import type { Loadable } from '@/types/loadable';
import type { Agreement } from '@/types/request';
import { wallClock } from '@/utils/romanianTime';
import { LoadState } from '../ui/lists/LoadState';
import { Notice } from '../ui/Notice';
import { RequestForm } from '../requests/RequestForm';

// Each shortcut to a request that is filled in already.

type Posting = { onSaved(requestId: string): void };

type FilledFormProps = Posting & {
  purpose: string;
  /** Null when what it would be made from is gone. */
  source: Loadable<Filling | null>;
};

function FilledForm({ purpose, source, onSaved }: FilledFormProps): ReactElement {
  // What is typed must not go with a home that another phone deletes.
  const [filling, setFilling] = useState(source.data);
  if (!filling && source.data) setFilling(source.data);
  if (!filling) return <LoadState source={source} />;
  return <RequestForm call="postRequest" filling={{ ...filling, purpose }} onSaved={onSaved} />;
}

/** For whoever did the check last, or else for everyone nearby. */
export function CheckForm({ checkId, ...posting }: Posting & { checkId: string }): ReactElement {
  const { t } = useTranslation();
  const homes = useLiveHomes();
  const blocked = useBlockedIds();
  const underWay = useRequestsUnderWay().data ?? [];
  const check =
    homes.data && (homes.data.flatMap((home) => checksOf(home)).find(({ id }) => id === checkId) ?? null);
  const format = useFormat();
  const today = wallClock(useNow()).day;
  // This form's own request arrives a moment before the form leaves.
  const { sendingIds } = useOutbox();
  const booked =
    check &&
    bookingOf(
      check,
      underWay.filter(({ id }) => !sendingIds.includes(id)),
    );
  const nextOn = check && !isDue(check, today) && check.dueOn;
  const data = check && {
    ...forCheck(check, t, serverNow()),
    ...onlyFor(blocked.has(check.installerId ?? '') ? null : check.installerId),
  };
  return (
    <>
      {booked && (
        <Notice
          tone="warning"
          title={t('homes.booked')}
          message={booked.title}
          onPress={() => posting.onSaved(booked.id)}
        />
      )}
      {nextOn && <Notice tone="success" message={t('homes.notDue', { date: format.date(nextOn) })} />}
      <FilledForm {...posting} purpose={checkId} source={{ ...homes, data }} />
    </>
  );
}

export function AgainForm({ requestId, ...posting }: Posting & { requestId: string }): ReactElement {
  const whole = useWholeRequest(requestId);
  const { t } = useTranslation();
  const homes = useHomesAtHand();
  const data = whole.data &&
    homes && {
      ...likePastJob(whole.data, homes, t, serverNow()),
      ...onlyFor(whole.data.request.acceptedInstallerId),
    };
  return <FilledForm {...posting} purpose={`again ${requestId}`} source={{ ...whole, data }} />;
}

export function WarrantyForm({ entryId, ...posting }: Posting & { entryId: string }): ReactElement {
  const language = useLanguage();
  const entry = useRecord('bookEntries', entryId);
  const home = useHome(entry.data?.homeId).data;
  const data = entry.data &&
    home && { ...underWarranty(entry.data, home, language, serverNow()), ...onlyFor(entry.data.installerId) };
  return <FilledForm {...posting} purpose={`warranty ${entryId}`} source={{ ...entry, data }} />;
}

type VisitFormProps = Posting & { installerId: string; sought?: string; agreed?: Agreement };

export function VisitForm({ installerId, onSaved, ...visit }: VisitFormProps): ReactElement {
  const { t } = useTranslation();
  const source = useInstaller(installerId);
  const installer = source.row ?? source.data;
  const data = installer && { ...forVisit(installer, visit, t, serverNow()), ...onlyFor(installerId) };
  return (
    <FilledForm
      purpose={`${visit.agreed ?? 'visit'} ${installerId}`}
      source={{ ...source, data }}
      onSaved={onSaved}
    />
  );
}
