import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/photos/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/Layout';
import { Ornament } from '@/components/ui/Ornament';
import { RatingLine } from '@/components/ui/RatingLine';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isInactiveOn } from '@/domain/profiles/availability';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { useNow } from '@/hooks/ui/useNow';
import { dial } from '@/lib/device/dialler';
import type { Category } from '@/types/category';
import type { InstallerRow } from '@/types/search';
import { wallClock } from '@/utils/romanianTime';
import { AvailabilityPills } from './AvailabilityPills';
import { CategoryPills } from './CategoryPills';

type InstallerCardProps = {
  installer: InstallerRow & { distanceKm?: number };
  /** The categories being searched for, which the row names first. */
  sought?: Category[];
  children?: ReactNode;
};

export function InstallerCard({ installer, sought = [], children }: InstallerCardProps): ReactElement {
  const { userId, name, phone, city, distanceKm } = installer;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isAway = isInactiveOn(installer, wallClock(useNow()).day);
  const isCramped = useIsCramped();
  const callButton = !isAway && phone !== '' && (
    <Button
      iconOnly={!isCramped}
      variant="accent"
      icon="phone"
      label={t('call.action')}
      spokenLabel={t('call.named', { name })}
      onPress={() => dial(phone)}
    />
  );

  return (
    <Card gap="sm" testID="installer-card">
      <Row top>
        <Touchable
          style={styles.summary}
          onPress={() => navigation.navigate('InstallerProfile', { installerId: userId })}
        >
          <Row gap="md" top>
            <Ornament>
              <Avatar name={name} photoKey={installer.photoKey} />
            </Ornament>
            <Column gap="none" style={styles.words}>
              <Text variant="section">{name}</Text>
              <RatingLine rating={installer} />
              <IconLine
                accent
                icon="map-pin"
                text={distanceKm === undefined ? city : `${format.distance(distanceKm)} · ${city}`}
              />
              {distanceKm !== undefined && distanceKm <= installer.radiusKm && (
                <IconLine icon="check" text={t('availability.coversYou')} />
              )}
            </Column>
          </Row>
        </Touchable>
        {!isCramped && callButton}
      </Row>
      <Row wrap gap="xs">
        <AvailabilityPills installer={installer} />
        <CategoryPills
          categories={installer.categories}
          sought={sought}
          room={installer.takesEmergencies ? 1 : 2}
        />
      </Row>
      {isCramped && callButton}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 }, words: { flex: 1, gap: 2 } });
