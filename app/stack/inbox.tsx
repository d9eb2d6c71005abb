import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxRow } from '@/components/alerts/InboxRow';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/lists/List';
import { Screen } from '@/components/ui/frame/Screen';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useInbox, useMarkAllRead, useOpenAlert, useUnread } from '@/hooks/alerts/useInbox';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  const inbox = useInbox();
  const hasUnread = useUnread().length > 0;
  const markAllRead = useMarkAllRead();
  const open = useOpenAlert();
  return (
    <Screen title={t('alerts.title')}>
      <List
        source={inbox}
        keyOf={({ id }) => id}
        renderRow={(alert) => <InboxRow alert={alert} onPress={() => open(alert)} />}
        header={
          hasUnread && (
            <Button
              small
              variant="tinted"
              icon="check"
              label={t('alerts.inbox.markAllRead')}
              busy={markAllRead.isRunning}
              onPress={markAllRead.run}
            />
          )
        }
        empty={{ icon: 'bell', title: t('alerts.inbox.empty'), message: t(`alerts.inbox.emptyFor.${role}`) }}
      />
    </Screen>
  );
}
