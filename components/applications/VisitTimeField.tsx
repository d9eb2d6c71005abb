import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Field } from '../ui/forms/Field';
import { Row } from '@/components/ui/Layout';
import { MomentField } from '../ui/forms/MomentField';
import { useFormat } from '@/hooks/ui/useFormat';
import { wallClock } from '@/utils/romanianTime';

type VisitTimeFieldProps = {
  label: string;
  hint?: string;
  suggested: Date[];
  withDays: boolean;
  value: Date;
  onChange(time: Date): void;
  error?: string;
};

export function VisitTimeField({
  label,
  hint,
  suggested,
  withDays,
  value,
  onChange,
  error,
}: VisitTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  // Fixed when the form opens, so that no chip moves under a finger.
  const [times] = useState(suggested);
  const isChosen = (time: Date): boolean => time.getTime() === value.getTime();
  const [isOwnTime, setIsOwnTime] = useState(!times.some(isChosen));

  return (
    <>
      <Field required label={label} hint={hint} error={isOwnTime ? undefined : error}>
        <Row wrap role="radiogroup" aria-label={label}>
          {times.map((time) => (
            <Chip
              key={time.getTime()}
              role="radio"
              label={withDays ? format.moment(time) : wallClock(time).time}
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
