import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/frame/Screen';
import { SPACE } from '@/constants/theme';
import type { ModerationTarget, Person } from '@/types/moderation';

const VIEWS = ['queue', 'profiles', 'reviews', 'accounts', 'noShows', 'suspended', 'log'] as const;

type Shown = { view: (typeof VIEWS)[number]; installer?: Person };

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ view, installer }, show] = useState<Shown>({ view: 'queue' });
  const [opened, setOpened] = useState<{ target: ModerationTarget; decisionId?: string } | null>(null);

  const showReviews = (of?: Person): void => {
    setOpened(null);
    show({ view: 'reviews', installer: of });
  };
  const list: EntryListProps = {
    header: <CountTiles />,
    onOpen: (target, decisionId) => setOpened({ target, decisionId }),
  };
  return (
    <Screen title={t('moderation.title')}>
      <View role="radiogroup" aria-label={t('moderation.title')} style={styles.views}>
        <ChipStrip>
          {VIEWS.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`moderation.views.${name}`)}
              selected={name === view}
              onPress={() => show({ view: name })}
            />
          ))}
        </ChipStrip>
      </View>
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

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
