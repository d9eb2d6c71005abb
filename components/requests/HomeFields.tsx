import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { LocationField } from '@/components/places/LocationField';
import { IconLine } from '@/components/ui/IconLine';
import { FieldButton } from '../ui/forms/FieldButton';
import { Row } from '@/components/ui/Layout';
import { TextField } from '../ui/forms/TextField';
import { composeAddress, withLocality } from '@/domain/places/address';
import { locate } from '@/domain/places';
import type { RequestDraft } from '@/domain/requests/draft';
import { useFontScale } from '@/hooks/ui/useFontScale';
import type { Form } from '@/hooks/forms/useForm';
import type { AddressParts } from '@/types/request';

type PartProps = { label: string; value: string; onChange(value: string): void };

const SHORT_PARTS = ['number', 'block', 'stair', 'floor', 'flat'] as const;
const SHORT_PART_WIDTH = 80;
const NEXT_KEY = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

/** An address that is known already takes one line, until it is tapped. */
export function HomeFields({ form }: { form: Form<RequestDraft> }): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const shortInputs = useRef<(TextInput | null)[]>([]);
  const { address, location } = form.values;
  const written = composeAddress(address);
  const [isOpen, setIsOpen] = useState(written === '' && location?.source !== 'pin');
  const [placeError, addressError] = [form.errorOf('placeId'), form.errorOf('address')];
  if (!isOpen && (placeError ?? addressError)) setIsOpen(true);

  const part = (name: keyof AddressParts): PartProps => ({
    label: t(`requests.form.addressParts.${name}`),
    value: address[name],
    onChange: (value) => form.change({ address: { ...address, [name]: value } }),
  });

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
        {...form.field('location')}
        required
        label={t('requests.form.locality')}
        error={placeError}
      />
      <TextField
        {...part('street')}
        {...NEXT_KEY}
        placeholder={t('requests.form.streetExample')}
        error={addressError}
        autoComplete="address-line1"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => shortInputs.current[0]?.focus()}
      />
      <Row wrap style={styles.parts}>
        {SHORT_PARTS.map((name, index) => (
          <View key={name} style={[styles.part, { minWidth: SHORT_PART_WIDTH * fontScale }]}>
            <TextField
              {...part(name)}
              {...(name !== 'flat' && NEXT_KEY)}
              ref={(input) => void (shortInputs.current[index] = input)}
              autoCapitalize="characters"
              autoCorrect={false}
              onSubmitEditing={() => shortInputs.current[index + 1]?.focus()}
            />
          </View>
        ))}
      </Row>
      <IconLine icon="lock" text={t('requests.form.addressPrivacy')} />
    </>
  );
}

const styles = StyleSheet.create({
  parts: { alignItems: 'flex-end' },
  part: { flexGrow: 1, flexBasis: '30%' },
});
