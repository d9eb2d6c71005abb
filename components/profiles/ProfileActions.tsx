import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeartButton } from '../favourites/HeartButton';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { isInactiveOn } from '@/domain/profiles/availability';
import { wallClock } from '@/utils/romanianTime';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useHeart } from '@/hooks/favourites/useFavourites';
import { useNow } from '@/hooks/ui/useNow';
import { dial } from '@/lib/device/dialler';
import type { InstallerProfile } from '@/types/installer';
import { FindInstallerButton } from './FindInstallerButton';

function ProfileHeart({ installerId }: { installerId: string }): ReactElement {
  const { isFavourite, toggle } = useHeart(installerId);
  return <HeartButton isFavourite={isFavourite} onToggle={toggle} />;
}

export function ProfileActions({ profile }: { profile: InstallerProfile }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useAccount();
  const isAway = isInactiveOn(profile, wallClock(useNow()).day);
  const call = isAway ? null : (
    <Button variant="accent" icon="phone" label={t('call.action')} onPress={() => dial(profile.phone)} />
  );
  if (role !== 'household') return call;

  return (
    <>
      <Row>
        <Column grow>{call ?? <FindInstallerButton label={t('profile.gone.findAnother')} />}</Column>
        <ProfileHeart installerId={profile.userId} />
      </Row>
      {!isAway && (
        <Button
          label={t('profile.request')}
          onPress={() => navigation.navigate('NewRequest', { installerId: profile.userId })}
        />
      )}
    </>
  );
}
