import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '../ui/forms/Field';
import { FieldButton } from '../ui/forms/FieldButton';
import { Sheet } from '../ui/overlays/Sheet';
import { locate } from '@/domain/places';
import type { ChosenLocation } from '@/types/place';
import { LocationPicker } from './LocationPicker';

type LocationFieldProps = FieldProps & {
  value: ChosenLocation | null;
  onChange(location: ChosenLocation): void;
};

export function LocationField({ value, onChange, ...field }: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const place = value ? locate(value).city : undefined;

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
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <LocationPicker offersPin initial={value} onChoose={choose} />
        </Sheet>
      )}
    </Field>
  );
}
