import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { useSheetGuard } from '../ui/overlays/Sheet';
import { knownPlace } from '@/domain/places';
import { villageName } from '@/domain/places/address';
import { townName } from '@/domain/places/towns';
import { useFormat } from '@/hooks/ui/useFormat';
import { TextField } from '../ui/forms/TextField';
import type { LocationFailure } from '@/lib/device/location';
import type { ChosenLocation } from '@/types/place';
import { PinPlacer } from './PinPlacer';
import { PlaceChooser } from './PlaceChooser';

type LocationPickerProps = {
  onChoose(location: ChosenLocation): void;
  /** Opens on the map, at this location. */
  initial?: ChosenLocation | null;
  /** Offers the map after every locality, and not only for a village that is not listed. */
  offersPin?: boolean;
  /** Keeps no name for a village that is not listed. */
  bundledOnly?: boolean;
  failure?: LocationFailure;
};

/** A locality, then a point in it. It goes inside a card or a sheet. */
export function LocationPicker({
  onChoose,
  initial = null,
  offersPin = false,
  bundledOnly = false,
  failure,
}: LocationPickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [location, setLocation] = useState(initial);
  const [isUnlisted, setIsUnlisted] = useState(false);
  useSheetGuard(location !== null && location !== initial);

  const choosePlace = (chosen: ChosenLocation): void => {
    if (isUnlisted) setLocation({ village: '', ...chosen });
    else if (offersPin || chosen.village) setLocation(chosen);
    else onChoose(chosen);
  };

  if (location) {
    const { village: typed, ...point } = location;
    const place = knownPlace(location.placeId);
    const isInVillage = typed !== undefined && !bundledOnly;
    const village = isInVillage && villageName(typed);
    return (
      <>
        <MenuRow
          icon="map-pin"
          label={isInVillage ? townName(place) : place.name}
          detail={`${format.whereabouts(isInVillage ? { ...place, commune: null } : place)} · ${t('places.change')}`}
          onPress={() => setLocation(null)}
        />
        {isInVillage && (
          <TextField
            label={t('places.village')}
            hint={t('places.villageHint')}
            value={typed}
            onChange={(name) => setLocation({ ...location, village: name })}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
        <PinPlacer value={location} onChange={setLocation} />
        {!isInVillage && !bundledOnly && !place.isUrban && (
          <Button
            variant="link"
            label={t('places.notListed')}
            onPress={() => setLocation({ ...location, village: '' })}
          />
        )}
        <Button label={t('common.done')} onPress={() => onChoose(village ? { ...point, village } : point)} />
      </>
    );
  }
  return (
    <>
      <PlaceChooser failure={failure} near={initial} onChoose={choosePlace} />
      {isUnlisted ? (
        <Notice tone="info" announced message={t('places.notListedHelp')} />
      ) : (
        <Button variant="link" label={t('places.notListed')} onPress={() => setIsUnlisted(true)} />
      )}
    </>
  );
}
