import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CHANGE_WAIT_DAYS } from '@/constants/signIn';
import { formatIdentifier, identifiersOf, vouchingIdentifiers } from '@/domain/accounts/identifiers';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useAction } from '@/hooks/forms/useAction';
import { useNow } from '@/hooks/ui/useNow';
import { askForCode } from '@/lib/accounts/askForCode';
import { callServer } from '@/lib/server/callServer';
import { Refusal } from '@/lib/server/errors';
import { showToast } from '@/lib/ui/toast';
import { CodeForm } from '../sign-in/CodeForm';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/overlays/Sheet';
import { Text } from '../ui/Text';

/** Ends a change's wait with a code to an identifier that the account has now. */
export function ConfirmChangeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const now = useNow();
  const [asked, setAsked] = useState<{ identifier: string; changingTo: string } | null>(null);
  const ask = useAction(async (identifier: string) => {
    if (!account.pendingChange) throw new Refusal('no_change_waiting');
    await askForCode(identifier, account.language);
    setAsked({ identifier, changingTo: account.pendingChange.identifier });
  });

  const changingTo = asked?.changingTo ?? account.pendingChange?.identifier;

  // The account's listener tells of success even when the call's own answer is lost.
  const changedTo = identifiersOf(account).find((identifier) => identifier === asked?.changingTo);
  const finish = useEffectEvent((identifier: string) => {
    onClose();
    showToast(t('account.change.done', { identifier: formatIdentifier(identifier) }));
  });
  useEffect(() => {
    if (changedTo) finish(changedTo);
  }, [changedTo]);

  return (
    <Sheet title={t('account.change.vouchTitle')} onClose={onClose}>
      {changingTo && (
        <Text variant="section">
          {t('account.change.waiting', { identifier: formatIdentifier(changingTo) })}
        </Text>
      )}
      {asked ? (
        <CodeForm
          identifier={asked.identifier}
          onCode={(code) => callServer('confirmIdentifierChange', { ...asked, code })}
          onBack={() => setAsked(null)}
        />
      ) : (
        <>
          <Text>{t('account.change.vouchIntro')}</Text>
          {vouchingIdentifiers(account, now).map((identifier) => (
            <Button
              key={identifier}
              variant="accent"
              label={t('account.change.vouchWith', { identifier: formatIdentifier(identifier) })}
              busy={ask.isRunning}
              disabled={!account.pendingChange}
              onPress={() => ask.run(identifier)}
            />
          ))}
          <Button
            variant="outline"
            label={t('account.change.wait', { days: CHANGE_WAIT_DAYS })}
            onPress={onClose}
          />
        </>
      )}
    </Sheet>
  );
}
