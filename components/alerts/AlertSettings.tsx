import { pushGateway } from '@gateway/push';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { SwitchRow } from '../ui/forms/SwitchRow';
import { Text } from '@/components/ui/Text';
import { QUIET_HOURS } from '@/constants/alerts';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useAlertPermission, useAlertPreferences } from '@/hooks/alerts/useAlertSettings';
import { settings } from '@/lib/settings';
import type { AlertPreferences } from '@/types/alert';
import type { User } from '@/types/user';

type Preference = keyof AlertPreferences;
type Obstacle = 'unavailable' | 'needsEmail' | 'needsPhone';

function obstacleTo(name: Preference, { email, provedPhone }: User): Obstacle | null {
  if ((name === 'push' && !pushGateway) || (name === 'sms' && !settings.smsAlerts)) return 'unavailable';
  if (name === 'sms' && !provedPhone) return 'needsPhone';
  return name === 'email' && !email ? 'needsEmail' : null;
}

export function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { preferences, isSaving, choose } = useAlertPreferences();

  const switchFor = (name: Preference, hint?: string): ReactElement => {
    const obstacle = obstacleTo(name, account);
    // Not a disabled switch, whose dimmed words would be hard to read.
    if (obstacle)
      return (
        <Column gap="none">
          <Text variant="label">{t(`alerts.settings.${name}`)}</Text>
          <Text variant="meta">{t(`alerts.settings.${obstacle}`)}</Text>
        </Column>
      );
    return (
      <SwitchRow
        label={t(`alerts.settings.${name}`)}
        hint={hint}
        value={preferences[name]}
        disabled={isSaving}
        onChange={(isOn) => choose({ name, isOn })}
      />
    );
  };

  return (
    <Card title={t('alerts.title')} gap="sm">
      <Text variant="meta">{t('alerts.settings.inboxAlways')}</Text>
      {switchFor('push')}
      {pushGateway && preferences.push && <MissingPermission />}
      {switchFor('email')}
      {switchFor('sms')}
      {switchFor('quietHours', t('alerts.settings.quietHint', QUIET_HOURS))}
    </Card>
  );
}

function MissingPermission(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, ask } = useAlertPermission();
  if (permission === 'denied') return <PermissionNotice message={t('alerts.permission.denied')} />;
  if (permission !== 'askable') return null;
  return (
    <Notice tone="info" icon="bell" message={t('alerts.permission.askable')}>
      <Button small variant="outline" label={t('alerts.permission.allow')} onPress={ask} />
    </Notice>
  );
}
