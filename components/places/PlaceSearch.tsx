import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { TextField } from '../ui/forms/TextField';
import { searchPlaces } from '@/domain/places';
import { withoutDiacritics } from '@/utils/text';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Place } from '@/types/place';

type PlaceSearchProps = {
  /** Its places are offered first. */
  county: string | null;
  onPick(place: Place): void;
};

const SHOWN = 6;

export function PlaceSearch({ county, onPick }: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const text = useDeferredValue(typed.trim());
  const found = useMemo(
    () =>
      [...new Set([...(county ? searchPlaces(text, county) : []), ...searchPlaces(text)])].slice(0, SHOWN),
    [text, county],
  );

  const pick = (place: Place): void => {
    setTyped('');
    onPick(place);
  };
  // Between namesakes, only the person knows which county is meant.
  const pickIfSure = (): void => {
    const [first, ...others] = found;
    if (first && !others.some(({ name }) => withoutDiacritics(name) === withoutDiacritics(first.name)))
      pick(first);
  };

  return (
    <Column gap="xs">
      <TextField
        label={t('places.search')}
        placeholder={t('places.searchHint')}
        hint={text && found.length === 0 ? t('places.noMatch') : undefined}
        value={typed}
        onChange={setTyped}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        onSubmitEditing={pickIfSure}
      />
      {found.map((place) => (
        <MenuRow
          key={place.id}
          icon="map-pin"
          label={place.name}
          detail={format.whereabouts(place)}
          onPress={() => pick(place)}
        />
      ))}
    </Column>
  );
}
