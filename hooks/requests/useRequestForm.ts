import { noop, pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { inputOf, type RequestDraft } from '@/domain/requests/draft';
import { requestSchema, windowSchemaKeeping } from '@/domain/requests/schema';
import { haptics } from '@/lib/device/haptics';
import type { Unsent } from '@/lib/requests/outbox';
import { refusalOf } from '@/lib/server/errors';
import { showError, showToast } from '@/lib/ui/toast';
import { useAutosave } from '../forms/useAutosave';
import { useForm, type Form } from '../forms/useForm';
import { useWake } from '../forms/useWake';
import { useOutbox } from './useOutbox';
import { useLastDoorstep } from './useRequestDraft';
type DraftForm = Form<RequestDraft> & { drop(way: 'discard' | 'forget'): Promise<void> };

/** A view of one draft in the outbox. Its sending goes on if the form is left, and shows again if it is reopened. */
export function useRequestForm(
  { call, draft }: Unsent,
  storedStart: Date | null,
  onSent: (requestId: string) => void,
): DraftForm {
  const { t } = useTranslation();
  const { outbox, sendingIds } = useOutbox();
  const [, rememberDoorstep] = useLastDoorstep();
  useWake(call);

  const form: Form<RequestDraft> = useForm({
    initialValues: draft,
    schema: requestSchema.concat(windowSchemaKeeping(storedStart)),
    toInput: inputOf,
    onSubmit: async (input) => {
      const { values } = form;
      dropWaitingSave();
      const requestId = await outbox.send({ call, draft: values }, input);
      if (!requestId) return;
      haptics.success();
      if (call === 'postRequest') rememberDoorstep(pick(values, ['address', 'location', 'homeId', 'opener']));
      if (requestId !== values.id) showToast(t('refusals.request_already_replaced'));
      onSent(requestId);
    },
    onError: (error) => {
      showError(error);
      if (refusalOf(error) !== 'request_already_posted') return;
      // What was changed since the first try can now only go out as a request of its own.
      const [first, id] = [form.values, randomUUID()];
      form.change({ id });
      void outbox.keep({ call, draft: { ...first, id } }, first.id);
    },
  });
  const { id } = form.values;
  const dropWaitingSave = useAutosave(form.values, (values) => void outbox.keep({ call, draft: values }));

  const onSentEarlier = useEffectEvent(onSent);
  useEffect(() => {
    outbox.inUse.add(id);
    // Whoever started the sending reports its failure.
    outbox.sendingOf(id)?.then((requestId) => requestId && onSentEarlier(requestId), noop);
    return () => void outbox.inUse.delete(id);
  }, [outbox, id]);

  return {
    ...form,
    isSubmitting: form.isSubmitting || sendingIds.includes(id),
    drop: (way) => {
      dropWaitingSave();
      return outbox[way](id);
    },
  };
}
