import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaStep } from '@/domain/agenda/days';
import { openProposal } from '@/domain/lifecycle/state';
import { EMPTY_DIARY } from '@/domain/visits/diary';
import { useNow } from '@/hooks/ui/useNow';
import { useDiary } from '@/hooks/visits/useDiary';
import type { Booking } from '@/types/application';
import type { JobContact } from '@/types/job';
import { Sheet } from '../ui/overlays/Sheet';
import { Text } from '../ui/Text';
import { OnMyWaySheet } from '../visits/OnMyWaySheet';
import { ProposalNotice } from '../visits/ProposalNotice';
import { ProposalSheet } from '../visits/ProposalSheet';
import { AssignSheet } from './AssignSheet';

export type SheetStep = Exclude<AgendaStep, 'done'>;

type StepSheetProps = {
  step: SheetStep;
  booking: Booking;
  contact: JobContact | null | undefined;
  onClose(): void;
};

/** A visit's next step, taken without leaving the agenda. */
export function StepSheet({ step, booking, contact, onClose }: StepSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const diary = useDiary(booking.requestId) ?? EMPTY_DIARY;
  const proposal = openProposal(booking.visit, useNow());
  const isAnswered = step === 'answer' && !proposal;
  useEffect(() => {
    if (isAnswered) onClose();
  }, [isAnswered, onClose]);

  if (step === 'on_my_way') return <OnMyWaySheet requestId={booking.requestId} onClose={onClose} />;
  if (step === 'propose') return <ProposalSheet booking={booking} diary={diary} onClose={onClose} />;
  if (step === 'assign') return <AssignSheet booking={booking} contact={contact} onClose={onClose} />;
  return (
    proposal && (
      <Sheet title={t('visits.history.proposed')} onClose={onClose}>
        <Text variant="section">{booking.request.title}</Text>
        <ProposalNotice booking={booking} proposal={proposal} />
      </Sheet>
    )
  );
}
