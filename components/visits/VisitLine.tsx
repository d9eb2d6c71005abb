import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openProposal } from '@/domain/lifecycle/state';
import { isPlanned } from '@/domain/lifecycle/view';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useVisitWords } from '@/hooks/visits/useVisitWords';
import type { Booking } from '@/types/application';
import { IconLine } from '../ui/IconLine';
import { Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';

type VisitLineProps = { booking: Booking; name: string };

/** A visit in a list: when or how it stands, with whom, and any time that awaits an answer. */
export function VisitLine({ booking, name }: VisitLineProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  const format = useFormat();
  const { headline, technician } = useVisitWords(booking);
  const proposal = openProposal(booking.visit, useNow());
  return (
    <>
      <IconLine accent={isPlanned(booking)} icon="calendar" text={headline} />
      {name !== '' && <IconLine icon="user" text={[name, technician].filter(Boolean).join(' · ')} />}
      {proposal && (
        <Row>
          <Pill
            tone="warning"
            label={t(`visits.proposal.by.${proposal.by === role ? 'you' : proposal.by}`, {
              time: format.moment(proposal.at),
            })}
          />
        </Row>
      )}
    </>
  );
}
