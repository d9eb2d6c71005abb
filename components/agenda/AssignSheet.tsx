import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { claimAt, claimsOf, personalObstacle, type Obstacle } from '@/domain/agenda/workload';
import { bookedTime } from '@/domain/lifecycle/state';
import { useShareVisit } from '@/hooks/agenda/useShareVisit';
import { useAction } from '@/hooks/forms/useAction';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkload } from '@/hooks/visits/useDiary';
import { changeAgenda } from '@/lib/agenda/changeAgenda';
import type { Technician } from '@/types/agenda';
import type { Booking } from '@/types/application';
import type { JobContact } from '@/types/job';
import { wallClock } from '@/utils/romanianTime';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Sheet } from '../ui/overlays/Sheet';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type AssignSheetProps = { booking: Booking; contact: JobContact | null | undefined; onClose(): void };

/** A tap gives the visit to a technician. The sheet stays, so that the next tap can send them its details. */
export function AssignSheet({ booking, contact, onClose }: AssignSheetProps): ReactElement {
  const { requestId, visit } = booking;
  const { t } = useTranslation();
  const format = useFormat();
  const workload = useWorkload();
  const share = useShareVisit();
  const [tapped, setTapped] = useState<Technician | null>(null);
  const time = bookedTime(booking);
  const obstacleOf = (technician: Technician | null): Obstacle | null =>
    technician && time && personalObstacle(claimsOf(workload), claimAt(booking, time), technician);

  const { run, isRunning } = useAction((technician: Technician | null) => {
    setTapped(technician);
    const technicianId = technician?.id ?? null;
    return changeAgenda(
      { action: 'assign_visit', requestId, technicianId, onlyIfFree: !obstacleOf(technician) },
      technician ? t('agenda.assign.given', { name: technician.name }) : t('agenda.assign.takenBack'),
    );
  });

  const send = contact && (
    <Button
      grow
      variant={visit.technician ? 'accent' : 'tinted'}
      icon="share-2"
      label={t('agenda.share.action')}
      disabled={isRunning}
      onPress={() => share(booking, contact)}
    />
  );
  return (
    <Sheet title={t('agenda.assign.title')} onClose={onClose} actions={send}>
      <Column gap="xs">
        <Text variant="label" color="heading" numberOfLines={2}>
          {[time && format.moment(time), booking.request.title].filter(Boolean).join(' · ')}
        </Text>
        <Text>{t('agenda.assign.hint')}</Text>
      </Column>
      <Column role="radiogroup" aria-label={t('agenda.assign.title')} gap="xs">
        {[...workload.technicians, null].map((technician) => {
          const isChosen = technician?.id === visit.technician?.id;
          return (
            <Touchable
              key={technician?.id ?? ''}
              role="radio"
              aria-checked={isChosen}
              disabled={isRunning}
              onPress={() => run(technician)}
            >
              <Row gap="md">
                {isRunning && tapped?.id === technician?.id ? (
                  <ActivityIndicator aria-hidden />
                ) : (
                  <Icon name={isChosen ? 'check-circle' : 'circle'} color={isChosen ? 'accent' : 'muted'} />
                )}
                <Row grow spread wrap>
                  <Text variant="section">{technician?.name ?? t('agenda.assign.nobody')}</Text>
                  {technician && time && <Availability obstacle={obstacleOf(technician)} />}
                </Row>
              </Row>
            </Touchable>
          );
        })}
      </Column>
    </Sheet>
  );
}

function Availability({ obstacle }: { obstacle: Obstacle | null }): ReactElement {
  const { t } = useTranslation();
  if (!obstacle) return <Pill tone="success" label={t('agenda.assign.free')} />;
  const label =
    obstacle.kind === 'time_off'
      ? t('agenda.assign.away')
      : t('agenda.assign.busy', { time: wallClock(obstacle.start).time });
  return <Pill tone="warning" label={label} />;
}
