import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { installerName } from '@/domain/accounts/names';
import { isInactiveOn } from '@/domain/profiles/availability';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useCallInstaller } from '@/hooks/requests/useRecentCalls';
import { useNow } from '@/hooks/ui/useNow';
import { sharePage } from '@/lib/profiles/publicPage';
import type { InstallerProfile } from '@/types/installer';
import { wallClock } from '@/utils/romanianTime';
import { HeartButton } from '../favourites/HeartButton';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { FindInstallerButton } from './FindInstallerButton';

export function ProfileActions({ profile }: { profile: InstallerProfile }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useAccount();
  const callInstaller = useCallInstaller();
  const isAway = isInactiveOn(profile, wallClock(useNow()).day);
  const call = isAway ? null : (
    <Button
      variant="accent"
      icon="phone"
      label={t('call.action')}
      onPress={() => callInstaller({ ...profile, name: installerName(profile) })}
    />
  );
  if (role !== 'household') return call;

  return (
    <>
      <Row>
        <Column grow>{call ?? <FindInstallerButton label={t('profile.gone.findAnother')} />}</Column>
        <HeartButton installerId={profile.userId} />
        {profile.publicPage && !profile.hidden && (
          <Button
            iconOnly
            variant="outline"
            icon="share-2"
            label={t('publicPage.recommend')}
            onPress={() => sharePage(profile, 'recommendation')}
          />
        )}
      </Row>
      {!isAway && (
        <Button
          variant="tinted"
          label={t('profile.request')}
          onPress={() => navigation.navigate('NewRequest', { installerId: profile.userId })}
        />
      )}
    </>
  );
}
