import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/useFormat';
import type { AuthorRecord, ReviewPattern } from '@/types/moderation';
import { Facts } from '../ui/Facts';
import { SectionLabel } from '../ui/forms/Field';
import { Column, Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { Star } from '../ui/Star';
import { Text } from '../ui/Text';
import { PastDecisions } from './PastDecisions';

type AuthorRecordViewProps = { author: AuthorRecord; pattern: ReviewPattern | null };

export function AuthorRecordView({ author, pattern }: AuthorRecordViewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      {pattern && (
        <Column gap="sm" testID="review-pattern">
          <SectionLabel title={t('moderation.record.pattern')} />
          {pattern.reviews.map(({ id, stars, hidden, at }) => (
            <Row key={id} wrap>
              <Star />
              <Text variant="metaBold">{t('reviews.stars', { count: stars })}</Text>
              <Text variant="meta">{format.moment(new Date(at))}</Text>
              {hidden && <Pill tone="warning" label={t('moderation.states.hidden')} />}
            </Row>
          ))}
          {pattern.ofEarlierAccounts > 0 && (
            <Text>{t('moderation.record.earlierAccounts', { number: pattern.ofEarlierAccounts })}</Text>
          )}
        </Column>
      )}
      <Column gap="sm" testID="author-record">
        <SectionLabel title={t('moderation.record.title')} />
        <Facts
          facts={[
            { label: t('moderation.record.joined'), value: format.age(new Date(author.joinedAt)) },
            { label: t('moderation.record.reports'), value: String(author.reportCount) },
          ]}
        />
        {author.decisions.length === 0 && <Text variant="meta">{t('moderation.record.clean')}</Text>}
        <PastDecisions decisions={author.decisions} />
      </Column>
    </>
  );
}
