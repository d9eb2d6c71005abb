import type { ReactElement } from 'react';
import { LoadState } from '../ui/lists/LoadState';
import { useRequest, useWholeRequest } from '@/hooks/requests/useRequest';
import type { ServiceRequest } from '@/types/request';
import { EditRequestForm } from './EditRequestForm';
import { PostRequestForm } from './PostRequestForm';

type FormProps = { purpose: 'edit' | 'repost'; onSaved(requestId: string): void };

/** The form, filled in from a stored request once that and its address have loaded. */
export function FormFromRequest({ requestId, ...form }: FormProps & { requestId: string }): ReactElement {
  const request = useRequest(requestId);
  return request.data ? <FilledForm {...form} request={request.data} /> : <LoadState source={request} />;
}

function FilledForm({ request, purpose, onSaved }: FormProps & { request: ServiceRequest }): ReactElement {
  const whole = useWholeRequest(request);
  const Form = purpose === 'edit' ? EditRequestForm : PostRequestForm;
  return whole.data ? <Form original={whole.data} onSaved={onSaved} /> : <LoadState source={whole} />;
}
