import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dial } from '@/lib/device/dialler';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type PhoneRowProps = { name: string; phone: string | undefined; children: ReactNode };

export function PhoneRow({ name, phone, children }: PhoneRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Column grow gap="none">
        <Text variant="label" color="heading">
          {name}
        </Text>
        {children}
      </Column>
      {phone ? (
        <Button iconOnly icon="phone" label={t('call.named', { name })} onPress={() => dial(phone)} />
      ) : null}
    </Row>
  );
}
