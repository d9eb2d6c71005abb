import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PRIVATE_DATA_MONTHS } from '@/constants/requests';
import type { ApplicationOrder } from '@/domain/applications/order';
import { isOpen, isPending } from '@/domain/lifecycle/state';
import { useSeenAlertsAbout } from '@/hooks/alerts/useInbox';
import { useApplications } from '@/hooks/applications/useApplications';
import { useWholeRequest } from '@/hooks/requests/useRequest';
import { useNow } from '@/hooks/ui/useNow';
import type { ServiceRequest } from '@/types/request';
import { ApplicationCard } from '../applications/ApplicationCard';
import { ApplicationsHeading } from '../applications/ApplicationsHeading';
import { NearestToCall } from '../find/NearestToCall';
import { PhotoGallery } from '../photos/PhotoGallery';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { List } from '../ui/lists/List';
import { LoadState } from '../ui/lists/LoadState';
import { LongText } from '../ui/LongText';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Notice } from '../ui/Notice';
import { HouseholdVisit } from '../visits/HouseholdVisit';
import { ReplacementLink } from './ReplacementLink';
import { RequestActions } from './RequestActions';
import { RequestHeading } from './RequestHeading';
import { RequestNotice } from './RequestNotice';

/** A household's request: its visit once it has one, what was asked for, then the applications. */
export function RequestOverview({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [order, setOrder] = useState<ApplicationOrder>('time');
  const { booking, others: applications } = useApplications(request, order);
  const contact = useWholeRequest(request).data?.contact;
  useSeenAlertsAbout(request.id);

  const { cancelReason, replacedById } = request;
  const hasVisit = booking.data !== null;
  const isWaiting = isOpen(request, now);
  const shown = applications.data ?? [];
  const pending = shown.filter((application) => isPending(application, now));
  // While there is something to accept, cancelling steps back behind the applications.
  const isChoosing = pending.length > 0;

  const header = (
    <>
      {replacedById !== null && <ReplacementLink requestId={replacedById} />}
      {booking.data ? (
        <HouseholdVisit request={request} booking={booking.data} />
      ) : (
        hasVisit && <LoadState source={booking} />
      )}
      <Card testID="request-summary">
        <RequestHeading large={!hasVisit} request={request} address={contact?.address} />
        <LongText text={request.description} />
        <PhotoGallery photoKeys={request.photoKeys} />
        {request.erasedAt && (
          <IconLine icon="lock" text={t('requests.detail.erased', { months: PRIVATE_DATA_MONTHS })} />
        )}
        <RequestNotice request={request} />
        {cancelReason && cancelReason !== 'replaced' && (
          <Notice tone="neutral" message={t(`requests.detail.cancelled.${cancelReason}`)} />
        )}
        {!hasVisit && !isChoosing && replacedById === null && <RequestActions request={request} />}
      </Card>
      {shown.length > 0 && (
        <ApplicationsHeading
          title={
            hasVisit
              ? t('requests.applications.others')
              : t('requests.applications.count', {
                  count: shown.length,
                })
          }
          isSortable={pending.length > 1}
          order={order}
          onSort={setOrder}
        />
      )}
    </>
  );

  // In words alone, so that the numbers to call below stay in view.
  const none = applications.data ? (
    <Column gap="none" aria-live="polite">
      <Text variant="section">
        {t(isWaiting ? 'requests.applications.noneYet' : 'requests.applications.none')}
      </Text>
      {isWaiting && <Text variant="meta">{t('requests.detail.waiting')}</Text>}
    </Column>
  ) : (
    <LoadState source={applications} />
  );

  const footer = (
    <>
      {!hasVisit && shown.length === 0 && none}
      {pending.some(({ estimate }) => estimate?.kind === 'amount') && (
        <IconLine icon="info" text={t('requests.applications.notBinding')} />
      )}
      {isChoosing && <RequestActions request={request} />}
      {isWaiting && applications.data && !isChoosing && <NearestToCall request={request} />}
    </>
  );

  return (
    <List
      source={applications}
      keyOf={({ id }) => id}
      renderRow={(application) => <ApplicationCard request={request} application={application} />}
      header={header}
      footer={footer}
      empty={null}
    />
  );
}
