import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { EMPTY_DIARY } from '@/domain/visits/diary';
import { suggestedTimes } from '@/domain/visits/suggestions';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useApplying } from '@/hooks/applications/useApplicationActions';
import { usePriceLine } from '@/hooks/applications/useEstimateText';
import { useAction } from '@/hooks/forms/useAction';
import { useWake } from '@/hooks/forms/useWake';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useDiary } from '@/hooks/visits/useDiary';
import { useIsOnline } from '@/lib/server/connection';
import { showToast } from '@/lib/ui/toast';
import type { Terms } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { MessageButton } from '../conversations/MessageButton';
import { Row } from '../ui/Layout';
import { OnlineButton } from '../ui/OnlineButton';
import { ClashWarning } from './ClashWarning';
import { GreetingSheet } from './GreetingSheet';

type ApplyCardProps = { request: ServiceRequest; earlier?: Terms; onApply(): void };

/** The full form, or in one tap the soonest free time, with the earlier terms if the request was posted again. */
export function ApplyCard({ request, earlier, onApply }: ApplyCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const priceLine = usePriceLine();
  const [isGreeting, setIsGreeting] = useState(false);
  const diary = useDiary(request.id);
  const { greeting, usualConditions, send } = useApplying();
  useWake('applyToRequest');
  const [time = request.windowEnd] = suggestedTimes(request, diary ?? EMPTY_DIARY, useNow());
  const message = earlier?.message ?? greeting;
  const conditions = earlier ? earlier.conditions : usualConditions;
  const estimate = earlier?.estimate?.kind === 'unknown' ? null : earlier?.estimate;
  const quickApply = useAction(() =>
    send({ requestId: request.id, message, estimate, conditions, proposedAt: time.toISOString() }),
  );
  const terms = [priceLine({ estimate: estimate ?? null, conditions }), message].filter(Boolean).join(' · ');
  const isOnline = useIsOnline();

  return (
    <Card gap="sm" title={t(earlier ? 'jobs.apply.titleAgain' : 'jobs.apply.title')}>
      <OnlineButton
        label={t('jobs.apply.action')}
        disabled={quickApply.isRunning}
        onPress={() => (isOnline ? onApply() : showToast(t('refusals.offline')))}
      />
      <OnlineButton
        small
        variant="tinted"
        icon="zap"
        label={t('jobs.apply.quick', { time: format.moment(time) })}
        busy={quickApply.isRunning}
        disabled={isOnline && !diary}
        onPress={quickApply.run}
      />
      <Text variant="meta" centred>
        {t(earlier ? 'jobs.apply.quickHintAgain' : 'jobs.apply.quickHint', { terms })}
      </Text>
      <ClashWarning requestId={request.id} time={time} />
      <Row wrap centred>
        <MessageButton asks variant="link" requestId={request.id} installerId={useAccount().id} />
        <Button
          variant="link"
          icon="edit-2"
          label={t('prices.greeting.title')}
          onPress={() => setIsGreeting(true)}
        />
      </Row>
      {isGreeting && <GreetingSheet onClose={() => setIsGreeting(false)} />}
    </Card>
  );
}
