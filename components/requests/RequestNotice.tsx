import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { stateOf, type JobState } from '@/domain/lifecycle/state';
import { useAnswerTo } from '@/hooks/requests/useAskedAlone';
import { useNow } from '@/hooks/ui/useNow';
import type { ServiceRequest } from '@/types/request';
import { UnreachableNotice } from '../alerts/UnreachableNotice';
import { Notice } from '../ui/Notice';
import { AskedAlone } from '../hiring/AskedAlone';

/** Where a request with no visit stands, in words. */
export function RequestNotice({ request }: { request: ServiceRequest }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const answer = useAnswerTo(request);
  if (answer) return <AskedAlone request={request} answer={answer} />;

  const { notifiedCount, lookedCount, applicationCount } = request;
  const looked =
    lookedCount > 0 ? t('requests.detail.looked', { count: lookedCount }) : t('requests.detail.nobodyLooked');
  const notices: Partial<Record<JobState, ReactElement>> = {
    open: (
      <>
        {notifiedCount > 0 ? (
          <Notice
            tone="success"
            title={t('requests.detail.told', { count: notifiedCount })}
            message={looked}
          />
        ) : (
          applicationCount === 0 && (
            <Notice
              tone="warning"
              title={t('requests.detail.toldNobody')}
              message={t('requests.detail.toldNobodyHelp')}
            />
          )
        )}
        <UnreachableNotice />
      </>
    ),
    expired: <Notice tone="late" icon="clock" message={t('requests.detail.expired')} />,
    unknown: <Notice tone="neutral" message={t('update.toSee')} />,
  };
  return notices[stateOf({ request, application: null }, now)] ?? null;
}
