import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ViewToggle, type ResultsView } from '@/components/map/ViewToggle';
import { Button } from '@/components/ui/Button';
import { SPACE } from '@/constants/theme';
import { NO_JOB_FILTERS } from '@/domain/jobs/reach';
import { useJobs } from '@/hooks/jobs/useJobs';
import type { InstallerProfile } from '@/types/installer';
import { UnreachableNotice } from '../alerts/UnreachableNotice';
import { TabTitle } from '../ui/frame/TitleRow';
import { List } from '../ui/lists/List';
import type { EmptyStateProps } from '../ui/lists/LoadState';
import { InactiveNotice } from './InactiveNotice';
import { JobCard } from './JobCard';
import { JobFilterBar } from './JobFilterBar';
import { JobsMap } from './JobsMap';

export function JobBoard({ profile }: { profile: InstallerProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState<ResultsView>('list');
  const [filters, setFilters] = useState(NO_JOB_FILTERS);
  const jobs = useJobs(profile, filters);

  const header = (
    <>
      <TabTitle title={t('tabs.Jobs')} action={<ViewToggle value={view} onChange={setView} />} />
      <JobFilterBar area={profile} value={filters} onChange={setFilters} />
      <InactiveNotice range={profile} />
      {view === 'list' && <UnreachableNotice />}
    </>
  );

  // With nothing to pin, the list says why: loading, failed or empty.
  if (view === 'map' && jobs.data?.length) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.mapPage}>
        {header}
        <JobsMap jobs={jobs} base={profile} radiusKm={filters.radiusKm ?? profile.radiusKm} />
      </ScrollView>
    );
  }

  const empty: EmptyStateProps =
    filters.category || filters.radiusKm
      ? {
          icon: 'filter',
          title: t('jobs.empty.filtered'),
          action: <Button label={t('jobs.empty.showAll')} onPress={() => setFilters(NO_JOB_FILTERS)} />,
        }
      : {
          icon: 'briefcase',
          title: t('jobs.empty.title'),
          message: t('jobs.empty.message'),
          action: (
            <Button label={t('jobs.empty.editArea')} onPress={() => navigation.navigate('ProfileEditor')} />
          ),
        };
  return (
    <List
      source={jobs}
      header={header}
      empty={empty}
      keyOf={({ id }) => id}
      renderRow={(job) => <JobCard job={job} base={profile} />}
    />
  );
}

const styles = StyleSheet.create({ mapPage: { flexGrow: 1, gap: SPACE.md, padding: SPACE.md } });
