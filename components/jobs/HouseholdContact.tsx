import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { withLocality } from '@/domain/places/address';
import { formatPhone } from '@/domain/input/phones';
import { dial } from '@/lib/device/dialler';
import type { JobContact } from '@/types/job';

type HouseholdContactProps = { contact: JobContact; city: string; withCall?: boolean };

export function HouseholdContact({
  contact: { address, phone, openerName },
  city,
  withCall,
}: HouseholdContactProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="md">
      <Column gap="xs" style={styles.words}>
        <Text selectable variant="label" color="heading">
          {address ? withLocality(address, city) : t('jobs.detail.pinOnly')}
        </Text>
        {Boolean(openerName) && <Text>{t('homes.opener.line', { name: openerName })}</Text>}
        <Text selectable>{formatPhone(phone)}</Text>
      </Column>
      {withCall && (
        <Button
          variant="tinted"
          icon="phone"
          label={t('call.action')}
          style={styles.call}
          onPress={() => dial(phone)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 100, flexBasis: 170 }, call: { flexGrow: 1 } });
