import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

export function SafetyLink({ compact = false }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('Safety');
  if (compact)
    return (
      <Button
        grow
        small
        variant="dangerTinted"
        icon="alert-triangle"
        label={t('safety.link.short')}
        spokenLabel={t('safety.link.title')}
        onPress={open}
      />
    );
  return (
    <Notice tone="danger" title={t('safety.link.title')} message={t('safety.link.message')} onPress={open} />
  );
}
