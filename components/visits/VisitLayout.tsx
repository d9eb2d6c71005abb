import { addHours } from 'date-fns/addHours';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VISIT_HOURS } from '@/constants/visits';
import { bookedTime, hasFailed } from '@/domain/lifecycle/state';
import { historyOf, visitSteps, type VisitStep } from '@/domain/lifecycle/view';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useNow } from '@/hooks/ui/useNow';
import { showError } from '@/lib/ui/toast';
import { addToCalendar } from '@/lib/visits/calendar';
import type { ServiceRequest } from '@/types/request';
import { StepMenu, type StepControl } from './StepMenu';
import { VisitCard } from './VisitCard';
import { VisitHistory } from './VisitHistory';
type VisitLayoutProps = Omit<ComponentProps<typeof VisitCard>, 'lead'> & {
  /** Missing offline, for a job that was never opened. */
  request: ServiceRequest | null | undefined;
  controls: Partial<Record<VisitStep, StepControl>>;
  /** Between the visit and its history. */
  children: ReactNode;
};

/** A visit as either side has it. The life cycle says which of the controls show, and which one leads. */
export function VisitLayout({ request, controls, children, ...card }: VisitLayoutProps): ReactElement {
  const { booking } = card;
  const { t } = useTranslation();
  const { role } = useAccount();
  const now = useNow();
  const job = request && { request, application: booking };
  const { lead, others } = job ? visitSteps(job, role, now) : { lead: null, others: [] };
  const menu = others.flatMap((step) => controls[step] ?? []);

  const start = bookedTime(booking);
  if (start && start > now) {
    // The calendar is out of our reach once sharing ends, so it gets no address.
    const title = [booking.request.title, card.call.name].filter(Boolean).join(' · ');
    const entry = {
      id: booking.id,
      title,
      location: booking.request.city,
      start,
      end: addHours(start, VISIT_HOURS),
    };
    menu.unshift({
      icon: 'plus-square',
      label: t('visits.steps.calendar'),
      onPress: () => addToCalendar(entry).catch(showError),
    });
  }

  return (
    <>
      <VisitCard {...card} lead={lead ? controls[lead] : undefined} />
      {children}
      <VisitHistory
        entries={job ? historyOf(job) : booking.history}
        isUnfinished={booking.visit.closesAt !== null && !hasFailed(booking)}
      />
      <StepMenu steps={menu} />
    </>
  );
}
