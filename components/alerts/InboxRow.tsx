import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Ornament } from '@/components/ui/Ornament';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { alertWords } from '@/domain/alerts/wording';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { useLanguage } from '@/lib/language';
import type { Alert, AlertType } from '@/types/alert';

const AVATARS: Record<AlertType, { icon: IconName; tone: Tone }> = {
  new_request: { icon: 'briefcase', tone: 'info' },
  new_application: { icon: 'send', tone: 'info' },
  application_accepted: { icon: 'check-circle', tone: 'success' },
  application_rejected: { icon: 'minus-circle', tone: 'neutral' },
  request_cancelled: { icon: 'x-circle', tone: 'danger' },
  review_received: { icon: 'star', tone: 'warning' },
  request_expired: { icon: 'clock', tone: 'late' },
  completion_reminder: { icon: 'check-square', tone: 'chosen' },
  installer_cannot_come: { icon: 'user-x', tone: 'danger' },
  moderation_notice: { icon: 'shield', tone: 'neutral' },
};

type InboxRowProps = { notification: Alert; onPress(): unknown };

export function InboxRow({ notification, onPress }: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const format = useFormat();
  const { title, topic, advice } = alertWords(notification, useLanguage());
  const { type, read, createdAt } = notification;
  const { icon, tone } = AVATARS[type];
  return (
    <Card onPress={onPress} style={!read && styles.unread} testID="alert">
      <Row top gap="md">
        <Ornament>
          <View style={[styles.avatar, { backgroundColor: tones[tone].fill }]}>
            <Icon name={icon} size={24} tone={tone} />
          </View>
        </Ornament>
        <Column grow gap="xs">
          <Row top spread>
            <Text variant="section" color={read ? 'onQuiet' : 'heading'}>
              {title}
            </Text>
            {!read && <View role="img" aria-label={t('alerts.inbox.unread')} style={styles.dot} />}
          </Row>
          {topic !== null && (
            <Text variant="metaBold" color={read ? 'muted' : 'accent'}>
              {topic}
            </Text>
          )}
          <Text>{advice}</Text>
          <Text variant="meta">{format.age(createdAt)}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  unread: { borderColor: colors.accent },
  avatar: { padding: SPACE.md, borderRadius: RADIUS.round },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
