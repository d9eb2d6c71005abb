import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFromRequest } from '@/components/requests/FormFromRequest';
import { RequestForm } from '@/components/requests/RequestForm';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import type { ScreenProps } from '@/types/navigation';

export function NewRequestScreen({ navigation, route }: ScreenProps<'NewRequest'>): ReactElement {
  const { t } = useTranslation();
  const { installerId, editId, copyId, draftId } = route.params ?? {};
  const originalId = editId ?? copyId;

  const showRequest = (requestId: string): void => {
    // On a weak signal the person may have moved on before the answer came.
    if (navigation.isFocused()) navigation.popTo('RequestDetail', { requestId });
  };

  return (
    <Screen title={t(editId ? 'requests.form.editTitle' : 'requests.form.newTitle')}>
      <ScrollBody>
        {originalId ? (
          <FormFromRequest
            requestId={originalId}
            call={editId ? 'editRequest' : 'postRequest'}
            onSaved={showRequest}
          />
        ) : (
          <RequestForm call="postRequest" draftId={draftId} installerId={installerId} onSaved={showRequest} />
        )}
      </ScrollBody>
    </Screen>
  );
}
