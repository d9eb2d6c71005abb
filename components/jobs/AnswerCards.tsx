import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/forms/useAction';
import { useFormat } from '@/hooks/ui/useFormat';
import { useSeemsFree } from '@/hooks/visits/useDiary';
import { haptics } from '@/lib/device/haptics';
import { callServer } from '@/lib/server/callServer';
import type { ServiceRequest } from '@/types/request';
import { ClashWarning } from '../applications/ClashWarning';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

// For the one installer whom a request asks.

export function DeclineButton({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const decline = useAction(() => callServer('answerRequest', { requestId, answer: 'decline' }));
  return (
    <Button
      variant="dangerTinted"
      label={t('homes.only.decline')}
      busy={decline.isRunning}
      onPress={decline.run}
    />
  );
}

export function ConfirmCard({
  request,
  onApply,
}: {
  request: ServiceRequest;
  onApply(): void;
}): ReactElement {
  const { id: requestId, windowStart: at, householdName: name } = request;
  const { t } = useTranslation();
  const time = useFormat().moment(at);
  const seemsFree = useSeemsFree();
  const confirm = useAction(async () => {
    const onlyIfFree = seemsFree(requestId, at.toISOString());
    await callServer('answerRequest', { requestId, answer: 'confirm', at: at.toISOString(), onlyIfFree });
    haptics.success();
  });

  return (
    <Card gap="sm" title={t('homes.agreed.alert.title')}>
      <Text>{t('homes.agreed.says', { name })}</Text>
      <Button label={t('homes.agreed.confirm', { time })} busy={confirm.isRunning} onPress={confirm.run} />
      <ClashWarning requestId={requestId} time={at} />
      <Button variant="link" icon="calendar" label={t('visits.steps.propose')} onPress={onApply} />
    </Card>
  );
}
