import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { daysOf, isWholeDays, wholeDays } from '@/domain/agenda/days';
import type { Span } from '@/types/agenda';
import { instantAt } from '@/utils/romanianTime';
import { ClockInput } from '../ui/forms/ClockInput';
import { Field } from '../ui/forms/Field';
import { MomentField } from '../ui/forms/MomentField';
import { SwitchRow } from '../ui/forms/SwitchRow';

type SpanFieldsProps = { value: Span; onChange(span: Span): void; error: string | undefined };

const WORKING_DAY = { start: '09:00', end: '17:00' };

/** From one moment to another. Moving the start keeps the length. */
export function HoursFields({ value: { start, end }, onChange, error }: SpanFieldsProps): ReactElement {
  const { t } = useTranslation();
  const moveTo = (moved: Date): void =>
    onChange({ start: moved, end: new Date(moved.getTime() + end.getTime() - start.getTime()) });
  return (
    <>
      <MomentField
        label={t('agenda.entry.from')}
        value={start}
        onChange={(moved) => (start < end ? moveTo(moved) : onChange({ start: moved, end }))}
      />
      <MomentField
        label={t('agenda.entry.until')}
        value={end}
        error={error}
        onChange={(moved) => onChange({ start, end: moved })}
      />
    </>
  );
}

/** Whole days, or hours for whoever turns that off. */
export function DaysFields(props: SpanFieldsProps): ReactElement {
  const { value, onChange, error } = props;
  const { t } = useTranslation();
  const [isWhole, setIsWhole] = useState(isWholeDays(value));
  const [first, last] = daysOf(value);
  const toggle = (whole: boolean): void => {
    setIsWhole(whole);
    const hours = { start: instantAt(first, WORKING_DAY.start), end: instantAt(last, WORKING_DAY.end) };
    onChange(whole ? wholeDays(first, last) : hours);
  };
  return (
    <>
      <SwitchRow label={t('agenda.entry.wholeDays')} value={isWhole} onChange={toggle} />
      {isWhole ? (
        <>
          <Field label={t('agenda.entry.firstDay')}>
            <ClockInput
              mode="date"
              label={t('agenda.entry.firstDay')}
              value={first}
              onChange={(day) => day && onChange(wholeDays(day, day > last ? day : last))}
            />
          </Field>
          <Field label={t('agenda.entry.lastDay')} error={error}>
            <ClockInput
              mode="date"
              label={t('agenda.entry.lastDay')}
              value={last}
              invalid={Boolean(error)}
              onChange={(day) => day && onChange(wholeDays(first, day))}
            />
          </Field>
        </>
      ) : (
        <HoursFields {...props} />
      )}
    </>
  );
}
