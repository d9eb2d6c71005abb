import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InstallerCard } from '@/components/installers/InstallerCard';
import { ReportButton } from '@/components/moderation/ReportButton';
import { FindInstallerButton } from '@/components/profiles/FindInstallerButton';
import { PublicProfile } from '@/components/profiles/PublicProfile';
import { ReviewList } from '@/components/reviews/ReviewList';
import { Button } from '@/components/ui/Button';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import { LoadState, type EmptyStateProps } from '@/components/ui/lists/LoadState';
import { installerName } from '@/domain/accounts/names';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useInstaller } from '@/hooks/installers/useInstaller';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import { useReviews } from '@/hooks/reviews/useReviews';
import type { ScreenProps } from '@/types/navigation';

export function InstallerProfileScreen({ route, navigation }: ScreenProps<'InstallerProfile'>): ReactElement {
  const { installerId: id } = route.params;
  const { t } = useTranslation();
  const installer = useInstaller(id);
  const reviews = useReviews(id);
  const isBlocked = useBlockedIds().has(id);
  const isOwn = useAccount().id === id;
  const profile = installer.data;

  if (!profile || isBlocked) {
    const absence: EmptyStateProps = profile
      ? {
          icon: 'slash',
          title: t('profile.blocked.title', { name: installerName(profile) }),
          message: t('profile.blocked.message'),
          action: (
            <Button label={t('profile.blocked.manage')} onPress={() => navigation.navigate('Blocked')} />
          ),
        }
      : {
          icon: 'user-x',
          title: t('profile.gone.title'),
          message: t('profile.gone.message'),
          action: <FindInstallerButton label={t('profile.gone.findAnother')} />,
        };
    return (
      <Screen title={t('profile.title')}>
        <ScrollBody>
          {installer.row && !isBlocked && <InstallerCard installer={installer.row} />}
          <LoadState source={installer} empty={absence} />
        </ScrollBody>
      </Screen>
    );
  }

  const report = !isOwn && (
    <ReportButton target={{ kind: 'profile', id }} author={{ id, name: installerName(profile) }} />
  );
  const refetch = (): Promise<unknown> => Promise.all([installer.refetch(), reviews.refetch()]);
  return (
    <Screen title={t('profile.title')} action={report}>
      <ReviewList source={{ ...reviews, refetch }} header={<PublicProfile profile={profile} />} />
    </Screen>
  );
}
