import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { Column, Row } from '@/components/ui/Layout';
import { LongText } from '@/components/ui/LongText';
import { Star } from '@/components/ui/Star';
import { Text } from '@/components/ui/Text';
import { formatPhone } from '@/domain/input/phones';
import { usePriceLine } from '@/hooks/applications/useEstimateText';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Content } from '@/types/moderation';
import { ReviewBody } from '../reviews/ReviewBody';

type ContentViewProps = {
  content: Content;
  /** For a row: the first lines, and no photos. */
  brief?: boolean;
};

export function ContentView({ content, brief }: ContentViewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const priceLine = usePriceLine();
  const { authorName, title, text, stars, photoKeys, review } = content;
  const { installerName, city, phone, terms, authorisation } = content;
  const facts = compact([
    installerName && t('moderation.facts.about', { name: installerName }),
    authorisation &&
      t('moderation.facts.validUntil', {
        name: t(`authorisations.${authorisation.kind}.name`),
        date: format.date(authorisation.expiresOn),
      }),
    terms && priceLine(terms),
    terms && format.moment(new Date(terms.proposedAt)),
    city,
    phone && formatPhone(phone),
  ]);
  return (
    <Column gap="xs">
      <Row wrap>
        <Text variant="section">{authorName ?? t('moderation.deletedAccount')}</Text>
        {stars !== null && (
          <Row gap="xs">
            <Star />
            <Text variant="metaBold">{t('reviews.stars', { count: stars })}</Text>
          </Row>
        )}
      </Row>
      {facts.length > 0 && <Text variant="metaBold">{facts.join(' · ')}</Text>}
      {title !== '' && <Text variant="label">{title}</Text>}
      {text !== '' && (brief ? <Text numberOfLines={3}>{text}</Text> : <LongText text={text} />)}
      {!brief && review && (
        <>
          <Text variant="metaBold">{t('moderation.facts.answers')}</Text>
          <ReviewBody review={review} />
        </>
      )}
      {!brief &&
        (['before', 'after'] as const).map((side) => {
          const lines =
            content.around?.[side].map(
              (one) => `${t(`conversations.sides.${one.by}`)}: ${one.text || '…'}`,
            ) ?? [];
          return (
            lines.length > 0 && (
              <Column key={side} gap="none">
                <Text variant="metaBold">{t(`conversations.around.${side}`)}</Text>
                <LongText text={lines.join('\n')} />
              </Column>
            )
          );
        })}
      {!brief && photoKeys.length > 0 && <PhotoGallery whole photoKeys={photoKeys} />}
    </Column>
  );
}
