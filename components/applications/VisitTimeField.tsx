import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { MomentField } from '@/components/ui/MomentField';
import { wallClock } from '@/utils/romanianTime';
import { suggestedTimes } from '@/domain/visits/suggestions';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { TimeWindow } from '@/types/request';

type VisitTimeFieldProps = { window: TimeWindow; value: Date; onChange(time: Date): void; error?: string };

export function VisitTimeField({ window, value, onChange, error }: VisitTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  // Fixed when the form opens, so that no chip moves under a finger.
  const [times] = useState(() => suggestedTimes(window, now));
  const isChosen = (time: Date): boolean => time.getTime() === value.getTime();
  const [isOwnTime, setIsOwnTime] = useState(!times.some(isChosen));
  const isOneDay = wallClock(window.windowStart).day === wallClock(window.windowEnd).day;

  return (
    <>
      <Field
        required
        label={t('jobs.apply.time')}
        hint={t('jobs.apply.windowHint', { window: format.window(window) })}
        error={isOwnTime ? undefined : error}
      >
        <Row wrap role="radiogroup" aria-label={t('jobs.apply.time')}>
          {times.map((time) => (
            <Chip
              key={time.getTime()}
              role="radio"
              label={isOneDay ? wallClock(time).time : format.moment(time)}
              selected={!isOwnTime && isChosen(time)}
              onPress={() => {
                setIsOwnTime(false);
                onChange(time);
              }}
            />
          ))}
          <Chip
            role="radio"
            icon="calendar"
            label={t('jobs.apply.otherTime')}
            selected={isOwnTime}
            onPress={() => setIsOwnTime(true)}
          />
        </Row>
      </Field>
      {isOwnTime && <MomentField label={t('jobs.application.time')} {...{ value, onChange, error }} />}
    </>
  );
}
