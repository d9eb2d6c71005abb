import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { useSheetGuard } from '../ui/overlays/Sheet';
import { locate } from '@/domain/places';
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
  failure?: LocationFailure;
};

/** A locality, then a point in it. It goes inside a card or a sheet. */
export function LocationPicker({
  onChoose,
  initial = null,
  offersPin = false,
  failure,
}: LocationPickerProps): ReactElement {
  const { t } = useTranslation();
  const [location, setLocation] = useState(initial);
  const [isUnlisted, setIsUnlisted] = useState(false);
  useSheetGuard(location !== null && location !== initial);

  if (location) {
    return (
      <>
        <MenuRow
          icon="map-pin"
          label={locate(location).city}
          detail={t('places.change')}
          onPress={() => setLocation(null)}
        />
        <PinPlacer value={location} onChange={setLocation} />
        <Button variant="accent" label={t('common.done')} onPress={() => onChoose(location)} />
      </>
    );
  }
  return (
    <>
      <PlaceChooser failure={failure} onChoose={offersPin || isUnlisted ? setLocation : onChoose} />
      {isUnlisted ? (
        <Notice tone="info" announced message={t('places.notListedHelp')} />
      ) : (
        <Button variant="link" label={t('places.notListed')} onPress={() => setIsUnlisted(true)} />
      )}
    </>
  );
}
