import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { settings } from '@/lib/settings';
import { writeToSupport } from '@/lib/device/writeToSupport';

export function ContactCard(): ReactElement {
  const { t } = useTranslation();
  const { name, address, registration, email } = settings.operator;
  return (
    <Card title={t('legal.contact.title')}>
      <Text selectable>{t('legal.help.summary', { email })}</Text>
      <Button small variant="tinted" icon="mail" label={t('legal.contact.write')} onPress={writeToSupport} />
      <Text selectable variant="meta">
        {[name, registration, address].join(' · ')}
      </Text>
    </Card>
  );
}
