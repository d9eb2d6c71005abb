import type { ReactElement } from 'react';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { Row } from './Layout';

type SegmentsProps<T> = {
  options: { value: T; label: string; icon?: IconName }[];
  value: T;
  onChange(value: T): void;
};

/** A toggle between a few views of the same thing. */
export function Segments<T extends string>({ options, value, onChange }: SegmentsProps<T>): ReactElement {
  return (
    <Row role="radiogroup" gap="xs" wrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          icon={option.icon}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
