import { uniqBy } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { knownPlace, placesAround } from '@/domain/places';
import { townKey, townName } from '@/domain/places/towns';
import type { ChosenLocation, Place } from '@/types/place';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type LikelyTownsProps = { value: ChosenLocation; onChange(location: ChosenLocation): void };

/** A position's locality is only a guess, so the others that it may be in are one tap away. The point stays. */
export function LikelyTowns({ value, onChange }: LikelyTownsProps): ReactElement {
  const { lat, lng, placeId, village } = value;
  const { t } = useTranslation();
  const around = useMemo(() => placesAround({ lat, lng }), [lat, lng]);
  const chosen = knownPlace(placeId);
  // A village that is not bundled has its name already, and needs only its commune.
  const keyOf = (place: Place): string | number => (village ? townKey(place) : place.id);
  return (
    <Column gap="xs">
      <Text variant="meta">{t('places.likelyTowns')}</Text>
      <Row wrap role="radiogroup" aria-label={t('places.likelyTowns')}>
        {uniqBy([...around, chosen], keyOf).map((place) => (
          <Chip
            key={place.id}
            role="radio"
            label={village ? townName(place) : place.name}
            selected={keyOf(place) === keyOf(chosen)}
            onPress={() => onChange({ ...value, placeId: place.id })}
          />
        ))}
      </Row>
    </Column>
  );
}
