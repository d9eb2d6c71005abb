import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { distanceKm } from '@/domain/places/distance';
import { atHome } from '@/domain/requests/draft';
import { useHomes } from '@/hooks/homes/useHomes';
import { useKnownOrigin } from '@/hooks/places/useKnownOrigin';
import { useLastDoorstep } from '@/hooks/requests/useRequestDraft';
import type { Home } from '@/types/home';
import type { ChosenLocation } from '@/types/place';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';

type HomeChipsProps = { chosenId: string | null | undefined; onChoose(home: Home): void };

/** It takes no room for a household with no homes. */
export function HomeChips({ chosenId, onChoose }: HomeChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const homes = useHomes() ?? [];
  if (homes.length === 0) return null;
  return (
    <Row wrap role="radiogroup" aria-label={t('homes.title')}>
      {homes.map((home) => (
        <Chip
          key={home.id}
          role="radio"
          icon="home"
          label={home.label}
          selected={home.id === chosenId}
          onPress={() => onChoose(home)}
        />
      ))}
    </Row>
  );
}

/** For Find. The next request then starts at the same home. */
export function SearchNearHome({ onChoose }: { onChoose(location: ChosenLocation): void }): ReactElement {
  const origin = useKnownOrigin();
  const [last, remember] = useLastDoorstep();
  const isThere = origin && last?.location && distanceKm(origin, last.location) === 0;
  const choose = (home: Home): void => {
    remember(atHome(home));
    onChoose(atHome(home).location);
  };
  return <HomeChips chosenId={isThere ? last.homeId : null} onChoose={choose} />;
}
