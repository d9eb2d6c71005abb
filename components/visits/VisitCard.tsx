import { max } from 'date-fns/max';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasFailed, openProposal } from '@/domain/lifecycle/state';
import { isPlanned, isVisitAhead, type VisitPhase } from '@/domain/lifecycle/view';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useTheme } from '@/hooks/ui/useTheme';
import { useVisitWords } from '@/hooks/visits/useVisitWords';
import { dial } from '@/lib/device/dialler';
import type { Booking } from '@/types/application';
import { wallClock } from '@/utils/romanianTime';
import { MessageButton } from '../conversations/MessageButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { LongText } from '../ui/LongText';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { ProposalNotice } from './ProposalNotice';
import type { StepControl } from './StepMenu';

type VisitCardProps = {
  booking: Booking;
  /** The other side, and the price. */
  person: ReactNode;
  call: { name: string; phone: string | null | undefined };
  lead: StepControl | undefined;
};

/** What leads an assigned request on both sides: when, who, the price, Call and the next step. */
export function VisitCard({ booking, person, call: { name, phone }, lead }: VisitCardProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  const { colors } = useTheme();
  const format = useFormat();
  const now = useNow();
  const { phase, label, tone, headline } = useVisitWords(booking);
  const { closesAt } = booking.visit;
  const isAhead = isVisitAhead(booking, now);
  const proposal = openProposal(booking.visit, now);
  const hints: Partial<Record<VisitPhase, string>> = t(`visits.hints.${role}`, { returnObjects: true });

  return (
    <Card testID="visit" style={closesAt && !hasFailed(booking) && { borderColor: colors.accent }}>
      <Column gap="sm" aria-live="polite" testID="visit-phase">
        <Row>
          <Pill tone={tone} label={label} />
        </Row>
        <Text variant="screenTitle" heading={2}>
          {headline}
        </Text>
      </Column>
      {hints[phase] !== undefined && <Text>{hints[phase]}</Text>}
      {person}
      {isPlanned(booking) && <LongText text={booking.message} />}
      {proposal && <ProposalNotice booking={booking} proposal={proposal} />}
      {booking.householdId !== null && (
        <Row wrap>
          {phone ? (
            <Button
              grow
              variant={lead || proposal || !closesAt ? 'tinted' : 'accent'}
              icon="phone"
              label={t('call.action')}
              spokenLabel={t('call.named', { name })}
              onPress={() => dial(phone)}
            />
          ) : null}
          {booking.installer.name !== '' && (
            <MessageButton grow requestId={booking.requestId} installerId={booking.installerId} />
          )}
          {lead && <Button grow variant="accent" {...lead} />}
        </Row>
      )}
      {lead?.detail !== undefined && <Text variant="meta">{lead.detail}</Text>}
      {closesAt && !isAhead && (
        <IconLine
          icon="clock"
          text={t('visits.closesOn', { date: format.date(wallClock(max([closesAt, now])).day) })}
        />
      )}
    </Card>
  );
}
