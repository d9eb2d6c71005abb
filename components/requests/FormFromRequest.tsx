import type { ReactElement } from 'react';
import { useWholeRequest } from '@/hooks/requests/useRequest';
import type { Unsent } from '@/lib/requests/outbox';
import { LoadState } from '../ui/lists/LoadState';
import { RequestForm } from './RequestForm';

type FormFromRequestProps = { requestId: string; call: Unsent['call']; onSaved(requestId: string): void };

/** The form, filled in from a stored request once that and its address have loaded. */
export function FormFromRequest({ requestId, ...form }: FormFromRequestProps): ReactElement {
  const whole = useWholeRequest(requestId);
  return whole.data ? <RequestForm {...form} original={whole.data} /> : <LoadState source={whole} />;
}
