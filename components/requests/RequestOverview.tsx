import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PRIVATE_DATA_MONTHS } from '@/constants/requests';
import { isPriced } from '@/domain/applications/estimates';
import type { ApplicationOrder } from '@/domain/applications/order';
import { isCompletedJob } from '@/domain/lifecycle/outcomes';
import { hasFailed, isOpen, isPending } from '@/domain/lifecycle/state';
import { isVisitAhead } from '@/domain/lifecycle/view';
import { useSeenAlertsAbout } from '@/hooks/alerts/useInbox';
import { useApplications } from '@/hooks/applications/useApplications';
import { useKnownHome } from '@/hooks/homes/useHomes';
import { useAnswerTo } from '@/hooks/requests/useAskedAlone';
import { useWholeRequest } from '@/hooks/requests/useRequest';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import type { ServiceRequest } from '@/types/request';
import { ApplicationList, FEW_APPLICATIONS } from '../applications/ApplicationList';
import { OtherConversations } from '../conversations/OtherConversations';
import { NearestToCall } from '../find/NearestToCall';
import { SaveHomeOffer } from '../homes/SaveHomeOffer';
import { PhotoGallery } from '../photos/PhotoGallery';
import { Card } from '../ui/Card';
import { ScrollBody } from '../ui/frame/Screen';
import { Icon } from '../ui/Icon';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { LoadState, RefreshFailure } from '../ui/lists/LoadState';
import { LongText } from '../ui/LongText';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { HouseholdVisit } from '../visits/HouseholdVisit';
import { AfterCall } from '../hiring/AfterCall';
import { AmendMenu } from './AmendMenu';
import { AskedFor } from '../hiring/AskedAlone';
import { FollowingPhotos } from './LaterPhotos';
import { ReplacementLink } from './ReplacementLink';
import { RequestActions } from './RequestActions';
import { RequestAdditions } from './RequestAdditions';
import { RequestHeading } from './RequestHeading';
import { RequestNotice } from './RequestNotice';
import { RequestStatusPill } from './RequestStatusPill';
import { UrgentPill } from './UrgentPill';

/** A household's request: its visit once it has one, what was asked for, then the applications. */
export function RequestOverview({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [order, setOrder] = useState<ApplicationOrder>('time');
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { booking, others: applications } = useApplications(request, order);
  const contact = useWholeRequest(request.id).data?.contact;
  useSeenAlertsAbout(request.id);

  const { cancelReason, replacedById } = request;
  const hasVisit = booking.data !== null;
  const answer = useAnswerTo(request);
  const isWaiting = isOpen(request, now);
  const shown = applications.data ?? [];
  const pending = shown.filter((application) => isPending(application, now));
  // While there is something to accept, cancelling steps back behind the applications.
  const isChoosing = pending.length > 0;

  const isOnlyWords = request.photoKeys.length === 0 && !request.notes?.length;
  const isFolded =
    !isUnfolded &&
    (booking.data ? isOnlyWords && isVisitAhead(booking.data, now) : pending.length > FEW_APPLICATIONS);
  // In words alone, so that the numbers to call below stay in view.
  const none = applications.data ? (
    <Column gap="none" aria-live="polite">
      <Text variant="section">{t('requests.applications.noneYet')}</Text>
      <Text variant="meta">{t('requests.detail.waiting')}</Text>
    </Column>
  ) : (
    <LoadState source={applications} />
  );

  return (
    <ScrollBody>
      <RefreshFailure source={applications} />
      {isWaiting && <AfterCall requestId={request.id} />}
      <FollowingPhotos requestId={request.id} />
      {replacedById !== null && <ReplacementLink requestId={replacedById} />}
      {booking.data ? (
        <HouseholdVisit request={request} booking={booking.data} />
      ) : (
        hasVisit && <LoadState source={booking} />
      )}
      {isFolded ? (
        <FoldedRequest
          request={request}
          address={hasVisit ? contact?.address : undefined}
          onPress={() => setIsUnfolded(true)}
        />
      ) : (
        <Card testID="request-summary">
          <RequestHeading
            large={!hasVisit}
            underStatus={Boolean(booking.data && hasFailed(booking.data))}
            request={request}
            address={contact?.address}
          />
          {request.targetInstallerId !== null && answer === null && !hasVisit && (
            <AskedFor installerId={request.targetInstallerId} />
          )}
          <LongText text={request.description} />
          <RequestAdditions request={request} />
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
      )}
      {shown.length > 0 && (
        <ApplicationList
          title={
            hasVisit
              ? t('requests.applications.others')
              : t('requests.applications.count', { count: shown.length })
          }
          request={request}
          applications={shown}
          order={pending.length > 1 ? order : null}
          onSort={setOrder}
        />
      )}
      {pending.some(({ estimate }) => isPriced(estimate)) && (
        <IconLine icon="info" text={t('requests.applications.notBinding')} />
      )}
      {applications.data && (
        <OtherConversations
          request={request}
          shownInstallerIds={[
            ...shown.map(({ installerId }) => installerId),
            request.acceptedInstallerId ?? '',
          ]}
        />
      )}
      {isWaiting && shown.length === 0 && answer === null && none}
      {booking.data !== undefined && (
        <AmendMenu job={{ request, application: booking.data }} contact={contact} />
      )}
      {isChoosing && <RequestActions request={request} />}
      {isWaiting && applications.data && !isChoosing && answer !== 'awaited' && (
        <NearestToCall request={request} />
      )}
      {/* Not while there is something to decide or to wait at the door for. */}
      {((isWaiting && !isChoosing) || isCompletedJob(booking.data ?? null)) && (
        <SaveHomeOffer request={request} contact={contact ?? null} />
      )}
    </ScrollBody>
  );
}

type FoldedRequestProps = { request: ServiceRequest; address?: string; onPress(): void };

/** Leaves the screen to the applications or the visit. */
function FoldedRequest({ request, address, onPress }: FoldedRequestProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useKnownHome(request.homeId);
  const count = request.photoKeys.length;
  return (
    <Card testID="request-summary" onPress={onPress}>
      <Row>
        <Column grow gap="xs">
          <Row wrap gap="xs">
            <RequestStatusPill request={request} />
            {request.urgent && <UrgentPill />}
          </Row>
          <Text variant="cardTitle">{request.title}</Text>
          <Text variant="meta">
            {[home?.label, address, format.window(request), count > 0 && t('jobs.card.photos', { count })]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
        <Icon name="chevron-down" color="muted" />
      </Row>
    </Card>
  );
}
