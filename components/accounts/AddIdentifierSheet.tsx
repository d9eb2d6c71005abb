import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../sign-in/CodeForm';
import { IdentifierForm } from '../sign-in/IdentifierForm';
import { Sheet } from '../ui/overlays/Sheet';
import { formatIdentifier } from '@/domain/accounts/identifiers';
import { useAccount } from '@/hooks/accounts/useAccount';
import { callServer } from '@/lib/server/callServer';
import { showToast } from '@/lib/ui/toast';
import type { IdentifierKind } from '@/types/user';

type AddIdentifierSheetProps = { kind: IdentifierKind; onClose(): void };

export function AddIdentifierSheet({ kind, onClose }: AddIdentifierSheetProps): ReactElement {
  const { t } = useTranslation();
  const { phone } = useAccount();
  const [{ identifier, isSent }, setProgress] = useState({
    identifier: kind === 'email' ? '' : phone,
    isSent: false,
  });

  const prove = async (code: string): Promise<void> => {
    await callServer('addIdentifier', { identifier, code });
    onClose();
    showToast(t('account.methods.added'));
  };

  return (
    <Sheet title={t(`account.methods.add.${kind}`)} hasUnsavedWork={isSent} onClose={onClose}>
      {isSent ? (
        <CodeForm
          identifier={identifier}
          onCode={prove}
          onBack={() => setProgress({ identifier, isSent: false })}
        />
      ) : (
        <IdentifierForm
          only={kind}
          initial={formatIdentifier(identifier)}
          onSent={(sentTo) => setProgress({ identifier: sentTo, isSent: true })}
        />
      )}
    </Sheet>
  );
}
