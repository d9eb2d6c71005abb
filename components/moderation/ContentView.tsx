import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { Column, Row } from '@/components/ui/Layout';
import { LongText } from '@/components/ui/LongText';
import { Star } from '@/components/ui/Star';
import { Text } from '@/components/ui/Text';
import type { Content } from '@/types/moderation';

type ContentViewProps = {
  content: Content;
  /** For a row: the first lines, and no photos. */
  brief?: boolean;
};

export function ContentView({ content, brief }: ContentViewProps): ReactElement {
  const { t } = useTranslation();
  const { authorName, title, text, stars, photoKeys } = content;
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
      {title !== '' && <Text variant="label">{title}</Text>}
      {text !== '' && (brief ? <Text numberOfLines={3}>{text}</Text> : <LongText text={text} />)}
      {!brief && photoKeys.length > 0 && <PhotoGallery photoKeys={photoKeys} />}
    </Column>
  );
}
