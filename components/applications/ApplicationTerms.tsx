import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Layout';
import { LongText } from '@/components/ui/LongText';
import { useStepBack } from '@/hooks/useApplicationActions';
import type { Application } from '@/types/application';
import { ApplySheet } from './ApplySheet';
import { TimeAndEstimate } from './TimeAndEstimate';

type ApplicationTermsProps = {
  application: Application;
  /** Shown in place of the installer's own message. */
  children?: ReactNode;
};

/** What an installer offered, how it ended, and what they can still do about it. It goes in a card. */
export function ApplicationTerms({ application, children }: ApplicationTermsProps): ReactElement {
  const { id, requestId, request, status, message } = application;
  const { t } = useTranslation();
  const withdraw = useStepBack('withdraw', id);
  const cannotCome = useStepBack('cannotCome', id);
  const [isEditing, setIsEditing] = useState(false);
  const ending = application.outcome ?? application.rejectionReason;

  return (
    <>
      <TimeAndEstimate application={application} />
      {children ?? <LongText text={message} />}
      {ending && (
        <IconLine
          icon={ending === 'completed' ? 'check-circle' : 'info'}
          text={t(`jobs.application.reasons.${ending}`)}
        />
      )}
      {status === 'pending' && (
        <Row wrap>
          <Button
            grow
            small
            variant="tinted"
            icon="edit-2"
            label={t('common.edit')}
            onPress={() => setIsEditing(true)}
          />
          <Button
            grow
            small
            variant="dangerTinted"
            icon="corner-up-left"
            label={t('jobs.withdraw.action')}
            {...withdraw}
          />
        </Row>
      )}
      {status === 'accepted' && !ending && (
        <Button small variant="quiet" icon="x-circle" label={t('jobs.cannotCome.action')} {...cannotCome} />
      )}
      {isEditing && (
        <ApplySheet
          requestId={requestId}
          window={request}
          editing={application}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
