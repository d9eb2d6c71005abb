import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canShowMap, PinMap } from '@/components/map/PinMap';
import { Button } from '@/components/ui/Button';
import { FieldError } from '../ui/forms/Field';
import { Text } from '@/components/ui/Text';
import { isInRomania } from '@/domain/places/border';
import { nearestPlace } from '@/domain/places';
import type { ChosenLocation, Point } from '@/types/place';

type PinPlacerProps = { value: ChosenLocation; onChange(location: ChosenLocation): void };

const VIEW_RADIUS_KM = 4;

/** A map to tap. It suggests the pin's nearest locality, and leaves the choice to the person. */
export function PinPlacer({ value, onChange }: PinPlacerProps): ReactElement {
  const { t } = useTranslation();
  const [centre] = useState(value);
  const [wasAbroad, setWasAbroad] = useState(false);
  const pins = useMemo(() => [{ ...value, id: 'chosen', label: t('places.pin') }], [value, t]);
  const nearest = useMemo(() => nearestPlace(value), [value]);

  const place = (point: Point): void => {
    const isInside = isInRomania(point);
    setWasAbroad(!isInside);
    if (isInside) onChange({ ...value, ...point, source: 'pin' });
  };

  return (
    <>
      {canShowMap() && <Text>{t('places.pinHelp')}</Text>}
      <PinMap
        height={300}
        centre={centre}
        radiusKm={VIEW_RADIUS_KM}
        pins={pins}
        selectedId={value.source === 'centre' ? null : 'chosen'}
        onPressMap={place}
      />
      {wasAbroad && <FieldError message={t('validation.outsideRomania')} />}
      {value.source === 'pin' && nearest.id !== value.placeId && (
        <Button
          small
          variant="tinted"
          icon="map-pin"
          label={t('places.useNearest', { place: nearest.name })}
          onPress={() => onChange({ ...value, placeId: nearest.id })}
        />
      )}
    </>
  );
}
