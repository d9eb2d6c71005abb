import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ServiceBook } from '@/components/homes/ServiceBook';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import { LoadState } from '@/components/ui/lists/LoadState';
import { useHome } from '@/hooks/homes/useHomes';
import type { ScreenProps } from '@/types/navigation';

export function ServiceBookScreen({ route }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const source = useHome(route.params.homeId);
  return (
    <Screen title={source.data?.label ?? t('homes.one')}>
      {source.data ? (
        <ServiceBook home={source.data} />
      ) : (
        <ScrollBody>
          <LoadState source={source} />
        </ScrollBody>
      )}
    </Screen>
  );
}
