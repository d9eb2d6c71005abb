import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UrgentPill } from '@/components/requests/UrgentPill';
import { IconLine } from '@/components/ui/IconLine';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { roughKm } from '@/domain/requests/matching';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Point } from '@/types/place';
import type { ServiceRequest } from '@/types/request';

type JobFactProps = { request: ServiceRequest };

/** They go in a wrapping row. */
export function JobPills({ request }: JobFactProps): ReactElement {
  const { t } = useTranslation();
  const isAskedFor = request.targetInstallerId === useAccount().id;
  return (
    <>
      {request.urgent && <UrgentPill />}
      {isAskedFor && (
        <Pill
          tone="chosen"
          label={t(
            request.agreed
              ? 'homes.agreed.pill'
              : request.onlyTarget
                ? 'homes.only.forYou'
                : 'jobs.card.askedForYou',
          )}
        />
      )}
      <Pill label={t(`categories.${request.category}.short`)} />
    </>
  );
}

export function JobWhereabouts({ request, base }: JobFactProps & { base: Point }): ReactElement {
  const { t } = useTranslation();
  const distance = useFormat().distance(roughKm(base, request));
  return (
    <IconLine accent icon="map-pin" text={t('jobs.card.whereabouts', { distance, city: request.city })} />
  );
}

/** Whether the lead is still worth an answer: its age, and how many have answered. */
export function JobActivity({ request: { createdAt, applicationCount: count } }: JobFactProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const applicants = count > 0 ? t('jobs.card.applicants', { count }) : t('jobs.card.noApplicants');
  return <Text variant="meta">{`${format.age(createdAt)} · ${applicants}`}</Text>;
}
