import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DAYS_TO_VISIT } from '@/constants/visits';
import { bookedTime } from '@/domain/lifecycle/state';
import { daysAfter } from '@/domain/lifecycle/timers';
import type { Diary } from '@/domain/visits/diary';
import { visitChangeSchema } from '@/domain/visits/schema';
import { suggestedTimes } from '@/domain/visits/suggestions';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useForm } from '@/hooks/forms/useForm';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useVisitChange } from '@/hooks/visits/useVisitChange';
import type { Booking } from '@/types/application';
import { instantAt, wallClock } from '@/utils/romanianTime';
import { ClashWarning } from '../applications/ClashWarning';
import { VisitTimeField } from '../applications/VisitTimeField';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/overlays/Sheet';

type ProposalSheetProps = { booking: Booking; diary: Diary; onClose(): void };

export function ProposalSheet({ booking, diary, onClose }: ProposalSheetProps): ReactElement {
  const { requestId, visit } = booking;
  const { t } = useTranslation();
  const { role } = useAccount();
  const format = useFormat();
  const now = useNow();
  const change = useVisitChange();
  // From the morning of the visit's day, and around the time that does not suit.
  const from = visit.at ? instantAt(wallClock(visit.at).day, '00:00') : booking.request.windowStart;
  const window = { windowStart: from, windowEnd: daysAfter(now, MAX_DAYS_TO_VISIT - 1) };
  const times = suggestedTimes({ ...window, awayFrom: bookedTime(booking) }, diary, now);
  const form = useForm({
    schema: visitChangeSchema,
    initialValues: { at: times[0] ?? window.windowEnd },
    toInput: ({ at }) => ({ requestId, action: 'propose', at: at.toISOString() }),
    onSubmit: (input) => change(input).then(onClose),
  });

  return (
    <Sheet
      title={t(visit.at ? 'visits.steps.propose' : 'visits.steps.proposeFirst')}
      onClose={onClose}
      actions={
        <Button
          grow
          variant="accent"
          label={t('visits.proposal.send')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <VisitTimeField
        withDays
        suggested={times}
        label={t('visits.proposal.field')}
        hint={
          visit.at ? t('visits.proposal.standsUntilConfirmed', { time: format.moment(visit.at) }) : undefined
        }
        {...form.field('at')}
      />
      {role === 'installer' && <ClashWarning announced requestId={requestId} time={form.values.at} />}
    </Sheet>
  );
}
