import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/accounts/useAccount';
import { callServer } from '@/lib/server/callServer';
import type { IdentifierKind, Proof } from '@/types/user';
import { SwitchRow } from '../ui/forms/SwitchRow';
import { Text } from '../ui/Text';
import { IdentifierSheet } from './IdentifierSheet';

type ChangeIdentifierSheetProps = { kind: IdentifierKind; onChangeBegun(): void; onClose(): void };

export function ChangeIdentifierSheet({
  kind,
  onChangeBegun,
  onClose,
}: ChangeIdentifierSheetProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  const [alsoPublic, setAlsoPublic] = useState(false);
  const begin = (proof: Proof): Promise<void> =>
    callServer('changeIdentifier', { ...proof, alsoPublic }).then(onChangeBegun);

  return (
    <IdentifierSheet title={t(`account.change.title.${kind}`)} kind={kind} onProof={begin} onClose={onClose}>
      <Text>{t(`account.change.effect.${kind}`)}</Text>
      {kind === 'provedPhone' && role === 'installer' && (
        <SwitchRow label={t('account.change.alsoPublic')} value={alsoPublic} onChange={setAlsoPublic} />
      )}
    </IdentifierSheet>
  );
}
