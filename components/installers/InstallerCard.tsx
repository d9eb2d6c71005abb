import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/photos/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { RatingLine } from '@/components/ui/RatingLine';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isInactiveOn } from '@/domain/availability';
import { wallClock } from '@/domain/time';
import { useCallInstaller } from '@/hooks/useCallInstaller';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { InstallerRow } from '@/types/search';
import { AvailabilityPills } from './AvailabilityPills';

type InstallerCardProps = { installer: InstallerRow & { distanceKm?: number }; children?: ReactNode };

export function InstallerCard({ installer, children }: InstallerCardProps): ReactElement {
  const { userId, name, city, distanceKm } = installer;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { call, isCalling } = useCallInstaller(userId);
  const isAway = isInactiveOn(installer, wallClock(useNow()).day);

  return (
    <Card gap="sm" testID="installer-card">
      <Row>
        <Touchable
          style={styles.summary}
          onPress={() => navigation.navigate('InstallerProfile', { installerId: userId })}
        >
          <Row gap="md" wrap>
            <Avatar name={name} photoKey={installer.photoKey} />
            <Column gap="none" style={styles.words}>
              <Text variant="section">{name}</Text>
              <RatingLine rating={installer} />
              <IconLine
                accent
                icon="map-pin"
                text={distanceKm === undefined ? city : `${format.distance(distanceKm)} · ${city}`}
              />
            </Column>
          </Row>
        </Touchable>
        {!isAway && (
          <Button
            iconOnly
            variant="accent"
            icon="phone"
            label={t('call.named', { name })}
            busy={isCalling}
            onPress={call}
          />
        )}
      </Row>
      <Row wrap gap="xs">
        <AvailabilityPills installer={installer} distanceKm={distanceKm} />
        {installer.categories.map((category) => (
          <Pill key={category} label={t(`categories.${category}.short`)} />
        ))}
        {installer.authorisations.map((kind) => (
          <Pill key={kind} label={t(`authorisations.${kind}.declared`)} />
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 }, words: { flexGrow: 1, flexBasis: 150, gap: 2 } });
