import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventType } from '@/domain/lifecycle/events';
import { may } from '@/domain/lifecycle/view';
import { saysNoWork } from '@/domain/requests/draft';
import { useAskOthers } from '@/hooks/requests/useAskedAlone';
import { useNow } from '@/hooks/ui/useNow';
import { useCancelRequest } from '@/hooks/requests/useRequestActions';
import type { ServiceRequest } from '@/types/request';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

/** For a request with no visit. One that has a visit offers its steps there. */
export function RequestActions({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const job = { request, application: null };
  const cancel = useCancelRequest(job);
  const askOthers = useAskOthers(request);
  const allows = (type: EventType): boolean => may(type, job, 'household', now);

  return (
    <Row wrap>
      {allows('replace') && (
        <Button
          grow
          variant="accent"
          icon="repeat"
          label={t('requests.detail.postAgain')}
          onPress={() => navigation.navigate('NewRequest', { copyId: request.id })}
        />
      )}
      {allows('widen') && !allows('edit') && !saysNoWork(request) && (
        <Button {...askOthers} small grow variant="tinted" />
      )}
      {allows('edit') && (
        <Button
          small
          grow
          variant="tinted"
          icon="edit-2"
          label={t('common.edit')}
          onPress={() => navigation.navigate('NewRequest', { editId: request.id })}
        />
      )}
      {allows('cancel') && (
        <Button {...cancel} small grow variant="dangerTinted" label={t('requests.cancel.action')} />
      )}
    </Row>
  );
}
