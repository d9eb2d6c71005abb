import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { timeProblemOf } from '@/domain/lifecycle/applicationRules';
import { may, numberToCall } from '@/domain/lifecycle/view';
import { useNow } from '@/hooks/ui/useNow';
import { useAcceptApplication } from '@/hooks/requests/useRequestActions';
import { dial } from '@/lib/device/dialler';
import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { LongText } from '../ui/LongText';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { ApplicantRow } from './ApplicantRow';
import { ApplicationStatusPill } from './ApplicationStatusPill';
import { TimeAndEstimate } from './TimeAndEstimate';

type ApplicationCardProps = { request: ServiceRequest; application: Application };

/** An application as the household compares it: the same facts in the same places on every card. */
export function ApplicationCard(job: ApplicationCardProps): ReactElement {
  const { application } = job;
  const { name, authorisations } = application.installer;
  const { t } = useTranslation();
  const now = useNow();
  const accept = useAcceptApplication(application);
  const canAccept = may('accept', job, 'household', now);
  const problem = canAccept && timeProblemOf(application, now);
  const phone = numberToCall(application, now);

  return (
    <Card testID="application-card">
      <ApplicantRow application={application} />
      {(!canAccept || authorisations.length > 0) && (
        <Row wrap gap="xs">
          {!canAccept && <ApplicationStatusPill application={application} />}
          {authorisations.map((kind) => (
            <Pill key={kind} label={t(`authorisations.${kind}.declared`)} />
          ))}
        </Row>
      )}
      <TimeAndEstimate
        application={application}
        timeLabel={canAccept && !problem ? t('requests.applications.comes') : undefined}
      />
      {problem && (
        <Notice
          tone="warning"
          icon="clock"
          title={t(`jobs.application.timeProblems.${problem}`)}
          message={t(`requests.applications.timeProblems.${problem}`)}
        />
      )}
      <LongText text={application.message} />
      {canAccept && (
        <Row wrap>
          {phone !== null && (
            <Button
              grow
              variant="outline"
              icon="phone"
              label={t('call.action')}
              spokenLabel={t('call.named', { name })}
              onPress={() => dial(phone)}
            />
          )}
          <Button
            {...accept}
            grow
            variant="accent"
            label={t('requests.applications.accept')}
            spokenLabel={t('requests.applications.acceptNamed', { name })}
          />
        </Row>
      )}
    </Card>
  );
}
