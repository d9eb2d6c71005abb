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
import { useAlertPermission, useAlertPreference } from '@/hooks/alerts/useAlertSettings';
import { obstacleTo } from '@/lib/alerts/channels';
import { settings } from '@/lib/settings';
import type { AlertPreferences } from '@/types/alert';
import { UnreachableNotice } from './UnreachableNotice';

export function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const { alerts } = useAccount();
  return (
    <Card title={t('alerts.title')} gap="sm">
      <Text variant="meta">{t('alerts.settings.inboxAlways')}</Text>
      <Preference
        name="push"
        hint={settings.pushReachesClosedApp ? undefined : t('alerts.settings.pushHint')}
      />
      {pushGateway && alerts.push && <MissingPermission />}
      <Preference name="email" />
      <Preference name="sms" hint={t('alerts.settings.smsHint')} />
      <Preference name="quietHours" hint={t('alerts.settings.quietHint', QUIET_HOURS)} />
      {/* Last, so that it moves no switch from under a finger as it appears. */}
      <UnreachableNotice />
    </Card>
  );
}

function Preference({ name, hint }: { name: keyof AlertPreferences; hint?: string }): ReactElement {
  const { t } = useTranslation();
  const obstacle = obstacleTo(name, useAccount());
  const { isOn, isSaving, choose } = useAlertPreference(name);
  const label = t(`alerts.settings.${name}`);
  if (!obstacle)
    return <SwitchRow label={label} hint={hint} value={isOn} disabled={isSaving} onChange={choose} />;
  // Not a disabled switch, whose dimmed words would be hard to read.
  return (
    <Column gap="none">
      <Text variant="label">{label}</Text>
      <Text variant="meta">{t(`alerts.settings.${obstacle}`)}</Text>
    </Column>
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
