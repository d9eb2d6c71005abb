import type { ReactElement } from 'react';
import { Field } from './Field';
import { DropDown, type SelectProps } from './OptionPicker';

export function Select(props: SelectProps): ReactElement {
  return (
    <Field label={props.label}>
      <DropDown {...props} />
    </Field>
  );
}
