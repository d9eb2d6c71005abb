import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '../ui/lists/List';
import type { Paged } from '@/types/loadable';
import type { Review } from '@/types/review';
import { ReplyDialog } from './ReplyDialog';
import { ReviewCard } from './ReviewCard';
import { WhyReviewsAreReal } from './WhyReviewsAreReal';

type ReviewListProps = { source: Paged<Review>; header: ReactNode };

export function ReviewList({ source, header }: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const [answering, setAnswering] = useState<Review | null>(null);
  return (
    <>
      <List
        source={source}
        header={header}
        keyOf={(review) => review.id}
        renderRow={(review) => <ReviewCard review={review} onReply={() => setAnswering(review)} />}
        empty={{
          icon: 'star',
          title: t('reviews.none'),
          message: t('reviews.noneHint'),
          action: <WhyReviewsAreReal />,
        }}
      />
      {answering && <ReplyDialog review={answering} onClose={() => setAnswering(null)} />}
    </>
  );
}
