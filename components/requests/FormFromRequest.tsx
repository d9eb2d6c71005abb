import type { ReactElement } from 'react';
import { useRequest, useWholeRequest } from '@/hooks/requests/useRequest';
import type { Unsent } from '@/lib/requests/outbox';
import type { ServiceRequest } from '@/types/request';
import { LoadState } from '../ui/lists/LoadState';
import { RequestForm } from './RequestForm';

type FormProps = { call: Unsent['call']; onSaved(requestId: string): void };

/** The form, filled in from a stored request once that and its address have loaded. */
export function FormFromRequest({ requestId, ...form }: FormProps & { requestId: string }): ReactElement {
  const request = useRequest(requestId);
  return request.data ? <FilledForm {...form} request={request.data} /> : <LoadState source={request} />;
}

function FilledForm({ request, ...form }: FormProps & { request: ServiceRequest }): ReactElement {
  const whole = useWholeRequest(request);
  return whole.data ? <RequestForm {...form} original={whole.data} /> : <LoadState source={whole} />;
}
