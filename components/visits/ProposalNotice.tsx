import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useAction } from '@/hooks/forms/useAction';
import { useFormat } from '@/hooks/ui/useFormat';
import { useVisitChange } from '@/hooks/visits/useVisitChange';
import type { Booking } from '@/types/application';
import type { Proposal } from '@/types/visit';
import { ClashWarning } from '../applications/ClashWarning';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

type ProposalNoticeProps = { booking: Booking; proposal: Proposal };

/** A proposed time, which the other side answers in one tap. */
export function ProposalNotice({
  booking: { requestId, visit },
  proposal,
}: ProposalNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  const format = useFormat();
  const change = useVisitChange();
  const at = proposal.at.toISOString();
  const confirm = useAction(() => change({ requestId, action: 'confirm', at }));
  const decline = useAction(() => change({ requestId, action: 'decline', at }));
  const isOwn = proposal.by === role;

  return (
    <>
      <Notice
        announced={!isOwn}
        tone="warning"
        icon="calendar"
        title={t(`visits.proposal.by.${isOwn ? 'you' : proposal.by}`, { time: format.moment(proposal.at) })}
        message={t(visit.at ? 'visits.proposal.oldTimeStands' : 'visits.proposal.notAgreedYet')}
      >
        <Row wrap>
          {!isOwn && (
            <Button
              grow
              small
              variant="accent"
              icon="check"
              label={t('visits.proposal.confirm')}
              busy={confirm.isRunning}
              disabled={decline.isRunning}
              onPress={confirm.run}
            />
          )}
          <Button
            grow
            small
            variant="outline"
            label={t(isOwn ? 'visits.proposal.takeBack' : 'visits.proposal.decline')}
            busy={decline.isRunning}
            disabled={confirm.isRunning}
            onPress={decline.run}
          />
        </Row>
      </Notice>
      {role === 'installer' && !isOwn && <ClashWarning requestId={requestId} time={proposal.at} />}
    </>
  );
}
