import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { locate } from '@/domain/places';
import { composeAddress, namesBuilding, withLocality } from '@/domain/places/address';
import type { Doorstep } from '@/domain/requests/draft';
import { withAddress, withLocation, type DoorstepChange } from '@/domain/requests/doorstep';
import type { Form } from '@/hooks/forms/useForm';
import { LocationField } from '../places/LocationField';
import { Button } from '../ui/Button';
import { FieldButton } from '../ui/forms/FieldButton';
import { IconLine } from '../ui/IconLine';
import { Notice } from '../ui/Notice';
import { AddressFields } from './AddressFields';

type Dropped = { what: NonNullable<DoorstepChange['dropped']>; was: Partial<Doorstep> };

type DoorstepFieldsProps = {
  form: Pick<Form<Doorstep>, 'values' | 'errorOf' | 'change'>;
  unfolded?: boolean;
  /** Further fields that fold away with it. */
  children?: ReactNode;
};

/** An address that is known already takes one line, until it is tapped. */
export function DoorstepFields({ form, unfolded, children }: DoorstepFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { address, location } = form.values;
  const doorstep = { address, location };
  // Null once the household has said that the two halves still belong together.
  const [known, setKnown] = useState<Doorstep | null>(doorstep);
  const [dropped, setDropped] = useState<Dropped | null>(null);
  const written = composeAddress(address, location);
  const [isOpen, setIsOpen] = useState(unfolded ?? (!namesBuilding(written) && location?.source !== 'pin'));
  const [placeError, addressError] = [form.errorOf('placeId'), form.errorOf('address')];
  if (!isOpen && (placeError ?? addressError)) setIsOpen(true);

  const apply = ({ doorstep: changed, dropped: what }: DoorstepChange, replaced: Dropped['what']): void => {
    form.change(changed);
    if (what) setDropped({ what, was: what === 'pin' ? { location } : { address } });
    else if (dropped?.what === replaced) {
      setKnown(null);
      setDropped(null);
    }
  };
  const restore = ({ was }: Dropped): void => {
    form.change(was);
    setKnown(null);
    setDropped(null);
  };

  if (!isOpen && location) {
    return (
      <FieldButton
        icon="map-pin"
        label={t('requests.form.address')}
        value={withLocality(written, locate(location).city)}
        placeholder={t('places.chooseCity')}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <>
      <LocationField
        required
        label={t('requests.form.locality')}
        value={location}
        onChange={(chosen) => apply(withLocation(doorstep, chosen, known), 'pin')}
        error={placeError}
      />
      <AddressFields
        doorstep={doorstep}
        error={addressError}
        onChange={(typed) => apply(withAddress(doorstep, typed, known), 'address')}
      />
      {dropped && (
        <Notice announced tone="info" message={t(`requests.form.dropped.${dropped.what}.message`)}>
          <Button
            small
            variant="outline"
            label={t(`requests.form.dropped.${dropped.what}.keep`)}
            onPress={() => restore(dropped)}
          />
        </Notice>
      )}
      {children}
      <IconLine icon="lock" text={t('requests.form.addressPrivacy')} />
    </>
  );
}
