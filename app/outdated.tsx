import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SafetyLink } from '@/components/safety/SafetyLink';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { EmptyState } from '@/components/ui/lists/LoadState';
import { MenuRow } from '@/components/ui/MenuRow';
import { ScrollBody } from '@/components/ui/frame/Screen';
import { ScreenToast } from '@/components/ui/overlays/Toast';
import { formatPhone } from '@/domain/input/phones';
import { AccountContext } from '@/hooks/accounts/useAccount';
import { useSavedNumbers } from '@/hooks/storage/useSavedNumbers';
import { dial } from '@/lib/device/dialler';
import { openUpdate } from '@/lib/server/release';

/** All that an app shows once the server no longer supports its version. */
export function OutdatedScreen(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Column grow style={{ paddingBottom: bottom }}>
      <ScrollBody>
        <EmptyState
          heading={1}
          icon="download"
          title={t('update.title')}
          message={t('update.message')}
          action={<Button variant="accent" label={t('update.action')} onPress={openUpdate} />}
        />
        <SafetyLink />
        {use(AccountContext) && <SavedNumbers />}
      </ScrollBody>
      <ScreenToast />
    </Column>
  );
}

function SavedNumbers(): ReactElement | null {
  const { t } = useTranslation();
  const numbers = useSavedNumbers();
  if (numbers.length === 0) return null;
  return (
    <Card gap="sm" title={t('update.savedNumbers')}>
      {numbers.map(({ name, phone }) => (
        <MenuRow
          key={phone}
          icon="phone"
          label={name}
          detail={formatPhone(phone)}
          onPress={() => dial(phone)}
        />
      ))}
    </Card>
  );
}
