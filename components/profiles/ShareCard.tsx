import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePageSwitch } from '@/hooks/profiles/useSaveProfile';
import { openPage, sharePage } from '@/lib/profiles/publicPage';
import type { InstallerProfile } from '@/types/installer';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/forms/SwitchRow';
import { Row } from '../ui/Layout';
import { MenuRow } from '../ui/MenuRow';

/** A hidden profile has nothing to share, but keeps the switch, so that its page need not come back with it. */
export function ShareCard({ profile }: { profile: InstallerProfile }): ReactElement {
  const { t } = useTranslation();
  const pageSwitch = usePageSwitch();
  const { publicPage = false, hidden } = profile;
  const state = hidden ? 'whenHidden' : publicPage ? 'whenOn' : 'whenOff';
  return (
    <Card title={t('publicPage.card.title')} gap="sm" testID="share-card">
      <SwitchRow
        label={t('publicPage.card.switch')}
        hint={t(`publicPage.card.${state}`)}
        value={publicPage}
        disabled={pageSwitch.isRunning}
        onChange={pageSwitch.run}
      />
      {state === 'whenOn' && (
        <>
          <Row wrap>
            <Button
              grow
              small
              variant="tinted"
              icon="share-2"
              label={t('publicPage.card.share')}
              onPress={() => sharePage(profile, 'own')}
            />
            <Button
              grow
              small
              variant="outline"
              icon="external-link"
              label={t('publicPage.card.view')}
              onPress={() => openPage(profile)}
            />
          </Row>
          <MenuRow
            icon="printer"
            label={t('publicPage.card.print')}
            detail={t('publicPage.card.printHint')}
            onPress={() => openPage(profile, 'print')}
          />
        </>
      )}
      {!hidden && (
        <MenuRow
          icon="send"
          label={t('publicPage.card.booking')}
          detail={t('publicPage.card.bookingHint')}
          onPress={() => sharePage(profile, 'booking')}
        />
      )}
    </Card>
  );
}
