import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { conditionWords } from '@/domain/applications/priceWords';
import { timeProblemOf } from '@/domain/lifecycle/applicationRules';
import { isPending } from '@/domain/lifecycle/state';
import { endingOf } from '@/domain/lifecycle/view';
import { useWithdraw } from '@/hooks/applications/useApplicationActions';
import { useEstimateText } from '@/hooks/applications/useEstimateText';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useLanguage } from '@/lib/accounts/language';
import type { Application } from '@/types/application';
import { MessageButton } from '../conversations/MessageButton';
import { Button } from '../ui/Button';
import { Facts } from '../ui/Facts';
import { IconLine } from '../ui/IconLine';
import { Row } from '../ui/Layout';
import { LongText } from '../ui/LongText';
import { Notice } from '../ui/Notice';
import { PillRow } from '../ui/PillRow';
import { ApplySheet } from './ApplySheet';

/** What an installer offered, and what they can still do about it or how it ended. It goes in a card. */
export function ApplicationTerms({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const language = useLanguage();
  const format = useFormat();
  const estimateText = useEstimateText();
  const withdraw = useWithdraw(application);
  const [isEditing, setIsEditing] = useState(false);
  const canChange = isPending(application, now);
  const problem = canChange && timeProblemOf(application, now);
  const ending = endingOf(application, now);

  return (
    <>
      <Facts
        facts={[
          { label: t('jobs.application.time'), value: format.moment(application.proposedAt) },
          { label: t('jobs.estimate.label'), value: estimateText(application.estimate) },
        ]}
      />
      <PillRow pills={conditionWords(application.conditions, language)} />
      {problem && (
        <Notice
          tone="warning"
          icon="clock"
          title={t(`jobs.application.timeProblems.${problem}`)}
          message={t('jobs.application.offerAnotherTime')}
        />
      )}
      <LongText text={application.message} />
      {ending && <IconLine icon="info" text={t(`jobs.application.reasons.${ending}`)} />}
      {application.householdId !== null && (
        <MessageButton small requestId={application.requestId} installerId={application.installerId} />
      )}
      {canChange && (
        <Row wrap>
          <Button
            grow
            small
            variant={problem ? 'accent' : 'tinted'}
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
      {isEditing && (
        <ApplySheet
          requestId={application.requestId}
          window={application.request}
          editing={application}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
