import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canShowMap, PinMap } from '@/components/map/PinMap';
import { Text } from '@/components/ui/Text';
import { placeOfPin } from '@/domain/places/around';
import { isInRomania } from '@/domain/places/border';
import { knownPlace } from '@/domain/places/bundle';
import type { ChosenLocation, Point } from '@/types/place';
import { FieldError } from '../ui/forms/Field';
import { LikelyTowns } from './LikelyTowns';

type PinPlacerProps = { value: ChosenLocation; onChange(location: ChosenLocation): void };

const VIEW_RADIUS_KM = 4;

/** A map to tap. It suggests the pin's likely localities, and leaves the choice to the person. */
export function PinPlacer({ value, onChange }: PinPlacerProps): ReactElement {
  const { t } = useTranslation();
  const [centre] = useState(value);
  const [wasAbroad, setWasAbroad] = useState(false);
  const pins = useMemo(() => [{ ...value, id: 'chosen', label: t('places.pin') }], [value, t]);

  const place = (point: Point): void => {
    const isInside = isInRomania(point);
    setWasAbroad(!isInside);
    if (isInside)
      onChange({
        ...value,
        ...point,
        placeId: placeOfPin(point, knownPlace(value.placeId)).id,
        source: 'pin',
      });
  };

  return (
    <>
      {canShowMap() && <Text>{t('places.pinHelp')}</Text>}
      <PinMap
        height={260}
        centre={centre}
        radiusKm={VIEW_RADIUS_KM}
        pins={pins}
        selectedId={value.source === 'centre' ? null : 'chosen'}
        onPressMap={place}
      />
      {wasAbroad && <FieldError message={t('validation.outsideRomania')} />}
      {value.source !== 'centre' && <LikelyTowns value={value} onChange={onChange} />}
    </>
  );
}
