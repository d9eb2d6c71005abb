import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { may } from '@/domain/lifecycle/view';
import { answered, callsToAskAbout, type RecentCall } from '@/domain/requests/recentCalls';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import { useRequestsUnderWay } from '@/hooks/requests/useOwnRequests';
import { useRecentCalls } from '@/hooks/requests/useRecentCalls';
import { useNow } from '@/hooks/ui/useNow';
import { serverNow } from '@/lib/server/clock';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

const NAMES_SHOWN = 3;

/** Asks once whether a call led to a visit. On a request's screen, that visit is for that request. */
export function AfterCall({ requestId }: { requestId?: string }): ReactElement | null {
  const [calls, remember] = useRecentCalls();
  const waiting = callsToAskAbout(calls ?? [], useNow()).map((call) => ({
    ...call,
    requestId: call.requestId ?? requestId,
  }));
  return calls && waiting.length > 0 ? (
    <Question calls={waiting} onAnswer={() => remember(answered(calls))} />
  ) : null;
}

function Question({ calls, onAnswer }: { calls: RecentCall[]; onAnswer(): void }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blocked = useBlockedIds();
  const underWay = useRequestsUnderWay().data;
  const engaged = underWay?.map((request) => request.acceptedInstallerId ?? request.targetInstallerId);
  const shown = calls
    .filter(({ installerId }) => !blocked.has(installerId) && !engaged?.includes(installerId))
    .slice(0, NAMES_SHOWN);
  if (!shown[0]) return null;
  const isOne = shown.length === 1;

  const enter = ({ installerId, sought, requestId }: RecentCall): void => {
    const waiting = underWay?.find(
      (request) =>
        request.id === requestId && may('edit', { request, application: null }, 'household', serverNow()),
    );
    onAnswer();
    navigation.navigate('NewRequest', { installerId, sought, editId: waiting?.id, agreed: 'call' });
  };

  return (
    <Notice
      tone="info"
      icon="phone"
      title={isOne ? t('homes.afterCall.withOne', { name: shown[0].name }) : t('homes.afterCall.withAny')}
      message={t('homes.afterCall.why')}
    >
      <Row wrap>
        {shown.map((call) => (
          <Button
            key={call.installerId}
            small
            grow
            variant="outline"
            label={isOne ? t('homes.afterCall.yes') : call.name}
            onPress={() => enter(call)}
          />
        ))}
        <Button small grow variant="outline" label={t('homes.afterCall.no')} onPress={onAnswer} />
      </Row>
    </Notice>
  );
}
