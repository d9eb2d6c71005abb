import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeForm } from '@/components/homes/HomeForm';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import { LoadState } from '@/components/ui/lists/LoadState';
import { atHome, draftToEdit, unaddressed } from '@/domain/requests/draft';
import { useHome } from '@/hooks/homes/useHomes';
import { useWholeRequest } from '@/hooks/requests/useRequest';
import { useLastDoorstep } from '@/hooks/requests/useRequestDraft';
import type { ScreenProps } from '@/types/navigation';

export function HomeEditorScreen({ route }: ScreenProps<'HomeEditor'>): ReactElement {
  const { t } = useTranslation();
  const { homeId, requestId, fromLast } = route.params ?? {};
  const [last] = useLastDoorstep();

  return (
    <Screen title={t(homeId ? 'homes.edit' : 'homes.add')}>
      <ScrollBody>
        {homeId ? (
          <StoredHome homeId={homeId} />
        ) : requestId ? (
          <FromRequest requestId={requestId} />
        ) : (
          last !== undefined && <HomeForm start={(fromLast && last) || unaddressed(null)} />
        )}
      </ScrollBody>
    </Screen>
  );
}

function StoredHome({ homeId }: { homeId: string }): ReactElement {
  const source = useHome(homeId);
  // The form outlives its home, so that it can finish deleting it.
  const [home, setHome] = useState(source.data);
  if (source.data && source.data !== home) setHome(source.data);
  return home ? <HomeForm home={home} start={atHome(home)} /> : <LoadState source={source} />;
}

function FromRequest({ requestId }: { requestId: string }): ReactElement {
  const source = useWholeRequest(requestId);
  return source.data ? <HomeForm start={draftToEdit(source.data)} /> : <LoadState source={source} />;
}
