import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FindShortcuts } from '@/components/find/FindShortcuts';
import { InstallerMap } from '@/components/find/InstallerMap';
import { OriginPrompt } from '@/components/find/OriginPrompt';
import { ResultsHeading } from '@/components/find/ResultsHeading';
import { SearchPanel } from '@/components/find/SearchPanel';
import { WidenSearch } from '@/components/find/WidenSearch';
import { InstallerCard } from '@/components/installers/InstallerCard';
import type { ResultsView } from '@/components/map/ViewToggle';
import { List } from '@/components/ui/lists/List';
import type { EmptyStateProps } from '@/components/ui/lists/LoadState';
import { AboveKeyboard, ScrollBody } from '@/components/ui/frame/Screen';
import { PAGE_SIZE } from '@/constants/limits';
import { useFindChoices } from '@/hooks/find/useFindChoices';
import { useInstallerSearch } from '@/hooks/find/useInstallerSearch';

const PAGE_SIZES: Record<ResultsView, number> = { list: PAGE_SIZE, map: 100 };

export function FindScreen(): ReactElement | null {
  const { t } = useTranslation();
  const [view, setView] = useState<ResultsView>('list');
  const choices = useFindChoices();
  const { origin, filters } = choices;
  const results = useInstallerSearch(origin ?? null, filters, PAGE_SIZES[view]);

  if (origin === undefined) return null;
  if (origin === null) {
    return (
      <AboveKeyboard>
        <ScrollBody>
          <OriginPrompt failure={choices.failure} onChoose={choices.moveTo} />
          <FindShortcuts />
        </ScrollBody>
      </AboveKeyboard>
    );
  }

  const header = (
    <>
      <SearchPanel {...choices} origin={origin} />
      <FindShortcuts />
      <ResultsHeading order={filters.order} view={view} onChangeView={setView} />
    </>
  );
  const empty: EmptyStateProps = {
    icon: 'search',
    title: t('find.empty.title'),
    action: <WidenSearch origin={origin} filters={filters} onChange={choices.setFilters} />,
  };
  if (view === 'map')
    return <InstallerMap source={results} origin={origin} filters={filters} header={header} empty={empty} />;
  return (
    <List
      source={results}
      keyOf={({ userId }) => userId}
      renderRow={(installer) => <InstallerCard installer={installer} sought={filters.categories} />}
      header={header}
      empty={empty}
    />
  );
}
