import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useAlertPermission, useAlertPreference } from '@/hooks/alerts/useAlertSettings';
import { obstacleTo } from '@/lib/alerts/channels';
import { settings } from '@/lib/settings';
import { AddIdentifierSheet } from '../accounts/AddIdentifierSheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const MESSAGES = ['sms', 'email'] as const;

/** Shows only to an account that nothing reaches while the app is closed. */
export function UnreachableNotice(): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const { permission } = useAlertPermission();
  const possible = MESSAGES.filter((channel) => !obstacleTo(channel, account));
  const getsPush = settings.pushReachesClosedApp && account.alerts.push && permission === 'granted';
  if (getsPush || possible.some((channel) => account.alerts[channel])) return null;
  return (
    <Notice
      tone="warning"
      icon="bell-off"
      title={t('alerts.unreachable.title')}
      message={t(`alerts.unreachable.${account.role}`)}
    >
      {possible[0] ? <TurnOn channel={possible[0]} /> : <AddEmail />}
    </Notice>
  );
}

function TurnOn({ channel }: { channel: (typeof MESSAGES)[number] }): ReactElement {
  const { t } = useTranslation();
  const { isSaving, choose } = useAlertPreference(channel);
  return (
    <Button
      small
      variant="outline"
      label={t(`alerts.unreachable.${channel}`)}
      busy={isSaving}
      onPress={() => choose(true)}
    />
  );
}

function AddEmail(): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Button
        small
        variant="outline"
        label={t('alerts.unreachable.addEmail')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <AddIdentifierSheet kind="email" onClose={() => setIsAdding(false)} />}
    </>
  );
}
