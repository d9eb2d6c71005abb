import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestOverview } from '@/components/requests/RequestOverview';
import { LoadState } from '@/components/ui/lists/LoadState';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import { useRequest } from '@/hooks/requests/useRequest';
import type { ScreenProps } from '@/types/navigation';

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>): ReactElement {
  const { t } = useTranslation();
  const request = useRequest(route.params.requestId);
  return (
    <Screen title={t('requests.detail.title')}>
      {request.data ? (
        <RequestOverview key={request.data.id} request={request.data} />
      ) : (
        <ScrollBody>
          <LoadState source={request} />
        </ScrollBody>
      )}
    </Screen>
  );
}
