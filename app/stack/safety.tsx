import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HazardCard } from '@/components/safety/HazardCard';
import { Button } from '@/components/ui/Button';
import { PinnedFooter } from '@/components/ui/frame/PinnedFooter';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import { Text } from '@/components/ui/Text';
import { dial } from '@/lib/device/dialler';

const EMERGENCY_NUMBER = '112';

export function SafetyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('safety.title')}>
      <ScrollBody>
        <HazardCard hazard="gas" />
        <HazardCard hazard="monoxide" />
        <HazardCard hazard="fire" />
        <HazardCard hazard="flood" />
        <Text variant="meta" centred>
          {t('safety.followDispatcher')}
        </Text>
      </ScrollBody>
      <PinnedFooter>
        <Text variant="label" color="danger" centred maxFontSizeMultiplier={1.3}>
          {t('safety.first')}
        </Text>
        <Button
          variant="danger"
          icon="phone"
          label={t('safety.call')}
          onPress={() => dial(EMERGENCY_NUMBER)}
        />
      </PinnedFooter>
    </Screen>
  );
}
