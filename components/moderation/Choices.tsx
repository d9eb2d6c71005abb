import type { ReactElement } from 'react';
import { ChoiceCard } from '../ui/forms/ChoiceCard';
import { Field } from '../ui/forms/Field';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';

type ChoicesProps<T> = {
  label: string;
  options: { value: T; label: string; hint: string; icon?: IconName }[];
  value: T | undefined;
  onChange(value: NoInfer<T>): void;
  error?: string;
};

export function Choices<T extends string>({
  label,
  options,
  value: chosen,
  onChange,
  error,
}: ChoicesProps<T>): ReactElement {
  return (
    <Field required label={label} error={error}>
      <Column role="radiogroup" aria-label={label} gap="sm">
        {options.map(({ value, ...words }) => (
          <ChoiceCard
            key={value}
            {...words}
            selected={value === chosen}
            invalid={Boolean(error)}
            onPress={() => onChange(value)}
          />
        ))}
      </Column>
    </Field>
  );
}
