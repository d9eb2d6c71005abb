import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HazardCard } from '@/components/safety/HazardCard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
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
        <Notice tone="danger" title={t('safety.first.title')} message={t('safety.first.message')} />
        <HazardCard hazard="gas" />
        <HazardCard hazard="monoxide" />
        <HazardCard hazard="fire" />
        <HazardCard hazard="flood" />
        <Text variant="meta" centred>
          {t('safety.followDispatcher')}
        </Text>
      </ScrollBody>
      <PinnedFooter>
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
