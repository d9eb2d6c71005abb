import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountTiles } from '@/components/moderation/CountTiles';
import { DecisionSheet } from '@/components/moderation/DecisionSheet';
import { DecisionLog } from '@/components/moderation/lists/DecisionLog';
import { FoundProfiles } from '@/components/moderation/lists/FoundProfiles';
import { FoundReviews } from '@/components/moderation/lists/FoundReviews';
import { NoShows } from '@/components/moderation/lists/NoShows';
import { Queue } from '@/components/moderation/lists/Queue';
import { SuspendedAccounts } from '@/components/moderation/lists/SuspendedAccounts';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/frame/Screen';
import { SPACE } from '@/constants/theme';
import type { ModerationTarget, Person } from '@/types/moderation';

const VIEWS = ['queue', 'profiles', 'reviews', 'noShows', 'suspended', 'log'] as const;

type Shown = { view: (typeof VIEWS)[number]; installer?: Person };

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ view, installer }, show] = useState<Shown>({ view: 'queue' });
  const [target, setTarget] = useState<ModerationTarget | null>(null);

  const showReviews = (of?: Person): void => {
    setTarget(null);
    show({ view: 'reviews', installer: of });
  };
  const list = { header: <CountTiles />, onOpen: setTarget };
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
      {view === 'noShows' && <NoShows {...list} />}
      {view === 'suspended' && <SuspendedAccounts {...list} />}
      {view === 'log' && <DecisionLog {...list} />}
      {target && (
        <DecisionSheet target={target} onShowReviews={showReviews} onClose={() => setTarget(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
