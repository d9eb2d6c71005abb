import { useState, type ReactElement } from 'react';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { OptionPicker, type SelectProps } from './OptionPicker';
import { WheelSheet } from './WheelSheet';

export function Select(props: SelectProps): ReactElement {
  const { label, placeholder, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label}>
      <FieldButton
        label={label}
        value={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        disabled={options.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <WheelSheet title={label} value={value} onChange={onChange} onClose={() => setIsOpen(false)}>
          {(shown, show) => <OptionPicker {...props} value={shown} onChange={show} />}
        </WheelSheet>
      )}
    </Field>
  );
}
