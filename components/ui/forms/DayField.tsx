import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { ClockInput } from './ClockInput';
import { Field, type FieldProps } from './Field';

type DayFieldProps = FieldProps & { value: string; onChange(day: string): void };

/** A calendar day as `YYYY-MM-DD`. An optional one can be emptied again, which a phone's picker cannot do. */
export function DayField({ value, onChange, ...field }: DayFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, required, error } = field;
  return (
    <Field {...field}>
      <Row gap="xs">
        <Column grow>
          <ClockInput mode="date" invalid={Boolean(error)} {...{ label, value, onChange }} />
        </Column>
        {!required && value !== '' && (
          <Button
            iconOnly
            variant="plain"
            icon="x"
            label={t('time.clear', { label })}
            onPress={() => onChange('')}
          />
        )}
      </Row>
    </Field>
  );
}
