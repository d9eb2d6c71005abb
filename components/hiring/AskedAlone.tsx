import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskOthers, type useAnswerTo } from '@/hooks/requests/useAskedAlone';
import { useRecord } from '@/hooks/storage/useList';
import type { ServiceRequest } from '@/types/request';
import { Button } from '../ui/Button';
import { IconLine } from '../ui/IconLine';
import { Notice } from '../ui/Notice';

function useNameOf(installerId: string | null): string {
  const { t } = useTranslation();
  return useRecord('installers', installerId).data?.row?.name ?? t('homes.only.unnamed');
}

export function AskedFor({ installerId }: { installerId: string }): ReactElement {
  const { t } = useTranslation();
  return <IconLine icon="user-check" text={t('homes.only.askedFor', { name: useNameOf(installerId) })} />;
}

type AskedAloneProps = { request: ServiceRequest; answer: NonNullable<ReturnType<typeof useAnswerTo>> };

/** Where a request for one installer stands, and after a no or a silence the way to the others. */
export function AskedAlone({ request, answer }: AskedAloneProps): ReactElement {
  const { t } = useTranslation();
  const name = useNameOf(request.targetInstallerId);
  const askOthers = useAskOthers(request);

  const title = t(`homes.only.${answer}`, { name });
  if (answer === 'awaited')
    return (
      <Notice
        tone="chosen"
        icon="user-check"
        title={title}
        message={t(request.agreed ? 'homes.agreed.waiting' : 'homes.only.waiting')}
      />
    );
  return (
    <Notice announced tone="warning" title={title} message={t('homes.only.othersHelp')}>
      <Button {...askOthers} />
    </Notice>
  );
}
