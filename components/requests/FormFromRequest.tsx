import type { ReactElement } from 'react';
import type { Filling } from '@/domain/homes/fillings';
import { useOutbox } from '@/hooks/requests/useOutbox';
import { useWholeRequest } from '@/hooks/requests/useRequest';
import type { Unsent } from '@/lib/requests/outbox';
import type { ServiceRequest } from '@/types/request';
import { LoadState } from '../ui/lists/LoadState';
import { FollowingPhotos } from './LaterPhotos';
import { RequestForm } from './RequestForm';

type FormFromRequestProps = {
  requestId: string;
  call: Unsent['call'];
  /** What the form changes from the start. */
  change?(request: ServiceRequest): Filling | undefined;
  onSaved(requestId: string): void;
};

/** The form, filled in from a stored request once that and its address have loaded. */
export function FormFromRequest({ requestId, change, ...form }: FormFromRequestProps): ReactElement {
  const whole = useWholeRequest(requestId);
  // A form that began without those photos would remove them again.
  if (useOutbox().following.some(({ draft }) => draft.id === requestId))
    return <FollowingPhotos requestId={requestId} />;
  return whole.data ? (
    <RequestForm {...form} original={whole.data} filling={change?.(whole.data.request)} />
  ) : (
    <LoadState source={whole} />
  );
}
