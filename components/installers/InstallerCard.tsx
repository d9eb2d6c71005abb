import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/photos/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Ornament } from '@/components/ui/Ornament';
import { RatingLine } from '@/components/ui/RatingLine';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isInactiveOn } from '@/domain/profiles/availability';
import { useCallInstaller } from '@/hooks/requests/useRecentCalls';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { useNow } from '@/hooks/ui/useNow';
import type { Category } from '@/types/category';
import type { InstallerRow } from '@/types/search';
import { wallClock } from '@/utils/romanianTime';
import { AvailabilityPills } from './AvailabilityPills';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { distanceKm } from '@/domain/places/distance';
import type { Located } from '@/types/place';

/** What a row needs to know of the search that found it. */
export type SearchContext = {
  /** The categories being searched for, which the row names first. */
  sought?: Category[];
  /** Where the work is, which is not always where distances are measured from. */
  home?: Located;
  isOriginExact?: boolean;
};

type InstallerCardProps = SearchContext & {
  installer: InstallerRow & { distanceKm?: number };
  /** The request that it is shown under. */
  requestId?: string;
  children?: ReactNode;
};

/** As many as fit on the row's line. */
const TRADES_NAMED = 2;

export function InstallerCard({
  installer,
  sought = [],
  home,
  isOriginExact = false,
  requestId,
  children,
}: InstallerCardProps): ReactElement {
  const { userId, name, phone, city, categories, isAtCentre, distanceKm: km } = installer;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isAway = isInactiveOn(installer, wallClock(useNow()).day);
  const isCramped = useIsCramped();
  const call = useCallInstaller();

  const distance = km !== undefined && format.distanceTo({ distanceKm: km, isAtCentre }, isOriginExact);
  const trades = new Set([...sought.filter((category) => categories.includes(category)), ...categories]);
  const unnamed = trades.size - TRADES_NAMED;
  const notes = [
    home && distanceKm(home, installer) <= installer.radiusKm && t('availability.coversYou'),
    [...trades]
      .slice(0, TRADES_NAMED)
      .map((category) => t(`find.trades.${category}`))
      .join(', ') + (unnamed > 0 ? ` +${unnamed}` : ''),
  ];
  const besideCall = !isCramped && styles.besideCall;
  const callButton = !isAway && phone !== '' && (
    <Button
      iconOnly={!isCramped}
      icon="phone"
      label={t('call.action')}
      spokenLabel={t('call.named', { name })}
      style={!isCramped && styles.call}
      onPress={() => call(installer, { sought: [...trades][0], requestId })}
    />
  );

  return (
    <Card gap="sm" testID="installer-card" style={styles.card}>
      <Touchable
        style={styles.row}
        onPress={() => navigation.navigate('InstallerProfile', { installerId: userId })}
      >
        <Ornament>
          <Avatar name={name} photoKey={installer.photoKey} size={TOUCH_TARGET} />
        </Ornament>
        <Column grow gap="none">
          <Text variant="section" style={besideCall}>
            {name}
          </Text>
          <Row wrap gap="none" style={[styles.facts, besideCall]}>
            <RatingLine brief rating={installer} />
            <Text variant="metaBold" color="accent">
              {[distance, city !== home?.city && city].filter(Boolean).join(' · ')}
            </Text>
          </Row>
          <Text variant="meta" numberOfLines={isCramped ? undefined : 1} style={styles.notes}>
            {notes.filter(Boolean).join(' · ')}
          </Text>
          <Row wrap gap="xs">
            <AvailabilityPills installer={installer} />
          </Row>
        </Column>
      </Touchable>
      {callButton}
      {children}
    </Card>
  );
}

const CARD_INSET = 10;

// Call lies over the row's corner, so that the lines under it have the card's whole width.
const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.md, paddingVertical: CARD_INSET },
  row: { flexDirection: 'row', gap: SPACE.md },
  call: { position: 'absolute', top: SPACE.sm, right: CARD_INSET, width: TOUCH_TARGET, height: TOUCH_TARGET },
  besideCall: { marginRight: TOUCH_TARGET + SPACE.xs },
  facts: { columnGap: SPACE.sm },
  notes: { marginTop: 2, marginBottom: SPACE.xs },
});
