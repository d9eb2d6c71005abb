import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { APPLICATION_TONES } from '@/components/applications/ApplicationStatusPill';
import { OwnApplicationCard } from '@/components/applications/OwnApplicationCard';
import { Button } from '@/components/ui/Button';
import { GroupedList, type Group } from '@/components/ui/GroupedList';
import { Segments } from '@/components/ui/Segments';
import { TabTitle } from '@/components/ui/TitleRow';
import { wallClock } from '@/utils/romanianTime';
import { useFormat } from '@/hooks/useFormat';
import { useAgendaContacts } from '@/hooks/useJobContacts';
import { useAgenda, useOwnApplications } from '@/hooks/useOwnApplications';
import type { Application } from '@/types/application';

const STATUSES = ['pending', 'accepted', 'rejected', 'withdrawn'] as const;

function dayOf({ proposedAt }: Application): string {
  return wallClock(proposedAt).day;
}

export function MyApplicationsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [view, setView] = useState<'all' | 'agenda'>('all');
  const sources = { all: useOwnApplications(), agenda: useAgenda() };
  const contacts = useAgendaContacts(sources.agenda.data);

  const byStatus = (rows: Application[]): Group<Application>[] =>
    STATUSES.map((status) => ({
      title: t(`jobs.mine.groups.${status}`),
      tone: APPLICATION_TONES[status],
      rows: rows.filter((row) => row.status === status),
    }));
  const byDay = (rows: Application[]): Group<Application>[] =>
    [...new Set(rows.map(dayOf))].map((day) => ({
      title: format.day(day),
      rows: rows.filter((row) => dayOf(row) === day),
    }));

  const views = (
    <Segments<typeof view>
      value={view}
      onChange={setView}
      options={[
        { value: 'all', label: t('jobs.mine.all') },
        { value: 'agenda', label: t('jobs.mine.agenda'), icon: 'calendar' },
      ]}
    />
  );
  return (
    <GroupedList
      source={sources[view]}
      groupsOf={view === 'all' ? byStatus : byDay}
      header={<TabTitle title={t('tabs.MyApplications')} action={views} />}
      keyOf={({ id }) => id}
      renderRow={(row) => (
        <OwnApplicationCard
          application={row}
          contact={contacts[row.requestId]}
          agenda={sources.agenda.data ?? []}
        />
      )}
      empty={{
        icon: view === 'all' ? 'send' : 'calendar',
        title: t(`jobs.mine.empty.${view}.title`),
        message: t(`jobs.mine.empty.${view}.message`),
        action: (
          <Button
            label={t('jobs.mine.findJobs')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Jobs' })}
          />
        ),
      }}
    />
  );
}
