import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HiddenProfileNotice } from '../moderation/HiddenProfileNotice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { plannedInactivity } from '@/domain/profiles/availability';
import { wallClock } from '@/utils/romanianTime';
import { useNow } from '@/hooks/ui/useNow';
import type { InstallerProfile } from '@/types/installer';
import { InactivityNotice } from './InactivityNotice';
import { InactivitySheet } from './InactivitySheet';
import { ProfileChecklist } from './ProfileChecklist';
import { ProfileHeader } from './ProfileHeader';
import { ShareCard } from './ShareCard';

export function OwnProfile({ profile }: { profile: InstallerProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosingDays, setIsChoosingDays] = useState(false);
  const timeAway = plannedInactivity(profile, wallClock(useNow()).day);
  const { city, radiusKm } = profile;
  const trades = profile.categories.map((category) => t(`categories.${category}.short`));
  return (
    <>
      {profile.hidden && <HiddenProfileNotice reason={profile.hiddenReason} />}
      <InactivityNotice profile={profile} onChangeDates={() => setIsChoosingDays(true)} />
      <ProfileHeader profile={profile}>
        <Button
          variant={timeAway ? 'tinted' : 'accent'}
          icon="edit-2"
          label={t('profile.editor.title')}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </ProfileHeader>
      <Card gap="sm">
        <MenuRow
          icon="eye"
          label={t('profile.own.preview')}
          detail={[t('profile.areaValue', { city, radiusKm }), ...trades].join(' · ')}
          onPress={() => navigation.navigate('InstallerProfile', { installerId: profile.userId })}
        />
        <MenuRow
          icon="star"
          label={t('reviews.mine')}
          detail={t('profile.own.reviewsHint')}
          onPress={() => navigation.navigate('MyReviews')}
        />
        <MenuRow
          icon="bar-chart-2"
          label={t('figures.title')}
          detail={t('profile.own.figuresHint')}
          onPress={() => navigation.navigate('Figures')}
        />
        {!timeAway && (
          <MenuRow
            icon="pause-circle"
            label={t('profile.inactivity.start')}
            detail={t('profile.inactivity.menuHint')}
            onPress={() => setIsChoosingDays(true)}
          />
        )}
      </Card>
      <ShareCard profile={profile} />
      <ProfileChecklist profile={profile} />
      {isChoosingDays && <InactivitySheet profile={profile} onClose={() => setIsChoosingDays(false)} />}
    </>
  );
}
