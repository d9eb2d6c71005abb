import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { InstallerCard } from '@/components/installers/InstallerCard';
import { PinMap } from '@/components/map/PinMap';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { COLUMN_WIDTH, SPACE } from '@/constants/theme';
import { useIsOnline } from '@/lib/server/connection';
import type { Paged } from '@/types/loadable';
import type { Point } from '@/types/place';
import type { Filters, FoundInstaller } from '@/types/search';
import { LoadState, RefreshFailure, type EmptyStateProps } from '../ui/lists/LoadState';

type InstallerMapProps = {
  source: Paged<FoundInstaller>;
  origin: Point;
  filters: Filters;
  header: ReactNode;
  empty: EmptyStateProps;
};

/** How much of the next card shows, to say that there is one. */
const PEEK = 36;

/** A pin opens its profile and stays chosen. Installers who share one spot are shown as cards side by side. */
export function InstallerMap({ source, origin, filters, header, empty }: InstallerMapProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const page = useRef<ScrollView>(null);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const pins = useMemo(
    () => (source.data ?? []).map(({ userId, name, lat, lng }) => ({ id: userId, label: name, lat, lng })),
    [source.data],
  );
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
          radiusKm={filters.radiusKm}
          pins={pins}
          selectedId={chosen[0]?.userId}
          onSelect={choose}
        />
      )}
      {chosen.length > 0 && (
        <FlatList
          key={chosenIds[0]}
          horizontal
          data={chosen}
          keyExtractor={({ userId }) => userId}
          renderItem={({ item }) => (
            <View style={{ width: cardWidth }}>
              <InstallerCard installer={item} sought={filters.categories} />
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.md, padding: SPACE.md },
  cards: { flexGrow: 0, flexShrink: 0 },
  cardsContent: { gap: SPACE.sm, paddingBottom: SPACE.xs },
});
