import type { ReactElement } from 'react';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Field } from './Field';

type ChipChoiceProps<T> = {
  label: string;
  options: { value: T; label: string }[];
  value: T | undefined;
  error?: string;
  onChange(value: T | undefined): void;
};

/** A question with one-tap answers. A second tap takes the answer back. */
export function ChipChoice<T>({ label, options, value, error, onChange }: ChipChoiceProps<T>): ReactElement {
  return (
    <Field label={label} error={error}>
      <Row wrap role="group" aria-label={label}>
        {options.map((option, index) => (
          <Chip
            key={index}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value === value ? undefined : option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
