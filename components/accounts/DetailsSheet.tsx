import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_DETAILS_SCHEMAS } from '@/domain/accounts/schema';
import { formatPhone } from '@/domain/input/phones';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useForm } from '@/hooks/forms/useForm';
import { useStoredValues } from '@/hooks/forms/useStoredValues';
import { callServer } from '@/lib/server/callServer';
import { showToast } from '@/lib/ui/toast';
import { FormSheet } from '../ui/overlays/FormSheet';
import { ContactPhoneField, NameField } from './DetailFields';

export function DetailsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { role, displayName, phone } = useAccount();
  const stored = { displayName, phone: formatPhone(phone) };
  const form = useForm({
    initialValues: stored,
    schema: ACCOUNT_DETAILS_SCHEMAS[role],
    onSubmit: async (details) => {
      await callServer('updateAccount', details);
      onClose();
      showToast(t('account.details.saved'));
    },
  });
  useStoredValues(form, stored);
  return (
    <FormSheet
      title={t('account.details.title')}
      form={form}
      onClose={onClose}
      submitLabel={t('common.save')}
    >
      <NameField {...form.field('displayName')} of={role} />
      <ContactPhoneField {...form.field('phone')} of={role} />
    </FormSheet>
  );
}
