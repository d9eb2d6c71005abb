import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { askToSignOut, useDownloadMyData, useSignOutElsewhere } from '@/hooks/accounts/useAccountExits';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { DeleteAccountDialog } from './DeleteAccountDialog';

/** What every account may do, even a suspended one. */
export function AccountExits(): ReactElement {
  const { t } = useTranslation();
  const download = useDownloadMyData();
  const signOutElsewhere = useSignOutElsewhere();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <Card gap="xs">
        <MenuRow
          icon="download"
          label={t('account.download.action')}
          detail={t(download.isRunning ? 'account.download.busy' : 'account.download.detail')}
          onPress={download.run}
        />
        <MenuRow icon="log-out" label={t('account.signOut.action')} onPress={askToSignOut} />
        <MenuRow
          icon="shield-off"
          label={t('account.elsewhere.action')}
          detail={t('account.elsewhere.detail')}
          {...signOutElsewhere}
        />
        <MenuRow
          danger
          icon="trash-2"
          label={t('account.deletion.action')}
          onPress={() => setIsDeleting(true)}
        />
      </Card>
      {isDeleting && <DeleteAccountDialog onClose={() => setIsDeleting(false)} />}
    </>
  );
}
