import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HazardCard } from '@/components/safety/HazardCard';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { dial } from '@/lib/dialler';

const EMERGENCY_NUMBER = '112';

export function SafetyScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen title={t('safety.title')}>
      <ScrollBody>
        <Notice tone="danger" title={t('safety.first.title')} message={t('safety.first.message')} />
        <HazardCard hazard="gas" />
        <HazardCard hazard="monoxide" />
        <HazardCard hazard="fire" />
        <HazardCard hazard="flood" />
        <Text variant="meta" centred>
          {t('safety.followDispatcher')}
        </Text>
      </ScrollBody>
      <Column style={styles.footer}>
        <Button
          variant="danger"
          icon="phone"
          label={t('safety.call')}
          onPress={() => dial(EMERGENCY_NUMBER)}
        />
      </Column>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: { padding: SPACE.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
