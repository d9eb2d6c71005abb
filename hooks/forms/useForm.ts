import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { ValidationError, type Schema } from 'yup';
import { create } from 'zustand';
import { checkInput } from '@/domain/input/fields';
import { describeProblem, problemsOf, type FieldProblems } from '@/domain/input/problems';
import { serverNow } from '@/lib/server/clock';
import { fieldProblemsOf } from '@/lib/server/errors';
import { hideToast, showError, showToast } from '@/lib/ui/toast';
import { useAction } from './useAction';

type FormOptions<Values, Clean> = {
  initialValues: Values;
  /** The schema that the server checks the same input with. */
  schema: Schema<Clean>;
  /** For a form whose fields are not the schema's own. */
  toInput?(values: Values): unknown;
  onSubmit(clean: Clean): Promise<unknown>;
  /** A toast, unless given. */
  onError?(error: unknown): void;
};

export type Form<Values> = {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  /** The props of the control for one value. */
  field<Name extends keyof Values & string>(
    name: Name,
  ): { value: Values[Name]; onChange(value: Values[Name]): void; error: string | undefined };
  /** In words, the problem at this path or under it. */
  errorOf(path: string): string | undefined;
  change(values: Partial<Values>): void;
  reset(values: Values): void;
  submit(): void;
};

/** Counts the submits of all forms, so that a field still at fault knows to show itself again. */
export const useSubmits = create(() => 0);

/** Formik with our schemas. Problems show from the first submit on, the server's beside the form's own. */
export function useForm<Values extends object, Clean>(options: FormOptions<Values, Clean>): Form<Values> {
  const { initialValues, schema, toInput, onSubmit, onError = showError } = options;
  const { t } = useTranslation();
  const clean = (values: Values): Clean =>
    checkInput(schema, toInput ? toInput(values) : values, serverNow());

  const validate = (values: Values): FieldProblems => {
    try {
      clean(values);
      return {};
    } catch (error) {
      if (ValidationError.isError(error)) return problemsOf(error);
      throw error;
    }
  };

  const send = useAction(
    ({ values, showProblems }: { values: Values; showProblems(problems: object): void }) =>
      onSubmit(clean(values)).catch((error: unknown) => {
        showProblems(fieldProblemsOf(error));
        throw error;
      }),
    onError,
  );
  const formik = useFormik({
    initialValues,
    validate,
    onSubmit: (values, { setErrors }) => send.run({ values, showProblems: setErrors }),
  });

  const errorOf = (path: string): string | undefined => {
    const problems = formik.submitCount > 0 ? Object.entries(formik.errors as FieldProblems) : [];
    const found = problems.find(
      ([at]) => at === path || at.startsWith(`${path}.`) || at.startsWith(`${path}[`),
    );
    return found && describeProblem(found[1], t);
  };

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting || send.isRunning,
    field: (name) => ({
      value: formik.values[name],
      onChange: (value) => void formik.setFieldValue(name, value),
      error: errorOf(name),
    }),
    errorOf,
    change: (changed) => void formik.setValues((values) => ({ ...values, ...changed })),
    reset: (values) => formik.resetForm({ values }),
    submit: () => {
      useSubmits.setState((count) => count + 1);
      if (Object.keys(validate(formik.values)).length > 0) showToast(t('validation.fixFields'));
      else hideToast();
      void formik.submitForm();
    },
  };
}
