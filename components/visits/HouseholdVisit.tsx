import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCompletedJob } from '@/domain/lifecycle/outcomes';
import { hasFailed } from '@/domain/lifecycle/state';
import { isVisitAhead, may, numberToCall, visitPhase } from '@/domain/lifecycle/view';
import { saysNoWork } from '@/domain/requests/draft';
import { windowToTryAgain } from '@/domain/requests/window';
import { EMPTY_DIARY } from '@/domain/visits/diary';
import { usePriceLine } from '@/hooks/applications/useEstimateText';
import { useInstaller } from '@/hooks/installers/useInstaller';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import { useCancelRequest, useCompleteRequest } from '@/hooks/requests/useRequestActions';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useFindAnother } from '@/hooks/visits/useFindAnother';
import { useVisitDecision } from '@/hooks/visits/useVisitDecision';
import { useVisitWords } from '@/hooks/visits/useVisitWords';
import type { Booking } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { ApplicantRow } from '../applications/ApplicantRow';
import { PaymentCard } from '../applications/PaymentCard';
import { TellOpener } from '../homes/TellOpener';
import { RequestReview } from '../reviews/RequestReview';
import { ProposalSheet } from './ProposalSheet';
import type { StepControl } from './StepMenu';
import { VisitLayout } from './VisitLayout';

type HouseholdVisitProps = { request: ServiceRequest; booking: Booking };

/** A household knows the installer's hours and pause, but not their other visits. */
function HouseholdProposal({
  isOpen,
  ...sheet
}: {
  booking: Booking;
  isOpen: boolean;
  onClose(): void;
}): ReactNode {
  const profile = useInstaller(sheet.booking.installerId).data;
  return isOpen && <ProposalSheet {...sheet} diary={{ ...EMPTY_DIARY, ...profile }} />;
}

export function HouseholdVisit({ request, booking }: HouseholdVisitProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const priceLine = usePriceLine();
  const detail = [useVisitWords(booking).technician, priceLine(booking)].filter(Boolean).join(' · ');
  const now = useNow();
  const job = { request, application: booking };
  const [isProposing, setIsProposing] = useState(false);

  const findAnother = useFindAnother(request);

  const inOneTap: StepControl = {
    icon: 'repeat',
    label: t('visits.steps.findAnother'),
    detail: t('visits.findAnotherHint', { window: format.window(windowToTryAgain(request, now)) }),
    busy: findAnother.isRunning,
    onPress: findAnother.run,
  };
  const throughTheForm: StepControl = {
    icon: 'repeat',
    label: t('requests.detail.postAgain'),
    onPress: () => navigation.navigate('NewRequest', { copyId: request.id }),
  };
  const hireAgain: StepControl = {
    icon: 'repeat',
    label: t('homes.again.named', { name: booking.installer.name }),
    onPress: () => navigation.navigate('NewRequest', { againId: request.id }),
  };
  const isInTouch = !useBlockedIds().has(booking.installerId) && booking.installer.phone !== null;
  const isNoShow = visitPhase(booking, now) === 'no_show';
  const isWhole = request.title !== '' && !request.erasedAt && !saysNoWork(request);

  return (
    <>
      <VisitLayout
        request={request}
        booking={booking}
        person={<ApplicantRow application={booking} detail={detail} />}
        call={{ name: booking.installer.name, phone: numberToCall(booking, now) }}
        controls={{
          replace:
            hasFailed(booking) && isWhole
              ? inOneTap
              : isCompletedJob(job.application) && isInTouch
                ? hireAgain
                : throughTheForm,
          propose: {
            icon: 'calendar',
            label: t(booking.visit.at ? 'visits.steps.propose' : 'visits.steps.proposeFirst'),
            onPress: () => setIsProposing(true),
          },
          complete: {
            icon: 'check',
            label: t(isNoShow ? 'visits.steps.cameAfterAll' : 'requests.complete.action'),
            ...useCompleteRequest(job, isNoShow),
          },
          no_show: {
            icon: 'user-x',
            label: t('visits.steps.no_show'),
            danger: true,
            ...useVisitDecision('no_show', booking),
          },
          cancel: {
            icon: 'x-circle',
            label: t('requests.cancel.action'),
            danger: true,
            ...useCancelRequest(job),
          },
        }}
      >
        {isVisitAhead(booking, now) && <TellOpener booking={booking} />}
        <RequestReview request={request} booking={booking} />
        {may('pay', job, 'household', now) && <PaymentCard booking={booking} />}
      </VisitLayout>
      {(isProposing || may('propose', job, 'household', now)) && (
        <HouseholdProposal isOpen={isProposing} booking={booking} onClose={() => setIsProposing(false)} />
      )}
    </>
  );
}
