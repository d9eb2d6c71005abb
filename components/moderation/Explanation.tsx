import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Column } from '@/components/ui/Layout';
import { LongText } from '@/components/ui/LongText';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { reasonForReader } from '@/domain/moderation/reasons';
import { useTheme } from '@/hooks/ui/useTheme';
import type { ModerationNotice } from '@/types/moderation';
import { Appeal } from './Appeal';
import { NoticeHeading } from './NoticeHeading';

type ExplanationProps = Pick<ModerationNotice, 'action' | 'kind' | 'reason' | 'createdAt' | 'staysHidden'> & {
  excerpt?: string;
};

/** Tells the person affected what was decided, why, and whom to write to. */
export function Explanation({
  action,
  kind,
  reason,
  createdAt,
  excerpt,
  staysHidden,
}: ExplanationProps): ReactElement {
  const { t } = useTranslation();

  const navigation = useNavigation();
  const { colors } = useTheme();
  const isGoodNews = action === 'restore' || action === 'lift' || action === 'approve';
  const words = isGoodNews
    ? (`undone.${staysHidden ? 'staysHidden' : action}` as const)
    : (`taken.${action === 'unknown' ? action : kind}` as const);
  return (
    <Card>
      <NoticeHeading
        action={action}
        title={t(`moderation.notice.${words}.title`)}
        effect={t(`moderation.notice.${words}.effect`)}
        createdAt={createdAt}
      />
      <Facts facts={[{ label: t('moderation.reason'), value: reasonForReader(reason, t) }]} />
      {excerpt ? (
        <Column gap="xs" style={[styles.excerpt, { borderColor: colors.chipBorder }]}>
          <Text variant="label">{t(`moderation.kinds.${kind}`)}</Text>
          <LongText text={excerpt} />
        </Column>
      ) : null}
      {!isGoodNews && (
        <>
          <Appeal />
          <Button
            variant="link"
            label={t('moderation.notice.terms')}
            onPress={() => navigation.navigate('Legal', { page: 'terms' })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  excerpt: { paddingLeft: SPACE.md, borderLeftWidth: 3 },
});
