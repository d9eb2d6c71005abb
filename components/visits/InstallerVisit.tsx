import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_DIARY } from '@/domain/visits/diary';
import { usePriceLine } from '@/hooks/applications/useEstimateText';
import { useJobContact } from '@/hooks/jobs/useJobContacts';
import { useDiary } from '@/hooks/visits/useDiary';
import { useVisitDecision } from '@/hooks/visits/useVisitDecision';
import type { Booking } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { HandOverMenu } from '../agenda/HandOverMenu';
import { JobContactCard } from '../jobs/JobLocation';
import { Avatar } from '../photos/Avatar';
import { OriginalWords } from '../privacy/OriginalWords';
import { Column, Row } from '../ui/Layout';
import { Ornament } from '../ui/Ornament';
import { Text } from '../ui/Text';
import { OnMyWaySheet } from './OnMyWaySheet';
import { ProposalSheet } from './ProposalSheet';
import { VisitLayout } from './VisitLayout';

type InstallerVisitProps = { request: ServiceRequest | null | undefined; booking: Booking };

export function InstallerVisit({ request, booking }: InstallerVisitProps): ReactElement {
  const { requestId, visit } = booking;
  const { t } = useTranslation();
  const priceLine = usePriceLine();
  const contact = useJobContact(booking);
  const diary = useDiary(requestId) ?? EMPTY_DIARY;
  const [sheet, setSheet] = useState<'propose' | 'on_my_way' | null>(null);
  const close = (): void => setSheet(null);
  const name = booking.householdId
    ? booking.request.householdName
    : t('requests.applications.deletedAccount');

  const person = (
    <Row gap="md">
      <Ornament>
        <Avatar name={name} size={44} />
      </Ornament>
      <Column grow gap="none">
        <Text variant="section">{name}</Text>
        <Text variant="meta" numberOfLines={3}>
          {[priceLine(booking), booking.request.title].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );

  return (
    <>
      <VisitLayout
        request={request}
        booking={booking}
        person={person}
        call={{ name: contact.data?.openerName ?? name, phone: contact.data?.phone }}
        controls={{
          on_my_way: {
            icon: 'truck',
            label: t(visit.arrivesAt ? 'visits.steps.newArrival' : 'visits.steps.on_my_way'),
            onPress: () => setSheet('on_my_way'),
          },
          propose: {
            icon: 'calendar',
            label: t(visit.at ? 'visits.steps.propose' : 'visits.steps.proposeFirst'),
            onPress: () => setSheet('propose'),
          },
          done: { icon: 'check', label: t('visits.steps.done'), ...useVisitDecision('done', booking) },
          cannot_come: {
            icon: 'x-circle',
            label: t('visits.steps.cannot_come'),
            danger: true,
            ...useVisitDecision('cannot_come', booking),
          },
        }}
      >
        <HandOverMenu booking={booking} contact={contact.data} />
        <JobContactCard contact={contact} city={booking.request.city} />
        <OriginalWords contact={contact.data} />
      </VisitLayout>
      {sheet === 'propose' && <ProposalSheet booking={booking} diary={diary} onClose={close} />}
      {sheet === 'on_my_way' && <OnMyWaySheet requestId={requestId} onClose={close} />}
    </>
  );
}
