import { useState } from 'react';
import { fieldProblemsOf } from '@/lib/server/errors';
import { useForm, type Form } from '../forms/useForm';

type Options<Values extends object, Clean> = Parameters<typeof useForm<Values, Clean>>[0];

type SignInForm<Values> = Form<Values> & { failure: unknown; setFailure(failure: unknown): void };

/** A form whose last failure stays on screen: a toast would pass while its reader looks for the code. */
export function useSignInForm<Values extends object, Clean>(
  options: Options<Values, Clean>,
  earlierFailure: unknown = null,
): SignInForm<Values> {
  const [failure, setFailure] = useState(earlierFailure);
  const form = useForm({
    ...options,
    onSubmit: (clean) => {
      setFailure(null);
      return options.onSubmit(clean);
    },
    onError: (error) => setFailure(Object.keys(fieldProblemsOf(error)).length > 0 ? null : error),
  });
  return { ...form, failure, setFailure };
}
