import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { withLocality } from '@/domain/places/address';
import { useKnownHome } from '@/hooks/homes/useHomes';
import { useFormat } from '@/hooks/ui/useFormat';
import type { ServiceRequest } from '@/types/request';
import { UnreadPill } from '../conversations/MessageButton';
import { RequestStatusPill } from './RequestStatusPill';
import { UrgentPill } from './UrgentPill';

type RequestHeadingProps = {
  request: ServiceRequest;
  address?: string;
  large?: boolean;
  /** A heading above it says its status already. */
  underStatus?: boolean;
  withUnread?: boolean;
  /** In place of the window. */
  when?: ReactNode;
};

/** What, where and when, as both the list and the detail screen begin. */
export function RequestHeading({
  request,
  address = '',
  large,
  underStatus,
  withUnread,
  when,
}: RequestHeadingProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useKnownHome(request.homeId);
  return (
    <Column gap="sm">
      <Row wrap gap="xs">
        {!underStatus && <RequestStatusPill request={request} />}
        {request.urgent && <UrgentPill />}
        <Pill label={t(`categories.${request.category}.short`)} />
        {withUnread && <UnreadPill requestId={request.id} />}
      </Row>
      <Text variant={large ? 'detailTitle' : 'cardTitle'} heading={large ? 2 : undefined}>
        {request.title || t('requests.detail.removedTitle')}
      </Text>
      <Column gap="xs">
        <IconLine
          accent
          icon={home ? 'home' : 'map-pin'}
          text={compact([home?.label, withLocality(address, request.city)]).join(' · ')}
        />
        {when ?? <IconLine icon="clock" text={format.window(request)} />}
      </Column>
    </Column>
  );
}
