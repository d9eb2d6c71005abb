import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '../ui/forms/Field';
import { FieldButton } from '../ui/forms/FieldButton';
import { Sheet } from '../ui/overlays/Sheet';
import { localityName } from '@/domain/places/address';
import { LikelyTowns } from './LikelyTowns';
import type { ChosenLocation } from '@/types/place';
import { LocationPicker } from './LocationPicker';

type LocationFieldProps = FieldProps & {
  value: ChosenLocation | null;
  /** For a place that is stored by its bundled locality alone, with no village's name. */
  bundledOnly?: boolean;
  onChange(location: ChosenLocation): void;
};

export function LocationField({ value, onChange, bundledOnly, ...field }: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const place = value ? localityName(value) : undefined;

  const choose = (location: ChosenLocation): void => {
    setIsOpen(false);
    onChange(location);
  };

  return (
    <Field {...field}>
      <FieldButton
        icon="map-pin"
        label={field.label}
        value={value && value.source !== 'centre' ? t(`places.chosenBy.${value.source}`, { place }) : place}
        placeholder={t('places.chooseCity')}
        invalid={Boolean(field.error)}
        onPress={() => setIsOpen(true)}
      />
      {!isOpen && value?.source === 'device' && <LikelyTowns value={value} onChange={onChange} />}
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <LocationPicker offersPin bundledOnly={bundledOnly} initial={value} onChoose={choose} />
        </Sheet>
      )}
    </Field>
  );
}
