import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AgendaView } from '@/components/agenda/AgendaView';
import { APPLICATION_TONES } from '@/components/applications/ApplicationStatusPill';
import { OwnApplicationCard } from '@/components/applications/OwnApplicationCard';
import { Button } from '@/components/ui/Button';
import { TabTitle } from '@/components/ui/frame/TitleRow';
import { GroupedList, type Group } from '@/components/ui/lists/GroupedList';
import { Segments } from '@/components/ui/Segments';
import { isShared } from '@/domain/lifecycle/state';
import { applicationGroup, type ApplicationGroup } from '@/domain/lifecycle/view';
import { useOwnApplications } from '@/hooks/applications/useOwnApplications';
import { useSavedContacts } from '@/hooks/jobs/useJobContacts';
import { useRemembered } from '@/hooks/storage/useRemembered';
import { useNow } from '@/hooks/ui/useNow';
import { useWorkload } from '@/hooks/visits/useDiary';
import type { Application } from '@/types/application';

const GROUPS = Object.keys(APPLICATION_TONES) as ApplicationGroup[];

export function MyApplicationsScreen(): ReactElement {
  const { t } = useTranslation();
  const [lastView, setView] = useRemembered<'all' | 'agenda'>({ name: 'applicationsView' });
  const view = lastView ?? 'all';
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
  const title = <TabTitle title={t('tabs.MyApplications')} action={views} />;
  return view === 'all' ? <AllApplications title={title} /> : <AgendaView title={title} />;
}

function AllApplications({ title }: { title: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const source = useOwnApplications();
  const workload = useWorkload();
  const [contacts] = useSavedContacts();

  const byStatus = (rows: Application[]): Group<Application>[] =>
    GROUPS.map((group) => ({
      title: t(`jobs.mine.groups.${group}`),
      tone: APPLICATION_TONES[group],
      rows: rows.filter((row) => applicationGroup(row, now) === group),
    }));

  return (
    <GroupedList<Application>
      source={source}
      groupsOf={byStatus}
      header={title}
      keyOf={({ id }) => id}
      renderRow={(row) => (
        <OwnApplicationCard
          application={row}
          contact={isShared(row, now) ? contacts?.[row.requestId] : null}
          workload={workload}
        />
      )}
      empty={{
        icon: 'send',
        title: t('jobs.mine.empty.all.title'),
        message: t('jobs.mine.empty.all.message'),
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
