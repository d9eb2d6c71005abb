import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { memo, useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FurtherAway } from '@/components/find/FurtherAway';
import { InstallerMap } from '@/components/find/InstallerMap';
import { OriginPrompt } from '@/components/find/OriginPrompt';
import { RankingHelp } from '@/components/find/RankingHelp';
import { SearchPanel } from '@/components/find/SearchPanel';
import { WidenSearch } from '@/components/find/WidenSearch';
import { InstallerCard } from '@/components/installers/InstallerCard';
import type { ResultsView } from '@/components/map/ViewToggle';
import { AfterCall } from '@/components/hiring/AfterCall';
import { SafetyLink } from '@/components/safety/SafetyLink';
import { Button } from '@/components/ui/Button';
import { AboveKeyboard, ScrollBody } from '@/components/ui/frame/Screen';
import { List } from '@/components/ui/lists/List';
import type { EmptyStateProps } from '@/components/ui/lists/LoadState';
import { Text } from '@/components/ui/Text';
import { PAGE_SIZE } from '@/constants/limits';
import { SHADOW, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { furtherFilters } from '@/domain/find/search';
import { useFindChoices } from '@/hooks/find/useFindChoices';
import { useInstallerSearch } from '@/hooks/find/useInstallerSearch';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { useIsOnline } from '@/lib/server/connection';
import type { Origin } from '@/types/search';

const PAGE_SIZES: Record<ResultsView, number> = { list: PAGE_SIZE, map: 100 };

/** Each search makes all its rows afresh, though few of them change. */
const FoundCard = memo(InstallerCard, isEqual);

export function FindScreen(): ReactElement | null {
  const { t } = useTranslation();
  const choices = useFindChoices();
  const [view, setView] = useState<ResultsView>('list');
  const { origin, home } = choices;
  if (origin === undefined) return null;
  if (origin && home) {
    const search = { ...choices, origin, home, view, onChangeView: setView };
    // Made here, so that it is not drawn again with each step of a search.
    const header = (
      <View>
        {/* The tab bar names the screen for the eye, and this for a screen reader. */}
        <Text heading={1} style={styles.unseen}>
          {t('find.title')}
        </Text>
        <SearchPanel {...search} />
      </View>
    );
    return <Results {...search} header={header} />;
  }
  return (
    <AboveKeyboard>
      <ScrollBody>
        <SafetyLink />
        <OriginPrompt failure={choices.failure} onChoose={choices.moveTo} />
        <NewRequestButton />
      </ScrollBody>
    </AboveKeyboard>
  );
}

type ResultsProps = ComponentProps<typeof SearchPanel> & { home: Origin; header: ReactElement };

function Results(props: ResultsProps): ReactElement {
  const { origin, home, filters, ownRadiusKm, setFilters, view, onChangeView, header } = props;
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const [showsFurther, setShowsFurther] = useState(false);
  const results = useInstallerSearch(origin, filters, PAGE_SIZES[view]);
  const further = useMemo(() => furtherFilters(filters), [filters]);
  // Only then are those further away looked for, so a search in a city reads nothing for them.
  const hasRunOut = !useIsOnline() || results.isWhole;
  const context = { sought: filters.categories, home, isOriginExact: origin.source !== 'centre' };

  const furtherAway = further && hasRunOut && (
    <FurtherAway
      origin={origin}
      filters={further}
      context={context}
      isOpen={showsFurther && view === 'list'}
      onToggle={() => {
        setShowsFurther(view === 'map' || !showsFurther);
        onChangeView('list');
      }}
    />
  );
  const empty: EmptyStateProps = {
    icon: 'search',
    title: t('find.empty.title'),
    action: <WidenSearch origin={origin} filters={filters} ownRadiusKm={ownRadiusKm} onChange={setFilters} />,
  };

  if (view === 'map') {
    return (
      <InstallerMap
        source={results}
        origin={origin}
        radiusKm={filters.radiusKm}
        context={context}
        header={header}
        footer={furtherAway}
        empty={empty}
      />
    );
  }
  const hasRows = Boolean(results.data?.length);
  // With very large text a floating button would hide too much, so it scrolls with the list.
  return (
    <>
      <List
        source={results}
        keyOf={({ userId }) => userId}
        renderRow={(installer) => <FoundCard installer={installer} {...context} />}
        header={
          <>
            {header}
            <AfterCall />
            {isCramped && hasRows && <NewRequestButton strong />}
          </>
        }
        footer={
          <>
            {furtherAway}
            {hasRows && <RankingHelp />}
            {isCramped ? !hasRows && <NewRequestButton /> : <View style={styles.underButton} />}
          </>
        }
        empty={empty}
      />
      {!isCramped && <NewRequestButton floats strong={hasRows} />}
    </>
  );
}

/** It is not `strong` where the screen first needs a place, a wider radius or a retry. */
function NewRequestButton({ floats, strong }: { floats?: boolean; strong?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={strong ? 'primary' : 'outline'}
      icon="plus"
      label={t('find.newRequest')}
      style={floats && styles.floating}
      onPress={() => navigation.navigate('NewRequest')}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  floating: { position: 'absolute', right: SPACE.md, bottom: SPACE.md, boxShadow: SHADOW },
  underButton: { height: TOUCH_TARGET },
});
