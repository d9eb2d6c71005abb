import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { agendaStep, type AgendaStep } from '@/domain/agenda/days';
import { claimAt, obstacleIn, type Workload } from '@/domain/agenda/workload';
import { openProposal } from '@/domain/lifecycle/state';
import { isVisitAhead } from '@/domain/lifecycle/view';
import { isAnyLocalityCentre, splitAddress, villageIn, withLocality } from '@/domain/places/address';
import { useUnreadMessages } from '@/hooks/conversations/useConversations';
import { useOwnProfile } from '@/hooks/installers/useInstaller';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useVisitDecision } from '@/hooks/visits/useVisitDecision';
import { useVisitWords } from '@/hooks/visits/useVisitWords';
import { openInMapApp } from '@/lib/device/mapApp';
import { showToast } from '@/lib/ui/toast';
import type { Booking } from '@/types/application';
import type { JobContact } from '@/types/job';
import { wallClock } from '@/utils/romanianTime';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { PlanCard } from './PlanCard';
import type { SheetStep } from './StepSheet';

type AgendaVisitProps = {
  booking: Booking;
  contact: JobContact | null | undefined;
  workload: Workload;
  /** The one visit of the page that shows its whole address and spells out its step. */
  isNext: boolean;
  /** For a page that is not a day. */
  withDay: boolean;
  onStep(step: SheetStep): void;
};

const ICONS: Record<AgendaStep, IconName> = {
  answer: 'calendar',
  propose: 'calendar',
  assign: 'user-plus',
  on_my_way: 'truck',
  done: 'check',
};

/** The street and number, with the locality only where it is not the installer's own. */
function briefly(address: string, city: string, ownCity: string | undefined): string {
  const { street, number } = splitAddress(address);
  if (!street || villageIn(address)) return withLocality(address, city);
  return compact([number ? `${street} nr. ${number}` : street, city !== ownCity && city]).join(', ');
}

export function AgendaVisit(props: AgendaVisitProps): ReactElement {
  const { booking, contact, workload, isNext, withDay, onStep } = props;
  const { requestId, request, visit } = booking;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const ownCity = useOwnProfile().data?.city;
  const unread = useUnreadMessages({ requestId });
  const { phase, label, tone } = useVisitWords(booking);
  const done = useVisitDecision('done', booking);

  const title = request.title || t(`categories.${request.category}.name`);
  const address = contact?.address ?? '';
  const clock = visit.at && wallClock(visit.at);
  const proposal = openProposal(visit, now);
  const timeWords = (at: Date): string =>
    wallClock(at).day === clock?.day ? wallClock(at).time : format.moment(at);

  const { step, isDue } = agendaStep(booking, workload.technicians.length > 0, now);
  const stepLabel = t(step === 'propose' && visit.at ? 'visits.steps.propose' : `agenda.steps.${step}`);
  const control: ComponentProps<typeof Button> = {
    icon: ICONS[step],
    label: stepLabel,
    spokenLabel: `${stepLabel}: ${title}`,
    ...(step === 'done' ? done : { onPress: (): void => onStep(step) }),
  };

  return (
    <PlanCard
      time={clock?.time ?? null}
      title={title}
      details={[
        withDay && clock && format.day(clock.day),
        isNext ? withLocality(address, request.city) : briefly(address, request.city, ownCity),
        visit.technician?.name,
      ]}
      pills={compact([
        (phase === 'on_the_way' || (phase === 'overdue' && !withDay)) && { tone, label },
        proposal && {
          tone: 'warning',
          label: t(`visits.proposal.by.${proposal.by === 'installer' ? 'you' : proposal.by}`, {
            time: timeWords(proposal.at),
          }),
        },
        unread > 0 && { tone: 'info', label: t('conversations.unread', { count: unread }) },
      ] as const)}
      clash={visit.at && isVisitAhead(booking, now) ? obstacleIn(workload, claimAt(booking, visit.at)) : null}
      call={{ name: contact?.openerName ?? request.householdName, phone: contact?.phone }}
      step={isNext ? undefined : control}
      onPress={() => navigation.navigate('JobDetail', { requestId })}
    >
      {isNext && (
        <Row wrap>
          <Button grow small variant={isDue ? 'accent' : 'tinted'} {...control} />
          {contact && !isAnyLocalityCentre(contact) && (
            <Button
              grow
              small
              variant="tinted"
              icon="navigation"
              label={t('common.map')}
              onPress={() => openInMapApp(contact).catch(() => showToast(t('places.point.noApp')))}
            />
          )}
        </Row>
      )}
    </PlanCard>
  );
}
