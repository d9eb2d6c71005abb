import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../photos/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { Ornament } from '../ui/Ornament';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { formatPhone } from '@/domain/input/phones';
import { useAccount } from '@/hooks/accounts/useAccount';
import { DetailsSheet } from './DetailsSheet';

export function DetailsCard(): ReactElement {
  const { t } = useTranslation();
  const { displayName, phone, role, moderator } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row gap="md">
        <Ornament>
          <Avatar name={displayName} size={72} />
        </Ornament>
        <Column grow gap="xs">
          <Text variant="cardTitle" heading={2}>
            {displayName}
          </Text>
          <IconLine icon="phone" text={formatPhone(phone)} />
          <Row wrap gap="xs">
            <Pill label={t(`account.roles.${role}.name`)} />
            {moderator && <Pill tone="chosen" label={t('account.details.moderator')} />}
          </Row>
        </Column>
      </Row>
      <Button
        small
        variant="tinted"
        icon="edit-2"
        label={t('account.details.edit')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <DetailsSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
