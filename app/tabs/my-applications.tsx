import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { APPLICATION_TONES } from '@/components/applications/ApplicationStatusPill';
import { OwnApplicationCard } from '@/components/applications/OwnApplicationCard';
import { Button } from '@/components/ui/Button';
import { TabTitle } from '@/components/ui/frame/TitleRow';
import { GroupedList, type Group } from '@/components/ui/lists/GroupedList';
import { Segments } from '@/components/ui/Segments';
import { bookedTime, isShared } from '@/domain/lifecycle/state';
import { applicationGroup, isVisitAhead, type ApplicationGroup } from '@/domain/lifecycle/view';
import { useOwnApplications } from '@/hooks/applications/useOwnApplications';
import { useSavedContacts } from '@/hooks/jobs/useJobContacts';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useAgenda } from '@/hooks/visits/useOpenVisits';
import type { Application } from '@/types/application';
import { wallClock } from '@/utils/romanianTime';

const GROUPS = Object.keys(APPLICATION_TONES) as ApplicationGroup[];

export function MyApplicationsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const [view, setView] = useState<'all' | 'agenda'>('all');
  const sources = { all: useOwnApplications(), agenda: useAgenda() };
  const [contacts] = useSavedContacts();

  const byStatus = (rows: Application[]): Group<Application>[] =>
    GROUPS.map((group) => ({
      title: t(`jobs.mine.groups.${group}`),
      tone: APPLICATION_TONES[group],
      rows: rows.filter((row) => applicationGroup(row, now) === group),
    }));
  const dayOf = (row: Application): string => {
    const at = bookedTime(row);
    if (!isVisitAhead(row, now)) return t('jobs.mine.overdue');
    return at ? format.day(wallClock(at).day) : t('visits.phases.unscheduled.label');
  };
  const byDay = (rows: Application[]): Group<Application>[] =>
    Object.entries(groupBy(rows, dayOf)).map(([title, ofDay]) => ({ title, rows: ofDay }));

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
    <GroupedList<Application>
      source={sources[view]}
      groupsOf={view === 'all' ? byStatus : byDay}
      header={<TabTitle title={t('tabs.MyApplications')} action={views} />}
      keyOf={({ id }) => id}
      renderRow={(row) => (
        <OwnApplicationCard
          application={row}
          contact={isShared(row, now) ? contacts?.[row.requestId] : null}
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
