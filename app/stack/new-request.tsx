import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AgainForm, CheckForm, VisitForm, WarrantyForm } from '@/components/hiring/FilledForms';
import { FormFromRequest } from '@/components/requests/FormFromRequest';
import { RequestForm } from '@/components/requests/RequestForm';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import { AGREEMENTS } from '@/constants/requests';
import { agreedTiming, onlyFor, type Filling } from '@/domain/homes/fillings';
import { forEveryone } from '@/domain/requests/draft';
import { windowToTryAgain } from '@/domain/requests/window';
import { serverNow } from '@/lib/server/clock';
import type { ScreenProps, StackRoutes } from '@/types/navigation';
import type { ServiceRequest } from '@/types/request';

type Params = NonNullable<StackRoutes['NewRequest']> & Partial<StackRoutes['BookCheck']>;

function FormFor({ params, onSaved }: { params: Params; onSaved(requestId: string): void }): ReactElement {
  const { installerId, editId, copyId, draftId, checkId, againId, warrantyId, only, sought } = params;
  const originalId = editId ?? copyId;
  const agreed = AGREEMENTS.find((one) => one === params.agreed);

  const change = (request: ServiceRequest): Filling | undefined => {
    const now = serverNow();
    if (params.widen) return { ...forEveryone(request), ...windowToTryAgain(request, now), purpose: 'widen' };
    return (
      agreed && {
        ...onlyFor(installerId ?? null),
        ...agreedTiming(agreed, now),
        purpose: `${agreed} ${installerId}`,
      }
    );
  };

  if (originalId)
    return (
      <FormFromRequest
        requestId={originalId}
        change={change}
        call={editId ? 'editRequest' : 'postRequest'}
        onSaved={onSaved}
      />
    );
  if (checkId) return <CheckForm checkId={checkId} onSaved={onSaved} />;
  if (againId) return <AgainForm requestId={againId} onSaved={onSaved} />;
  if (warrantyId) return <WarrantyForm entryId={warrantyId} onSaved={onSaved} />;
  if (installerId && (only || agreed)) return <VisitForm {...{ installerId, sought, agreed, onSaved }} />;
  return <RequestForm call="postRequest" draftId={draftId} installerId={installerId} onSaved={onSaved} />;
}

export function NewRequestScreen({
  navigation,
  route,
}: ScreenProps<'NewRequest' | 'BookCheck'>): ReactElement {
  const { t } = useTranslation();
  const params: Params = route.params ?? {};

  const showRequest = (requestId: string): void => {
    // On a weak signal the person may have moved on before the answer came.
    if (navigation.isFocused()) navigation.popTo('RequestDetail', { requestId });
  };

  return (
    <Screen title={t(params.editId ? 'requests.form.editTitle' : 'requests.form.newTitle')}>
      <ScrollBody>
        {/* A reminder or a link that is opened over the form starts its own request. */}
        <FormFor key={JSON.stringify(params)} params={params} onSaved={showRequest} />
      </ScrollBody>
    </Screen>
  );
}
