import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { bestTime } from '@/domain/visits/suggestions';
import { useAction } from '@/hooks/useAction';
import { useApplying } from '@/hooks/useApplicationActions';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useAgenda } from '@/hooks/useOwnApplications';
import { isOnline } from '@/lib/connection';
import { showToast } from '@/lib/toast';
import type { ServiceRequest } from '@/types/request';
import { ClashWarning } from './ClashWarning';

type ApplyCardProps = { request: ServiceRequest; onApply(): void };

/** The full form, or the soonest free time and the last message in one tap. */
export function ApplyCard({ request, onApply }: ApplyCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: agenda = [] } = useAgenda();
  const { lastMessage: message, send } = useApplying();
  const time = bestTime(request, agenda, useNow());
  const quickApply = useAction(() =>
    send({ requestId: request.id, message, proposedAt: time.toISOString() }),
  );

  return (
    <Card gap="sm" title={t('jobs.apply.title')}>
      <Button
        variant="accent"
        label={t('jobs.apply.action')}
        disabled={quickApply.isRunning}
        onPress={() => (isOnline() ? onApply() : showToast(t('refusals.offline')))}
      />
      <Button
        small
        variant="tinted"
        icon="zap"
        label={t('jobs.apply.quick', { time: format.moment(time) })}
        busy={quickApply.isRunning}
        onPress={quickApply.run}
      />
      <Text variant="meta" centred>
        {message ? t('jobs.apply.quickHintWithMessage', { message }) : t('jobs.apply.quickHint')}
      </Text>
      <ClashWarning agenda={agenda} time={time} />
    </Card>
  );
}
