import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIdentifier } from '@/domain/accounts/identifiers';
import { useAction } from '@/hooks/forms/useAction';
import { useFormat } from '@/hooks/ui/useFormat';
import { callServer } from '@/lib/server/callServer';
import { showToast } from '@/lib/ui/toast';
import type { PendingChange } from '@/types/user';
import { wallClock } from '@/utils/romanianTime';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

type WaitingChangeProps = { change: PendingChange; onConfirm(): void };

export function WaitingChange({ change, onConfirm }: WaitingChangeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { day, time } = wallClock(change.dueAt);
  const cancel = useAction(async () => {
    await callServer('cancelIdentifierChange', {});
    showToast(t('account.change.cancelled'));
  });

  return (
    <Notice
      tone="warning"
      icon="clock"
      title={t('account.change.waiting', { identifier: formatIdentifier(change.identifier) })}
      message={t('account.change.waitingDetail', { date: format.date(day), time })}
    >
      <Row wrap>
        <Button small grow variant="accent" label={t('account.change.finishNow')} onPress={onConfirm} />
        <Button
          small
          grow
          variant="outline"
          label={t('account.change.cancel')}
          busy={cancel.isRunning}
          onPress={cancel.run}
        />
      </Row>
    </Notice>
  );
}
