import { inputOf, type RequestDraft } from '@/domain/requests/draft';
import { requestSchemaKeeping } from '@/domain/requests/schema';
import { callServer } from '@/lib/server/callServer';
import { haptics } from '@/lib/device/haptics';
import { finishUploads, releaseLocalCopies } from '@/lib/photos/uploads';
import type { CallResult } from '@/types/calls';
import { useForm, type Form } from '../forms/useForm';

type RequestFormOptions = {
  call: 'postRequest' | 'editRequest';
  initialValues: RequestDraft;
  /** The id is another request's when that one had already replaced the same original. */
  onSaved(draft: RequestDraft, requestId: string): void;
  onError?(error: unknown): void;
};

/** The form behind posting and editing: it stores the photos, then makes the call. */
export function useRequestForm({ call, onSaved, ...options }: RequestFormOptions): Form<RequestDraft> {
  const form: Form<RequestDraft> = useForm({
    ...options,
    schema: requestSchemaKeeping(call === 'editRequest' ? options.initialValues.windowStart : null),
    toInput: inputOf,
    onSubmit: async (input) => {
      const draft = form.values;
      await finishUploads(draft.photos);
      const { alreadyPostedId }: CallResult<'postRequest'> = await callServer(call, input);
      haptics.success();
      onSaved(draft, alreadyPostedId ?? draft.id);
      await releaseLocalCopies(draft.photos);
    },
  });
  return form;
}
