import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportButton } from '@/components/moderation/ReportButton';
import { FindInstallerButton } from '@/components/profiles/FindInstallerButton';
import { PublicProfile } from '@/components/profiles/PublicProfile';
import { ReviewList } from '@/components/reviews/ReviewList';
import { Button } from '@/components/ui/Button';
import { LoadState, type EmptyStateProps } from '@/components/ui/lists/LoadState';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import { useInstaller } from '@/hooks/installers/useInstaller';
import { useReviews } from '@/hooks/reviews/useReviews';
import type { ScreenProps } from '@/types/navigation';
import { installerName } from '@/domain/accounts/names';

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
