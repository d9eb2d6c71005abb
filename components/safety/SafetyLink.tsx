import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

export function SafetyLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="danger"
      title={t('safety.link.title')}
      message={t('safety.link.message')}
      onPress={() => navigation.navigate('Safety')}
    />
  );
}
