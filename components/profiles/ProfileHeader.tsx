import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AvailabilityPills } from '../installers/AvailabilityPills';
import { Avatar } from '../photos/Avatar';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { RatingLine } from '../ui/RatingLine';
import { Text } from '../ui/Text';
import { RADIUS, SHADOW } from '@/constants/theme';
import { useFormat } from '@/hooks/ui/useFormat';
import { themedStyles } from '@/hooks/ui/useTheme';
import type { InstallerProfile } from '@/types/installer';
import type { Origin } from '@/types/search';
import { distanceKm } from '@/domain/places/distance';
import { isLocalityCentre } from '@/domain/places/address';
import { trackRecordText } from '@/domain/profiles/words';
import { installerName } from '@/domain/accounts/names';

type ProfileHeaderProps = { profile: InstallerProfile; origin?: Origin | null; children: ReactNode };

/** Who the installer is and whether they can come, above the screen's main actions. */
export function ProfileHeader({ profile, origin, children }: ProfileHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const name = installerName(profile);
  const { answers, kept } = trackRecordText(profile, t);
  const found = origin && { distanceKm: distanceKm(origin, profile), isAtCentre: isLocalityCentre(profile) };
  return (
    <Card gap="sm" testID="profile-header">
      <View style={styles.band} />
      <Column centred gap="sm" style={styles.summary}>
        <View style={styles.portrait}>
          <Avatar name={name} photoKey={profile.photoKey} size={80} />
        </View>
        <Text variant="detailTitle" heading={2} centred>
          {name}
        </Text>
        <Row wrap centred>
          <RatingLine rating={profile} />
          {found && (
            <IconLine accent icon="map-pin" text={format.distanceTo(found, origin.source !== 'centre')} />
          )}
        </Row>
        <Row wrap centred gap="xs">
          <AvailabilityPills installer={profile} distanceKm={found?.distanceKm} />
        </Row>
        {answers && <IconLine icon="message-circle" text={answers} />}
        {kept && <IconLine icon="check-circle" text={kept} />}
      </Column>
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  band: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: 56,
    borderTopLeftRadius: RADIUS.card - 1,
    borderTopRightRadius: RADIUS.card - 1,
    backgroundColor: colors.accentTint,
  },
  summary: { paddingBottom: 2 },
  portrait: { padding: 3, borderRadius: RADIUS.card, backgroundColor: colors.card, boxShadow: SHADOW },
}));
