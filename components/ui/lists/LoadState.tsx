import { useFocusEffect } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAnnounced } from '@/hooks/ui/useAnnounced';
import { themedStyles, useTheme } from '@/hooks/ui/useTheme';
import { useIsOnline } from '@/lib/server/connection';
import { describeError } from '@/lib/server/errors';
import { holdFirstScreen } from '@/lib/ui/firstScreen';
import type { Loadable } from '@/types/loadable';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { Ornament } from '../Ornament';
import { Text } from '../Text';

export type EmptyStateProps = { icon: IconName; title: string; message?: string; action?: ReactNode };

type LoadStateProps = {
  source: Loadable<unknown>;
  /** What to say once the answer is that there is nothing. By default, that it is gone. */
  empty?: EmptyStateProps;
};

/** Stands in for data that is not there: loading, failed, offline with nothing saved, or empty. */
export function LoadState({ source, empty }: LoadStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const failure =
    source.data === undefined && isOnline && Boolean(source.error) && describeError(source.error);
  useAnnounced(failure);
  if (source.data !== undefined)
    return <EmptyState {...(empty ?? { icon: 'slash', title: t('refusals.not_found') })} />;
  if (!isOnline)
    return <EmptyState icon="wifi-off" title={t('errors.title')} message={t('offline.nothingSaved')} />;
  if (!failure) return <Skeleton />;
  const retry = <Button icon="refresh-cw" label={t('common.retry')} onPress={source.refetch} />;
  return <EmptyState icon="alert-circle" title={t('errors.title')} message={failure} action={retry} />;
}

/** Above data that is shown although its refresh has failed. */
export function RefreshFailure({ source }: { source: Loadable<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOnline() || source.data === undefined || !source.error) return null;
  return (
    <Notice tone="warning" announced message={describeError(source.error)}>
      <Button small variant="outline" label={t('common.retry')} onPress={source.refetch} />
    </Notice>
  );
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  heading,
}: EmptyStateProps & { heading?: 1 }): ReactElement {
  const styles = useStyles();
  return (
    <Column centred aria-live="polite" style={styles.empty}>
      <Ornament>
        <View style={styles.disc}>
          <Icon name={icon} size={32} color="accent" />
        </View>
      </Ornament>
      <Text variant="section" heading={heading} centred>
        {title}
      </Text>
      {message !== undefined && <Text centred>{message}</Text>}
      {action}
    </Column>
  );
}

const Skeleton = memo(function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  useFocusEffect(holdFirstScreen);
  return (
    <Column>
      {[0, 1, 2].map((row) => (
        <Card key={row}>
          <Row gap="md">
            <View style={styles.picture} />
            <Column grow gap="sm">
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
        </Card>
      ))}
      <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
    </Column>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  empty: { paddingHorizontal: SPACE.lg, paddingVertical: 32 },
  disc: { padding: 20, borderRadius: RADIUS.round, backgroundColor: colors.accentTint },
  picture: { width: 56, height: 56, borderRadius: RADIUS.input, backgroundColor: colors.quiet },
  line: { width: '75%', height: 14, borderRadius: RADIUS.round, backgroundColor: colors.quiet },
  shortLine: { width: '45%' },
}));
