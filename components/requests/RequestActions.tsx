import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import {
  needsAnotherInstaller,
  obstacleToEditing,
  requestStatusAt,
  UNDER_WAY,
} from '@/domain/lifecycle/state';
import { useNow } from '@/hooks/useNow';
import { useCancelRequest, useCompleteRequest } from '@/hooks/useRequestActions';
import type { ServiceRequest } from '@/types/request';

export function RequestActions({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const cancel = useCancelRequest(request);
  const complete = useCompleteRequest(request);
  const status = requestStatusAt(request, now);
  const isLetDown = needsAnotherInstaller(request);
  const repost = (): void => navigation.navigate('NewRequest', { copyId: request.id });

  if (!UNDER_WAY.includes(status)) {
    const variant = status === 'completed' ? 'outline' : 'primary';
    return <Button variant={variant} icon="repeat" label={t('requests.detail.postAgain')} onPress={repost} />;
  }
  return (
    <>
      {isLetDown && <Button icon="repeat" label={t('requests.detail.cancelAndRepost')} onPress={repost} />}
      {status === 'assigned' && (
        <Button
          {...complete}
          small={isLetDown}
          variant={isLetDown ? 'quiet' : 'primary'}
          icon="check"
          label={t('requests.complete.action')}
        />
      )}
      <Row wrap>
        {!obstacleToEditing(request, now) && (
          <Button
            small
            grow
            variant="tinted"
            icon="edit-2"
            label={t('common.edit')}
            onPress={() => navigation.navigate('NewRequest', { editId: request.id })}
          />
        )}
        <Button {...cancel} small grow variant="dangerTinted" label={t('requests.cancel.action')} />
      </Row>
    </>
  );
}
