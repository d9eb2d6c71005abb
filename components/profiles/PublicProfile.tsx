import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoGallery } from '../photos/PhotoGallery';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useKnownOrigin } from '@/hooks/places/useKnownOrigin';
import type { InstallerProfile } from '@/types/installer';
import { AboutCard } from './AboutCard';
import { ProfileActions } from './ProfileActions';
import { ProfileHeader } from './ProfileHeader';
import { RatingCard } from './RatingCard';
import { ScheduleCard } from './ScheduleCard';
import { ServiceAreaCard } from './ServiceAreaCard';

/** All that stands above the list of reviews. */
export function PublicProfile({ profile }: { profile: InstallerProfile }): ReactElement {
  const { t } = useTranslation();
  const isPreview = useAccount().id === profile.userId;
  const origin = useKnownOrigin();
  return (
    <>
      {profile.hidden ? (
        <Notice tone="warning" icon="eye-off" message={t('profile.hiddenNote')} />
      ) : (
        isPreview && <Notice tone="info" icon="eye" message={t('profile.previewNote')} />
      )}
      <ProfileHeader profile={profile} origin={origin}>
        <ProfileActions profile={profile} />
      </ProfileHeader>
      <AboutCard profile={profile} />
      {profile.workPhotoKeys.length > 0 && (
        <Card title={t('profile.workPhotos')}>
          <PhotoGallery photoKeys={profile.workPhotoKeys} />
        </Card>
      )}
      <ScheduleCard profile={profile} />
      <ServiceAreaCard profile={profile} />
      <RatingCard profile={profile} />
    </>
  );
}
