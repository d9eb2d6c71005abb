import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { knownPlace } from '@/domain/places';
import { villageName } from '@/domain/places/address';
import { placeOfPin } from '@/domain/places/around';
import { townName } from '@/domain/places/towns';
import { useFormat } from '@/hooks/ui/useFormat';
import type { LocationFailure } from '@/lib/device/location';
import type { ChosenLocation } from '@/types/place';
import { TextField } from '../ui/forms/TextField';
import { useSheetGuard } from '../ui/overlays/Sheet';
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
  // A village's name and pin wait here while its commune is being corrected.
  const [setAside, putAside] = useState<ChosenLocation | null>(null);
  useSheetGuard(location !== null && location !== initial);

  const choosePlace = (chosen: ChosenLocation): void => {
    const place = knownPlace(chosen.placeId);
    if (setAside && chosen.source === 'centre' && !chosen.village && placeOfPin(setAside, place) === place)
      setLocation({
        ...(setAside.source === 'centre' ? chosen : setAside),
        village: setAside.village,
        placeId: place.id,
      });
    else if (isUnlisted) setLocation({ village: '', ...chosen });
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
          onPress={() => {
            putAside(village && location !== initial ? location : null);
            setLocation(null);
          }}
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
