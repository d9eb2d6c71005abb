import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { MenuRow } from '../ui/MenuRow';
import { Ornament } from '../ui/Ornament';
import { Text } from '../ui/Text';
import { formatIdentifier, identifierKind, identifiersOf } from '@/domain/accounts/identifiers';
import { useAccount } from '@/hooks/accounts/useAccount';
import { settings } from '@/lib/settings';
import type { IdentifierKind } from '@/types/user';
import { AddIdentifierSheet } from './AddIdentifierSheet';

const ICONS = { provedPhone: 'smartphone', email: 'mail' } as const;

export function SignInMethods(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [adding, setAdding] = useState<IdentifierKind | null>(null);
  const offered: IdentifierKind[] = settings.smsSignIn ? ['provedPhone', 'email'] : ['email'];
  return (
    <Card title={t('account.methods.title')}>
      {identifiersOf(account).map((identifier) => (
        <Row key={identifier} gap="md">
          <Ornament>
            <Icon name={ICONS[identifierKind(identifier)]} color="muted" />
          </Ornament>
          <Text color="heading">{formatIdentifier(identifier)}</Text>
        </Row>
      ))}
      {offered
        .filter((kind) => account[kind] === null)
        .map((kind) => (
          <MenuRow
            key={kind}
            icon="plus-circle"
            label={t(`account.methods.add.${kind}`)}
            detail={t('account.methods.why')}
            onPress={() => setAdding(kind)}
          />
        ))}
      {adding && <AddIdentifierSheet kind={adding} onClose={() => setAdding(null)} />}
    </Card>
  );
}
