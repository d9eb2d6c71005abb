import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { SectionLabel } from '../ui/forms/Field';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { likeliestPlace, placeById } from '@/domain/places';
import { locateDevice, type LocationFailure } from '@/lib/device/location';
import type { Area, ChosenLocation, PlaceMatch, Point } from '@/types/place';
import { AreaSelects } from './AreaSelects';
import { PlaceSearch } from './PlaceSearch';

type PlaceChooserProps = {
  onChoose(location: ChosenLocation): void;
  /** Why the device's position was no use, when that is known already. */
  failure?: LocationFailure;
  near: Point | null;
};

/** The three ways to a locality: the device, its name, or county and city. */
export function PlaceChooser({ onChoose, failure: knownFailure, near }: PlaceChooserProps): ReactElement {
  const { t } = useTranslation();
  const [county, setCounty] = useState<string | null>(null);
  const device = useMutation({ mutationFn: locateDevice });
  const failure = device.data ? device.data.failure : knownFailure;

  // Given to `mutate`, the callback is dropped if a locality was chosen meanwhile.
  const locate = (): void =>
    device.mutate(undefined, {
      onSuccess: ({ point }) =>
        point && onChoose({ ...point, placeId: likeliestPlace(point).id, source: 'device' }),
    });
  const pick = ({ place: { id, lat, lng }, village }: PlaceMatch): void =>
    onChoose({ placeId: id, lat, lng, source: 'centre', ...(village && { village }) });
  const changeArea = (area: Area): void => {
    setCounty(area.county);
    const place = area.placeId && placeById(area.placeId);
    if (place) pick({ place });
  };

  return (
    <>
      {failure === 'denied' ? (
        <PermissionNotice message={t('places.denied')} />
      ) : (
        failure && <Notice tone="warning" announced message={t(`places.${failure}`)} />
      )}
      <Button
        variant="tinted"
        icon="navigation"
        label={t('places.useDevice')}
        busy={device.isPending}
        onPress={locate}
      />
      <PlaceSearch county={county} near={near} onPick={pick} />
      <SectionLabel title={t('places.orChoose')} />
      <AreaSelects value={{ county, placeId: null }} onChange={changeArea} />
    </>
  );
}
