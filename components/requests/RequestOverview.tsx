import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NearestToCall } from '@/components/find/NearestToCall';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { RequestReview } from '@/components/reviews/RequestReview';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { List } from '@/components/ui/List';
import { LongText } from '@/components/ui/LongText';
import { PRIVATE_DATA_MONTHS } from '@/constants/requests';
import type { ApplicationOrder } from '@/domain/applications/order';
import { requestStatusAt } from '@/domain/lifecycle/state';
import { useSeenAlertsAbout } from '@/hooks/useInbox';
import { useNow } from '@/hooks/useNow';
import { useApplications } from '@/hooks/useApplications';
import { useWholeRequest } from '@/hooks/useRequest';
import type { ServiceRequest } from '@/types/request';
import { ApplicationCard } from '../applications/ApplicationCard';
import { ApplicationsHeading } from '../applications/ApplicationsHeading';
import { RequestActions } from './RequestActions';
import { RequestHeading } from './RequestHeading';
import { RequestNotice } from './RequestNotice';

/** A household's request above the applications to it. */
export function RequestOverview({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const [order, setOrder] = useState<ApplicationOrder>('time');
  const offers = useApplications(request, order);
  const contact = useWholeRequest(request).data?.contact;
  const isOpen = requestStatusAt(request, useNow()) === 'open';
  useSeenAlertsAbout(request.id);
  const shown = offers.data ?? [];
  const pending = shown.filter((offer) => offer.status === 'pending');
  // While there is something to accept, cancelling steps back behind the applications.
  const isChoosing = pending.length > 0;
  const chosen = shown.find((offer) => offer.id === request.acceptedApplicationId);

  const header = (
    <>
      <Card testID="request-summary">
        <RequestHeading large request={request} address={contact?.address} />
        <LongText text={request.description} />
        <PhotoGallery photoKeys={request.photoKeys} />
        {request.erasedAt && (
          <IconLine icon="lock" text={t('requests.detail.erased', { months: PRIVATE_DATA_MONTHS })} />
        )}
        <RequestNotice request={request} />
        {!isChoosing && <RequestActions request={request} />}
      </Card>
      {request.status === 'completed' && chosen && (
        <RequestReview request={request} installerName={chosen.installer.name} />
      )}
      {shown.length > 0 && (
        <ApplicationsHeading
          count={offers.hasNextPage ? request.applicationCount : shown.length}
          isSortable={pending.length > 1}
          order={order}
          onSort={setOrder}
        />
      )}
    </>
  );
  const footer = (
    <>
      {pending.some((offer) => offer.estimate?.kind === 'amount') && (
        <IconLine icon="info" text={t('requests.applications.notBinding')} />
      )}
      {isChoosing && <RequestActions request={request} />}
      {isOpen && offers.data && !isChoosing && <NearestToCall origin={request} category={request.category} />}
    </>
  );

  return (
    <List
      source={offers}
      keyOf={(offer) => offer.id}
      renderRow={(offer) => <ApplicationCard offer={offer} />}
      header={header}
      footer={footer}
      empty={{
        icon: 'inbox',
        title: t(isOpen ? 'requests.applications.noneYet' : 'requests.applications.none'),
        message: isOpen ? t('requests.detail.waiting') : undefined,
      }}
    />
  );
}
