import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { LocationPicker } from '@/components/places/LocationPicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/ui/useTheme';
import type { LocationFailure } from '@/lib/device/location';
import type { ChosenLocation } from '@/types/place';
import { SearchNearHome } from '../homes/HomeChips';

type OriginPromptProps = { failure: LocationFailure | undefined; onChoose(location: ChosenLocation): void };

/** Find before it knows where to look. Nobody has to wait for a slow device. */
export function OriginPrompt({ failure, onChoose }: OriginPromptProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [choosesByHand, setChoosesByHand] = useState(false);
  return (
    <Card>
      <Text variant="cardTitle" heading={1}>
        {t('find.origin.question')}
      </Text>
      {!failure && <Text>{t('find.origin.reason')}</Text>}
      <SearchNearHome onChoose={onChoose} />
      {failure || choosesByHand ? (
        <LocationPicker failure={failure} onChoose={onChoose} />
      ) : (
        <>
          <Row role="status">
            <ActivityIndicator aria-hidden color={colors.accent} />
            <Text variant="label">{t('find.origin.locating')}</Text>
          </Row>
          <Button
            variant="outline"
            icon="map-pin"
            label={t('find.origin.choose')}
            onPress={() => setChoosesByHand(true)}
          />
        </>
      )}
    </Card>
  );
}
