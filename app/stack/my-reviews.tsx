import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RatingCard } from '@/components/profiles/RatingCard';
import { ReviewList } from '@/components/reviews/ReviewList';
import { Screen } from '@/components/ui/frame/Screen';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useOwnProfile } from '@/hooks/installers/useInstaller';
import { useReviews } from '@/hooks/reviews/useReviews';

export function MyReviewsScreen(): ReactElement {
  const { t } = useTranslation();
  const reviews = useReviews(useAccount().id);
  const profile = useOwnProfile().data;
  return (
    <Screen title={t('reviews.mine')}>
      <ReviewList source={reviews} header={profile && <RatingCard profile={profile} />} />
    </Screen>
  );
}
