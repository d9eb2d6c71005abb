import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { matchPlaces } from '@/domain/places';
import { villageUnder } from '@/domain/places/towns';
import { useKnownOrigin } from '@/hooks/places/useKnownOrigin';
import { useFormat } from '@/hooks/ui/useFormat';
import type { PlaceMatch, Point } from '@/types/place';
import { Button } from '../ui/Button';
import { TextField } from '../ui/forms/TextField';
import { Column } from '../ui/Layout';
import { MenuRow } from '../ui/MenuRow';

type PlaceSearchProps = {
  /** Its places are offered first. */
  county: string | null;
  /** Namesakes go by their distance from here, or else from where Find last searched. */
  near?: Point | null;
  onPick(match: PlaceMatch): void;
};

const SHOWN = 6;

export function PlaceSearch({ county, near, onPick }: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const origin = useKnownOrigin();
  const [typed, setTyped] = useState('');
  // Each holds the text that it was asked for, so that the next key undoes it.
  const [expandedFor, setExpandedFor] = useState<string>();
  const [undecidedFor, setUndecidedFor] = useState<string>();
  const text = useDeferredValue(typed.trim());
  const whereabouts = useMemo(() => ({ county, near: near ?? origin }), [county, near, origin]);
  const { matches } = useMemo(() => matchPlaces(text, whereabouts), [text, whereabouts]);
  const shown = expandedFor === text ? matches : matches.slice(0, SHOWN);

  const pick = (match: PlaceMatch): void => {
    setTyped('');
    onPick(match);
  };
  const pickIfSure = (): void => {
    const { sure } = matchPlaces(typed, whereabouts);
    if (sure) pick(sure);
    else setUndecidedFor(typed.trim());
  };
  const hint = matches.length === 0 ? t('places.noMatch') : undecidedFor === text && t('places.chooseMatch');

  return (
    <Column gap="xs">
      <TextField
        label={t('places.search')}
        placeholder={t('places.searchHint')}
        hint={(text && hint) || undefined}
        value={typed}
        onChange={setTyped}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        onSubmitEditing={pickIfSure}
      />
      {shown.map(({ place, village }) => (
        <MenuRow
          key={`${place.id} ${village}`}
          icon="map-pin"
          label={village ? villageUnder(place, village) : place.name}
          detail={format.whereabouts(village ? { ...place, commune: null } : place)}
          onPress={() => pick({ place, village })}
        />
      ))}
      {shown.length < matches.length && (
        <Button
          variant="link"
          label={t('places.showAll', { total: matches.length })}
          onPress={() => setExpandedFor(text)}
        />
      )}
    </Column>
  );
}
