import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { needsAnotherInstaller, requestStatusAt } from '@/domain/lifecycle/state';
import { useNow } from '@/hooks/useNow';
import type { ServiceRequest } from '@/types/request';

/** Where the request stands, in words. */
export function RequestNotice({ request }: { request: ServiceRequest }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const status = requestStatusAt(request, now);
  const { notifiedCount, applicationCount, cancelReason } = request;

  if (status === 'open' && notifiedCount > 0)
    return <Notice tone="success" title={t('requests.detail.told', { count: notifiedCount })} />;
  if (status === 'open' && applicationCount === 0)
    return (
      <Notice
        tone="warning"
        title={t('requests.detail.toldNobody')}
        message={t('requests.detail.toldNobodyHelp')}
      />
    );
  if (needsAnotherInstaller(request))
    return (
      <Notice
        announced
        tone="warning"
        title={t('requests.detail.cannotCome')}
        message={t('requests.detail.cannotComeHelp')}
      />
    );
  if (status === 'assigned' && request.windowEnd < now)
    return <Notice tone="info" message={t('requests.detail.windowPassed')} />;
  if (status === 'expired') return <Notice tone="late" icon="clock" message={t('requests.detail.expired')} />;
  return cancelReason && <Notice tone="neutral" message={t(`requests.detail.cancelled.${cancelReason}`)} />;
}
