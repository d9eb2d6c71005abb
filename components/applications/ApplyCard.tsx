import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { EMPTY_DIARY } from '@/domain/visits/diary';
import { suggestedTimes } from '@/domain/visits/suggestions';
import { useAction } from '@/hooks/forms/useAction';
import { useApplying } from '@/hooks/applications/useApplicationActions';
import { useEstimateText } from '@/hooks/applications/useEstimateText';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useDiary } from '@/hooks/visits/useDiary';
import { isOnline, useIsOnline } from '@/lib/server/connection';
import { showToast } from '@/lib/ui/toast';
import type { Terms } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { ClashWarning } from './ClashWarning';

type ApplyCardProps = { request: ServiceRequest; earlier?: Terms; onApply(): void };

/** The full form, or in one tap the soonest free time, with the earlier terms if the request was posted again. */
export function ApplyCard({ request, earlier, onApply }: ApplyCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const estimateText = useEstimateText();
  const diary = useDiary(request.id);
  const { lastMessage, send } = useApplying();
  const [time = request.windowEnd] = suggestedTimes(request, diary ?? EMPTY_DIARY, useNow());
  const message = earlier?.message ?? lastMessage;
  const estimate = earlier?.estimate?.kind === 'unknown' ? null : earlier?.estimate;
  const quickApply = useAction(() =>
    send({ requestId: request.id, message, estimate, proposedAt: time.toISOString() }),
  );
  const terms = [estimateText(estimate ?? null), message].filter(Boolean).join(' · ');
  const usualHint = message ? t('jobs.apply.quickHintWithMessage', { message }) : t('jobs.apply.quickHint');
  const isWaitingForDiary = useIsOnline() && !diary;

  return (
    <Card gap="sm" title={t(earlier ? 'jobs.apply.titleAgain' : 'jobs.apply.title')}>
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
        disabled={isWaitingForDiary}
        onPress={quickApply.run}
      />
      <Text variant="meta" centred>
        {earlier ? t('jobs.apply.quickHintAgain', { terms }) : usualHint}
      </Text>
      <ClashWarning requestId={request.id} time={time} />
    </Card>
  );
}
