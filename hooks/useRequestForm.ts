import { inputOf, type RequestDraft } from '@/domain/requests/draft';
import { requestSchema } from '@/domain/requests/schema';
import { callServer } from '@/lib/callServer';
import { haptics } from '@/lib/haptics';
import { finishUploads, releaseLocalCopies } from '@/lib/photos/uploads';
import { useForm, type Form } from './useForm';

type RequestFormOptions = {
  call: 'postRequest' | 'editRequest';
  initialValues: RequestDraft;
  onSaved(draft: RequestDraft): void;
  onError?(error: unknown): void;
};

/** The form behind posting and editing: it stores the photos, then makes the call. */
export function useRequestForm({ call, onSaved, ...options }: RequestFormOptions): Form<RequestDraft> {
  const form: Form<RequestDraft> = useForm({
    ...options,
    schema: requestSchema,
    toInput: inputOf,
    onSubmit: async (input) => {
      const draft = form.values;
      await finishUploads(draft.photos);
      await callServer(call, input);
      haptics.success();
      onSaved(draft);
      await releaseLocalCopies(draft.photos);
    },
  });
  return form;
}
