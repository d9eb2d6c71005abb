import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HomesLink } from '@/components/homes/HomesLink';
import { AfterCall } from '@/components/hiring/AfterCall';
import { RequestCard } from '@/components/requests/RequestCard';
import { REQUEST_TONES } from '@/components/requests/RequestStatusPill';
import { UnsentRequests } from '@/components/requests/UnsentRequests';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TabTitle } from '@/components/ui/frame/TitleRow';
import { GroupedList, type Group } from '@/components/ui/lists/GroupedList';
import { REQUEST_STATUSES } from '@/constants/requests';
import { SPACE } from '@/constants/theme';
import { requestStatusAt } from '@/domain/lifecycle/state';
import { useOwnRequests } from '@/hooks/requests/useOwnRequests';
import { useNow } from '@/hooks/ui/useNow';
import { useOpenVisits } from '@/hooks/visits/useOpenVisits';
import type { ServiceRequest } from '@/types/request';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = useOwnRequests();
  const visits = useOpenVisits().data;
  const now = useNow();

  const groupsOf = (rows: ServiceRequest[]): Group<ServiceRequest>[] =>
    [...REQUEST_STATUSES, 'unknown' as const].map((status) => ({
      title: t(`requests.list.groups.${status}`),
      tone: REQUEST_TONES[status],
      rows: rows.filter((request) => requestStatusAt(request, now) === status),
    }));

  const isEmpty = requests.data?.length === 0;
  const newRequest = (
    <Button
      small={!isEmpty}
      variant={requests.data ? 'accent' : 'tinted'}
      icon="plus"
      label={t('requests.form.newTitle')}
      onPress={() => navigation.navigate('NewRequest')}
    />
  );

  return (
    <GroupedList
      source={requests}
      groupsOf={groupsOf}
      keyOf={(request) => request.id}
      renderRow={(request) => (
        <RequestCard request={request} booking={visits?.find(({ requestId }) => requestId === request.id)} />
      )}
      header={
        <>
          <TabTitle title={t('tabs.Requests')} action={!isEmpty && newRequest} />
          <Card style={styles.homes}>
            <HomesLink />
          </Card>
          <AfterCall />
          <UnsentRequests />
        </>
      }
      empty={{
        icon: 'clipboard',
        title: t('requests.list.emptyTitle'),
        message: t('requests.list.emptyMessage'),
        action: newRequest,
      }}
    />
  );
}

const styles = StyleSheet.create({ homes: { paddingVertical: SPACE.xs } });
