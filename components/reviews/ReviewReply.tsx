import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Column, Row } from '@/components/ui/Layout';
import { LongText } from '@/components/ui/LongText';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useFormat } from '@/hooks/ui/useFormat';
import { themedStyles } from '@/hooks/ui/useTheme';
import type { Review } from '@/types/review';

export function ReviewReply({ review }: { review: Review }): ReactElement | null {
  const { id, installerId, reply, editedAt } = review;
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const isOwn = useAccount().id === installerId;
  if (!reply) return null;

  return (
    <Column gap="xs" style={styles.reply} testID="review-reply">
      <Row>
        <Column grow gap="none">
          <Text variant="metaBold">{t('reviews.reply.title')}</Text>
          <Text variant="meta" color="onQuiet">
            {format.age(reply.createdAt)}
          </Text>
        </Column>
        {!isOwn && <ReportButton target={{ kind: 'reply', id }} />}
      </Row>
      <LongText text={reply.text} />
      {editedAt && editedAt > reply.createdAt && (
        <Text variant="meta" color="onQuiet">
          {t('reviews.reply.outdated')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  reply: { padding: SPACE.md, borderRadius: RADIUS.button, backgroundColor: colors.quiet },
}));
