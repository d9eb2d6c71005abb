import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIdentifier, identifierKind, identifiersOf } from '@/domain/accounts/identifiers';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { settings } from '@/lib/settings';
import type { IdentifierKind } from '@/types/user';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { MenuRow } from '../ui/MenuRow';
import { Ornament } from '../ui/Ornament';
import { Text } from '../ui/Text';
import { AddIdentifierSheet } from './AddIdentifierSheet';
import { ChangeIdentifierSheet } from './ChangeIdentifierSheet';
import { ConfirmChangeSheet } from './ConfirmChangeSheet';
import { WaitingChange } from './WaitingChange';

const ICONS = { provedPhone: 'smartphone', email: 'mail' } as const;

export function SignInMethods(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isCramped = useIsCramped();
  const [adding, setAdding] = useState<IdentifierKind | null>(null);
  const [changing, setChanging] = useState<IdentifierKind | 'confirm' | null>(null);
  const [confirm, close] = [(): void => setChanging('confirm'), (): void => setChanging(null)];
  const offered: IdentifierKind[] = settings.smsSignIn ? ['provedPhone', 'email'] : ['email'];
  return (
    <Card title={t('account.methods.title')}>
      {identifiersOf(account).map((identifier) => (
        <Row key={identifier} wrap={isCramped} gap="md">
          <Ornament>
            <Icon name={ICONS[identifierKind(identifier)]} color="muted" />
          </Ornament>
          <Column grow style={isCramped && { minWidth: '100%' }}>
            <Text color="heading">{formatIdentifier(identifier)}</Text>
          </Column>
          {!account.pendingChange && offered.includes(identifierKind(identifier)) && (
            <Button
              small
              variant="tinted"
              label={t('account.change.action')}
              spokenLabel={t('account.change.actionFor', { identifier: formatIdentifier(identifier) })}
              onPress={() => setChanging(identifierKind(identifier))}
            />
          )}
        </Row>
      ))}
      {account.pendingChange && <WaitingChange change={account.pendingChange} onConfirm={confirm} />}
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
      {changing === 'confirm' ? (
        <ConfirmChangeSheet onClose={close} />
      ) : (
        changing && <ChangeIdentifierSheet kind={changing} onChangeBegun={confirm} onClose={close} />
      )}
    </Card>
  );
}
