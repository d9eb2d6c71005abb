import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyLink } from '@/components/safety/SafetyLink';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';

/** The two ways out of searching: asking for offers, and an emergency. */
export function FindShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap>
      <SafetyLink compact />
      <Button
        grow
        small
        icon="plus"
        label={t('find.newRequest')}
        onPress={() => navigation.navigate('NewRequest')}
      />
    </Row>
  );
}
