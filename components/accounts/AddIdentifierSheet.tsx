import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/accounts/useAccount';
import { callServer } from '@/lib/server/callServer';
import { showToast } from '@/lib/ui/toast';
import type { IdentifierKind, Proof } from '@/types/user';
import { IdentifierSheet } from './IdentifierSheet';

type AddIdentifierSheetProps = { kind: IdentifierKind; onClose(): void };

export function AddIdentifierSheet({ kind, onClose }: AddIdentifierSheetProps): ReactElement {
  const { t } = useTranslation();
  const { phone } = useAccount();
  const add = async (proof: Proof): Promise<void> => {
    await callServer('addIdentifier', proof);
    onClose();
    showToast(t('account.methods.added'));
  };

  return (
    <IdentifierSheet
      title={t(`account.methods.add.${kind}`)}
      kind={kind}
      initial={kind === 'email' ? '' : phone}
      onProof={add}
      onClose={onClose}
    />
  );
}
