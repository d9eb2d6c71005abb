import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { checkInput } from '@/domain/input/fields';
import { draftToReplace, inputOf } from '@/domain/requests/draft';
import { requestSchema } from '@/domain/requests/schema';
import { haptics } from '@/lib/device/haptics';
import { callServer } from '@/lib/server/callServer';
import { serverNow } from '@/lib/server/clock';
import { contactRef } from '@/lib/server/collections';
import { readDocument } from '@/lib/server/documents';
import { showToast } from '@/lib/ui/toast';
import type { ServiceRequest } from '@/types/request';
import { useAction, type Action } from '../forms/useAction';

/** Posts a request again with no form, and opens the new one. */
export function useFindAnother(request: ServiceRequest): Action<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useAction(async () => {
    const contact = await readDocument(contactRef(request.id));
    const now = serverNow();
    const draft = draftToReplace({ request, contact }, randomUUID(), now);
    const { alreadyPostedId } = await callServer(
      'postRequest',
      checkInput(requestSchema, inputOf(draft), now),
    );
    haptics.success();
    if (alreadyPostedId) showToast(t('refusals.request_already_replaced'));
    // On a weak signal the person may have moved on before the answer came.
    if (navigation.isFocused())
      navigation.dispatch(StackActions.push('RequestDetail', { requestId: alreadyPostedId ?? draft.id }));
  });
}
