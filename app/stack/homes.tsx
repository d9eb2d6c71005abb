import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeCard } from '@/components/homes/HomeCard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/frame/Screen';
import { List } from '@/components/ui/lists/List';
import { Notice } from '@/components/ui/Notice';
import { MAX_HOMES } from '@/constants/homes';
import { composeAddress, withLocality } from '@/domain/places/address';
import { locate } from '@/domain/places/bundle';
import { homeAt } from '@/domain/requests/draft';
import { useLiveHomes } from '@/hooks/homes/useHomes';
import { useLastDoorstep } from '@/hooks/requests/useRequestDraft';
import { showToast } from '@/lib/ui/toast';
import type { ScreenProps, StackRoutes } from '@/types/navigation';

export function HomesScreen({ navigation }: ScreenProps<'Homes'>): ReactElement {
  const { t } = useTranslation();
  const homes = useLiveHomes();
  const [last] = useLastDoorstep();
  const count = homes.data?.length ?? 0;
  const unsaved =
    homes.data &&
    last?.location &&
    !last.homeId &&
    !homeAt(homes.data, last) &&
    withLocality(composeAddress(last.address, last.location), locate(last.location).city);

  const open = (params?: StackRoutes['HomeEditor']): void =>
    count < MAX_HOMES
      ? navigation.navigate('HomeEditor', params)
      : showToast(t('refusals.too_many_homes', { max: MAX_HOMES }));
  const add = (
    <Button
      variant={count > 0 ? 'tinted' : 'accent'}
      icon="plus"
      label={t('homes.add')}
      onPress={() => open()}
    />
  );

  return (
    <Screen title={t('homes.title')}>
      <List
        source={homes}
        keyOf={({ id }) => id}
        renderRow={(home) => <HomeCard home={home} />}
        header={
          unsaved && (
            <Notice
              tone="info"
              icon="map-pin"
              title={t('homes.offer.last')}
              message={unsaved}
              onPress={() => open({ fromLast: true })}
            />
          )
        }
        footer={count > 0 && add}
        empty={{ icon: 'home', title: t('homes.empty'), message: t('homes.why'), action: add }}
      />
    </Screen>
  );
}
