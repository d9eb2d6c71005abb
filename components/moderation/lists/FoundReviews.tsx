import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { List } from '../../ui/lists/List';
import { contentBy, reviewContent } from '@/domain/moderation/content';
import { isAnswered } from '@/domain/reviews/schema';
import { useFormat } from '@/hooks/ui/useFormat';
import { useFoundReviews } from '@/hooks/moderation/useModeration';
import type { Person } from '@/types/moderation';
import type { Review } from '@/types/review';
import { EntryCard, type EntryListProps } from './EntryCard';

type FoundReviewsProps = EntryListProps & { installer?: Person; onShowAll(): void };

/** The newest reviews, of everyone or of one installer, each followed by its reply. */
export function FoundReviews({ header, onOpen, installer, onShowAll }: FoundReviewsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [hiddenOnly, setHiddenOnly] = useState(false);

  const renderReview = (review: Review): ReactElement => {
    const { id, reply, authorName } = review;
    const replyHeading = t('moderation.reviews.replyTo', {
      name: authorName ?? t('moderation.deletedAccount'),
    });
    return (
      <Column gap="xs">
        <EntryCard
          target={{ kind: 'review', id }}
          content={reviewContent(review)}
          hidden={review.hidden}
          footnote={format.age(review.createdAt)}
          onOpen={onOpen}
        />
        {isAnswered(review) && (
          <EntryCard
            target={{ kind: 'reply', id }}
            content={contentBy(replyHeading, { text: reply?.text ?? '' })}
            hidden={!reply}
            onOpen={onOpen}
          />
        )}
      </Column>
    );
  };
  return (
    <List
      source={useFoundReviews(installer?.id, hiddenOnly)}
      header={
        <>
          {header}
          <Row wrap>
            {installer && (
              <Chip
                selected
                icon="x"
                label={t('moderation.reviews.of', { name: installer.name })}
                onPress={onShowAll}
              />
            )}
            <Chip
              icon="eye-off"
              label={t('moderation.reviews.hiddenOnly')}
              selected={hiddenOnly}
              onPress={() => setHiddenOnly(!hiddenOnly)}
            />
          </Row>
        </>
      }
      keyOf={({ id }) => id}
      renderRow={renderReview}
      empty={{ icon: 'star', title: t('moderation.reviews.empty') }}
    />
  );
}
