import { pick } from 'es-toolkit';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { splitAddress } from '@/domain/places/address';
import type { Doorstep } from '@/domain/requests/draft';
import { dwellingOf, PARTS_OF, type Dwelling } from '@/domain/requests/doorstep';
import { useFontScale } from '@/hooks/ui/useFontScale';
import type { AddressParts } from '@/types/request';
import { TextField } from '../ui/forms/TextField';
import { Row } from '../ui/Layout';
import { Segments } from '../ui/Segments';

type AddressFieldsProps = {
  doorstep: Doorstep;
  error: string | undefined;
  onChange(address: AddressParts): void;
};
type PartProps = { label: string; value: string; onChange(value: string): void };

const SHORT_PART_WIDTH = 80;
const NEXT_KEY = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

/** A flat has its block, stair, floor and number; a house has a landmark in their place. */
export function AddressFields({ doorstep, error, onChange }: AddressFieldsProps): ReactElement {
  const { address } = doorstep;
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const laterInputs = useRef<(TextInput | null)[]>([]);
  const [chosen, setChosen] = useState<Dwelling>();
  // What folds away is not sent, but comes back with its fields.
  const [setAside, putAside] = useState<Partial<AddressParts>>({});
  const dwelling = dwellingOf(doorstep, chosen);
  const shortParts = ['number' as const, ...(dwelling === 'flat' ? PARTS_OF.flat : [])];
  const isLandmarkAtFault = (address.landmark ?? '').trim().length > address.street.length;

  const choose = (next: Dwelling): void => {
    if (next === dwelling) return;
    setChosen(next);
    putAside(address);
    onChange({
      ...splitAddress(''),
      ...pick(address, ['street', 'number']),
      ...pick(setAside, PARTS_OF[next]),
    });
  };
  const part = (name: keyof AddressParts): PartProps => ({
    label: t(`requests.form.addressParts.${name}`),
    value: address[name] ?? '',
    onChange: (value): void => {
      // Emptying a field must not fold it away.
      if (PARTS_OF[dwelling].includes(name)) setChosen(dwelling);
      onChange({ ...address, [name]: value });
    },
  });

  return (
    <>
      <Segments<Dwelling>
        value={dwelling}
        onChange={choose}
        options={[
          { value: 'house', icon: 'home', label: t('requests.form.dwellings.house') },
          { value: 'flat', icon: 'grid', label: t('requests.form.dwellings.flat') },
        ]}
      />
      <TextField
        {...part('street')}
        {...NEXT_KEY}
        placeholder={t('requests.form.streetExample')}
        error={isLandmarkAtFault ? undefined : error}
        autoComplete="address-line1"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => laterInputs.current[0]?.focus()}
      />
      <Row wrap style={styles.parts}>
        {shortParts.map((name, index) => (
          <View key={name} style={[styles.part, { minWidth: SHORT_PART_WIDTH * fontScale }]}>
            <TextField
              {...part(name)}
              {...(name !== 'flat' && NEXT_KEY)}
              ref={(input) => void (laterInputs.current[index] = input)}
              autoCapitalize="characters"
              autoCorrect={false}
              onSubmitEditing={() => laterInputs.current[index + 1]?.focus()}
            />
          </View>
        ))}
      </Row>
      {dwelling === 'house' && (
        <TextField
          {...part('landmark')}
          ref={(input) => void (laterInputs.current[shortParts.length] = input)}
          placeholder={t('requests.form.landmarkExample')}
          error={isLandmarkAtFault ? error : undefined}
          autoCapitalize="none"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  parts: { alignItems: 'flex-end' },
  part: { flexGrow: 1, flexBasis: '30%' },
});
