import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UrgentPill } from '@/components/requests/UrgentPill';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Ornament } from '@/components/ui/Ornament';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { ALERT_KINDS } from '@/domain/alerts/kinds';
import { alertWords } from '@/domain/alerts/wording';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { themedStyles, useTheme } from '@/hooks/ui/useTheme';
import { useLanguage } from '@/lib/accounts/language';
import type { Alert, AlertKind } from '@/types/alert';

const ICONS: Record<AlertKind, IconName> = {
  new_request: 'briefcase',
  invited_again: 'repeat',
  installer_found: 'user-plus',
  installers_to_call: 'phone',
  request_declined: 'user-x',
  request_unanswered: 'clock',
  check_due: 'tool',
  visit_confirmed: 'check-circle',
  new_application: 'send',
  application_changed: 'edit-2',
  application_withdrawn: 'corner-up-left',
  new_time_needed: 'clock',
  application_accepted: 'check-circle',
  accepted_without_time: 'check-circle',
  application_rejected: 'minus-circle',
  time_proposed: 'calendar',
  time_confirmed: 'calendar',
  time_declined: 'calendar',
  visit_reminder: 'bell',
  on_my_way: 'truck',
  work_done: 'check-square',
  completion_reminder: 'check-square',
  no_show_reported: 'user-x',
  installer_cannot_come: 'user-x',
  visit_cancelled: 'slash',
  installer_left: 'user-x',
  request_cancelled: 'x-circle',
  request_expired: 'clock',
  request_completed: 'check-circle',
  completed_early: 'check-circle',
  closing_soon: 'clock',
  request_closed: 'archive',
  review_received: 'star',
  new_message: 'message-circle',
  request_amended: 'edit-2',
  address_corrected: 'map-pin',
  review_answered: 'message-square',
  moderation_notice: 'shield',
  unknown: 'bell',
};

type InboxRowProps = { alert: Alert; onPress(): unknown };

export function InboxRow({ alert, onPress }: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const format = useFormat();
  const { title, topic, details, advice } = alertWords(alert, useLanguage(), useNow());
  const { kind, about, read, createdAt } = alert;
  const { tone } = ALERT_KINDS[kind];
  return (
    <Card onPress={onPress} style={!read && styles.unread} testID="alert">
      <Row top gap="md">
        <Ornament>
          <View style={[styles.avatar, { backgroundColor: tones[tone].fill }]}>
            <Icon name={ICONS[kind]} size={24} tone={tone} />
          </View>
        </Ornament>
        <Column grow gap="xs">
          <Row top spread>
            <Text variant="section" color={read ? 'onQuiet' : 'heading'}>
              {title}
            </Text>
            {!read && <View role="img" aria-label={t('alerts.inbox.unread')} style={styles.dot} />}
          </Row>
          {about?.lead && (about.urgent || about.lead.isAskedFor) && (
            <Row wrap gap="xs">
              {about.urgent && <UrgentPill />}
              {about.lead.isAskedFor && <Pill tone="chosen" label={t('jobs.card.askedForYou')} />}
            </Row>
          )}
          {topic !== null && (
            <Text variant="label" color={read ? 'muted' : 'accent'}>
              {topic}
            </Text>
          )}
          {details.map((detail, index) => (
            <Text key={index} color="heading">
              {detail}
            </Text>
          ))}
          {/* Every job would repeat the same advice. */}
          {!about?.lead && <Text>{advice}</Text>}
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
