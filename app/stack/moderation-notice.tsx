import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/moderation/Explanation';
import { LoadState } from '@/components/ui/lists/LoadState';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import { useModerationNotice } from '@/hooks/moderation/useModeration';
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
