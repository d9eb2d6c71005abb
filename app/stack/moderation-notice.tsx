import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/moderation/Explanation';
import { ReportOutcome } from '@/components/moderation/ReportOutcome';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import { LoadState } from '@/components/ui/lists/LoadState';
import { useModerationNotice } from '@/hooks/moderation/useModeration';
import type { ScreenProps } from '@/types/navigation';

export function ModerationNoticeScreen({ route }: ScreenProps<'ModerationNotice'>): ReactElement {
  const { t } = useTranslation();
  const notice = useModerationNotice(route.params.noticeId);
  const { data } = notice;
  return (
    <Screen title={t('moderation.notice.title')}>
      <ScrollBody>
        {!data && <LoadState source={notice} />}
        {data && (data.report ? <ReportOutcome {...data} report={data.report} /> : <Explanation {...data} />)}
      </ScrollBody>
    </Screen>
  );
}
