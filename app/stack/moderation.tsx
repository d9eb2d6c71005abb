import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTiles } from '@/components/moderation/CountTiles';
import { DecisionSheet } from '@/components/moderation/DecisionSheet';
import { DecisionLog } from '@/components/moderation/lists/DecisionLog';
import type { EntryListProps } from '@/components/moderation/lists/EntryCard';
import { FoundAccounts } from '@/components/moderation/lists/FoundAccounts';
import { FoundProfiles } from '@/components/moderation/lists/FoundProfiles';
import { FoundReviews } from '@/components/moderation/lists/FoundReviews';
import { NoShows } from '@/components/moderation/lists/NoShows';
import { Queue } from '@/components/moderation/lists/Queue';
import { SuspendedAccounts } from '@/components/moderation/lists/SuspendedAccounts';
import { ViewChips } from '@/components/moderation/ViewChips';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/frame/Screen';
import { MenuRow } from '@/components/ui/MenuRow';
import type { ModerationTarget, Person } from '@/types/moderation';
import type { ScreenProps } from '@/types/navigation';

const VIEWS = ['queue', 'profiles', 'reviews', 'accounts', 'noShows', 'suspended', 'log'] as const;

type Shown = { view: (typeof VIEWS)[number]; installer?: Person };

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>): ReactElement {
  const { t } = useTranslation();
  const [{ view, installer }, show] = useState<Shown>({ view: 'queue' });
  const [opened, setOpened] = useState<{ target: ModerationTarget; decisionId?: string } | null>(null);

  const showReviews = (of?: Person): void => {
    setOpened(null);
    show({ view: 'reviews', installer: of });
  };
  const list: EntryListProps = {
    header: view === 'queue' && (
      <>
        <CountTiles />
        <Card>
          <MenuRow
            icon="bar-chart-2"
            label={t('figures.market.title')}
            detail={t('figures.market.hint')}
            onPress={() => navigation.navigate('Market')}
          />
        </Card>
      </>
    ),
    onOpen: (target, decisionId) => setOpened({ target, decisionId }),
  };
  return (
    <Screen title={t('moderation.title')}>
      <ViewChips
        label={t('moderation.title')}
        views={VIEWS}
        labelOf={(name) => t(`moderation.views.${name}`)}
        value={view}
        onChange={(name) => show({ view: name })}
      />
      {view === 'queue' && <Queue {...list} />}
      {view === 'profiles' && <FoundProfiles {...list} />}
      {view === 'reviews' && <FoundReviews {...list} installer={installer} onShowAll={() => showReviews()} />}
      {view === 'accounts' && <FoundAccounts {...list} />}
      {view === 'noShows' && <NoShows {...list} />}
      {view === 'suspended' && <SuspendedAccounts {...list} />}
      {view === 'log' && <DecisionLog {...list} />}
      {opened && <DecisionSheet {...opened} onShowReviews={showReviews} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
