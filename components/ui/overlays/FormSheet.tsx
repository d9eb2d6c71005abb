import type { ComponentProps, ReactElement } from 'react';
import type { Form } from '@/hooks/forms/useForm';
import { Button } from '../Button';
import { Sheet } from './Sheet';

type FormSheetProps = Omit<ComponentProps<typeof Sheet>, 'hasUnsavedWork' | 'actions'> & {
  form: Pick<Form<object>, 'isDirty' | 'isSubmitting' | 'submit'>;
  submitLabel: string;
};

/** A sheet with one form and its one action. It asks before dropping what was typed. */
export function FormSheet({ form, submitLabel, ...sheet }: FormSheetProps): ReactElement {
  const submit = <Button grow label={submitLabel} busy={form.isSubmitting} onPress={form.submit} />;
  return <Sheet {...sheet} hasUnsavedWork={form.isDirty} actions={submit} />;
}
