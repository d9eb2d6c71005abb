import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { settings } from '@/lib/settings';
import { writeToSupport } from '@/lib/device/writeToSupport';

export function Appeal(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text selectable>{t('moderation.notice.appeal', { email: settings.operator.email })}</Text>
      <Button variant="outline" icon="mail" label={t('moderation.notice.write')} onPress={writeToSupport} />
    </>
  );
}
