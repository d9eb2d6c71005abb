import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/moderation/Explanation';
import { LoadState } from '@/components/ui/LoadState';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { useModerationNotice } from '@/hooks/useModeration';
import type { ScreenProps } from '@/types/navigation';

export function ModerationNoticeScreen({ route }: ScreenProps<'ModerationNotice'>): ReactElement {
  const { t } = useTranslation();
  const notice = useModerationNotice(route.params.noticeId);
  return (
    <Screen title={t('moderation.notice.title')}>
      <ScrollBody>
        {notice.data ? <Explanation {...notice.data} /> : <LoadState source={notice} />}
      </ScrollBody>
    </Screen>
  );
}
