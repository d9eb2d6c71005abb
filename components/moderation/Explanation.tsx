import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { LongText } from '@/components/ui/LongText';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/ui/useFormat';
import { useTheme } from '@/hooks/ui/useTheme';
import type { ModerationNotice } from '@/types/moderation';
import { ACTION_LOOKS } from './actionLooks';
import { Appeal } from './Appeal';

type ExplanationProps = Pick<ModerationNotice, 'action' | 'kind' | 'reason' | 'createdAt'> & {
  excerpt?: string;
};

/** Tells the person affected what was decided, why, and whom to write to. */
export function Explanation({ action, kind, reason, createdAt, excerpt }: ExplanationProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { colors, tones } = useTheme();
  const { icon, tone } = ACTION_LOOKS[action];
  const isGoodNews = action === 'restore' || action === 'lift';
  const words = isGoodNews
    ? (`undone.${action}` as const)
    : (`taken.${action === 'unknown' ? action : kind}` as const);
  return (
    <Card>
      <Column centred gap="sm" style={styles.heading}>
        <View style={[styles.disc, { backgroundColor: tones[tone].fill }]}>
          <Icon name={icon} size={32} tone={tone} />
        </View>
        <Text variant="detailTitle" heading={1} centred>
          {t(`moderation.notice.${words}.title`)}
        </Text>
        <Text centred>{t(`moderation.notice.${words}.effect`)}</Text>
        <Text variant="meta">{format.moment(createdAt)}</Text>
      </Column>
      <Facts facts={[{ label: t('moderation.reason'), value: reason }]} />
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
  heading: { paddingVertical: SPACE.sm },
  excerpt: { paddingLeft: SPACE.md, borderLeftWidth: 3 },
  disc: { padding: SPACE.lg, borderRadius: RADIUS.round },
});
