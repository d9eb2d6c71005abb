import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/useFormat';
import { shiftDay } from '@/utils/romanianTime';
import { ClockInput } from '../ui/forms/ClockInput';
import { Field, type FieldProps } from '../ui/forms/Field';
import { Text } from '../ui/Text';
import { PauseWarning } from '../visits/PauseWarning';

type DayControl = { value: string | null; onChange(day: string): void; error?: string };

function DayField({ value, onChange, ...field }: DayControl & FieldProps): ReactElement {
  return (
    <Field required {...field}>
      <ClockInput
        mode="date"
        label={field.label}
        value={value ?? ''}
        invalid={Boolean(field.error)}
        onChange={onChange}
      />
    </Field>
  );
}

export function InactiveRangeFields({ from, until }: Record<'from' | 'until', DayControl>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const backOn = until.value
    ? t('profile.inactivity.backOn', { date: format.date(shiftDay(until.value, 1)) })
    : undefined;
  return (
    <>
      <DayField label={t('profile.inactivity.from')} {...from} />
      <DayField label={t('profile.inactivity.until')} hint={backOn} {...until} />
      <PauseWarning range={{ inactiveFrom: from.value, inactiveUntil: until.value }} />
      <Text>{t('profile.inactivity.explanation')}</Text>
    </>
  );
}
