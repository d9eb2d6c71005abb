import { useState, type ReactElement, type ReactNode } from 'react';
import { formatIdentifier } from '@/domain/accounts/identifiers';
import type { IdentifierKind, Proof } from '@/types/user';
import { CodeForm } from '../sign-in/CodeForm';
import { IdentifierForm } from '../sign-in/IdentifierForm';
import { Sheet } from '../ui/overlays/Sheet';

type IdentifierSheetProps = {
  title: string;
  kind: IdentifierKind;
  initial?: string;
  onProof(proof: Proof): Promise<void>;
  onClose(): void;
  /** Shown above the field. */
  children?: ReactNode;
};

/** Asks for a number or an address, and then for the code sent to it. */
export function IdentifierSheet({
  title,
  kind,
  initial = '',
  onProof,
  onClose,
  children,
}: IdentifierSheetProps): ReactElement {
  const [{ identifier, isSent }, setProgress] = useState({ identifier: initial, isSent: false });

  return (
    <Sheet title={title} hasUnsavedWork={isSent} onClose={onClose}>
      {isSent ? (
        <CodeForm
          identifier={identifier}
          onCode={(code) => onProof({ identifier, code })}
          onBack={() => setProgress({ identifier, isSent: false })}
        />
      ) : (
        <>
          {children}
          <IdentifierForm
            only={kind}
            initial={formatIdentifier(identifier)}
            onSent={(sentTo) => setProgress({ identifier: sentTo, isSent: true })}
          />
        </>
      )}
    </Sheet>
  );
}
