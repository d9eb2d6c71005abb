import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/overlays/Sheet';
import { SwitchRow } from '../ui/forms/SwitchRow';
import { Text } from '../ui/Text';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useDeleteAccount } from '@/hooks/accounts/useAccountExits';

export function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  const deletion = useDeleteAccount();
  const [alsoReviews, setAlsoReviews] = useState(false);
  const actions = (
    <>
      <Button
        grow
        variant="quiet"
        label={t('common.cancel')}
        disabled={deletion.isRunning}
        onPress={onClose}
      />
      <Button
        grow
        variant="danger"
        label={t('account.deletion.confirm')}
        busy={deletion.isRunning}
        onPress={() => deletion.run({ alsoReviews })}
      />
    </>
  );
  return (
    <Sheet dialog title={t('account.deletion.title')} onClose={onClose} actions={actions}>
      <Notice tone="danger" title={t('account.deletion.warning')} />
      <Text>{t(`account.deletion.${role}`)}</Text>
      {role === 'household' && (
        <SwitchRow label={t('account.deletion.alsoReviews')} value={alsoReviews} onChange={setAlsoReviews} />
      )}
    </Sheet>
  );
}
