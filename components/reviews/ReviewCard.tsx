import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { canBeAnswered } from '@/domain/reviews/schema';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Review } from '@/types/review';
import { Pill } from '../ui/Pill';
import { ReviewBody } from './ReviewBody';
import { ReviewReply } from './ReviewReply';

type ReviewCardProps = { review: Review; onReply(): void };

export function ReviewCard({ review, onReply }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const readerId = useAccount().id;
  const blocked = useBlockedIds();
  const { id, householdId, replyHidden } = review;
  const name = review.authorName ?? t('reviews.formerUser');
  const isAboutReader = review.installerId === readerId;
  return (
    <Card gap="sm" testID="review-card">
      <Row>
        <Column grow gap="none">
          <Text variant="label" color="heading">
            {name}
          </Text>
          <Row wrap>
            <Text variant="meta">{format.age(review.createdAt)}</Text>
            {review.wasAgreed && <Pill label={t('homes.agreed.pill')} />}
            {review.isRepeat && <Pill label={t('reviews.repeat')} />}
          </Row>
        </Column>
        {householdId !== readerId && (
          <ReportButton
            target={{ kind: 'review', id }}
            author={isAboutReader && householdId ? { id: householdId, name } : undefined}
          />
        )}
      </Row>
      <ReviewBody review={review} />
      <ReviewReply review={review} />
      {isAboutReader && replyHidden && (
        <Notice
          tone="warning"
          icon="eye-off"
          title={t('reviews.reply.hidden')}
          message={t('reviews.reply.whyHidden')}
        />
      )}
      {isAboutReader && canBeAnswered(review) && !blocked.has(householdId ?? '') && (
        <Button
          small
          variant="tinted"
          icon="corner-up-left"
          label={t('reviews.reply.action')}
          spokenLabel={t('reviews.reply.actionFor', { name })}
          onPress={onReply}
        />
      )}
    </Card>
  );
}
