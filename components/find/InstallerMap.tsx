import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { InstallerCard, type SearchContext } from '@/components/installers/InstallerCard';
import { PinMap } from '@/components/map/PinMap';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { COLUMN_WIDTH, SPACE } from '@/constants/theme';
import { useIsOnline } from '@/lib/server/connection';
import type { Paged } from '@/types/loadable';
import { isWorkingAt } from '@/domain/profiles/availability';
import { useNow } from '@/hooks/ui/useNow';
import { wallClock } from '@/utils/romanianTime';
import { MapLegend } from '../map/MapLegend';
import type { FoundInstaller, Origin } from '@/types/search';
import { LoadState, RefreshFailure, type EmptyStateProps } from '../ui/lists/LoadState';

type InstallerMapProps = {
  source: Paged<FoundInstaller>;
  origin: Origin;
  radiusKm: number;
  context: SearchContext;
  header: ReactNode;
  footer: ReactNode;
  empty: EmptyStateProps;
};

/** How much of the next card shows, to say that there is one. */
const PEEK = 36;

/** A pin opens its profile and stays chosen. Installers who share one spot are shown as cards side by side. */
export function InstallerMap({
  source,
  origin,
  radiusKm,
  context,
  header,
  footer,
  empty,
}: InstallerMapProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const page = useRef<ScrollView>(null);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const now = useNow();
  const pins = useMemo(() => {
    const clock = wallClock(now);
    return (source.data ?? []).map(({ userId, name, lat, lng, schedule, worksOnHolidays }) => ({
      id: userId,
      label: name,
      lat,
      lng,
      working: isWorkingAt(schedule, clock, worksOnHolidays),
    }));
  }, [source.data, now]);
  const here = t(origin.source === 'centre' ? 'find.origin.centre' : 'find.origin.you');
  const chosen = (source.data ?? []).filter(({ userId }) => chosenIds.includes(userId));
  const fullWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * SPACE.md;
  const cardWidth = chosen.length > 1 ? fullWidth - PEEK : fullWidth;

  const choose = (ids: string[]): void => {
    setChosenIds(ids);
    if (ids[0] && ids.length === 1) navigation.navigate('InstallerProfile', { installerId: ids[0] });
  };

  return (
    <ScrollView
      ref={page}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      {header}
      <RefreshFailure source={source} />
      {pins.length === 0 ? (
        <LoadState source={source} empty={empty} />
      ) : (
        <PinMap
          drawsRadius
          centre={origin}
          centreLabel={here}
          radiusKm={radiusKm}
          pins={pins}
          selectedId={chosen[0]?.userId}
          onSelect={choose}
        >
          <MapLegend centreLabel={here} />
        </PinMap>
      )}
      {chosen.length > 0 && (
        <FlatList
          key={chosenIds[0]}
          horizontal
          data={chosen}
          keyExtractor={({ userId }) => userId}
          renderItem={({ item }) => (
            <View style={{ width: cardWidth }}>
              <InstallerCard installer={item} {...context} />
            </View>
          )}
          snapToInterval={cardWidth + SPACE.sm}
          decelerationRate="fast"
          style={styles.cards}
          contentContainerStyle={styles.cardsContent}
          onLayout={() => page.current?.scrollToEnd({ animated: false })}
        />
      )}
      {isOnline && source.hasNextPage && (
        <Row spread wrap>
          <Text variant="meta">{t('find.onMap', { count: pins.length })}</Text>
          <Button
            small
            variant="quiet"
            label={t('common.showMore')}
            busy={source.isFetchingNextPage}
            onPress={source.fetchNextPage}
          />
        </Row>
      )}
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.md },
  cards: { flexGrow: 0, flexShrink: 0 },
  cardsContent: { gap: SPACE.sm, paddingBottom: SPACE.xs },
});
