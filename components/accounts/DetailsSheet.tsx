import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/overlays/Sheet';
import { accountDetailsSchema } from '@/domain/accounts/schema';
import { formatPhone } from '@/domain/input/phones';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useForm } from '@/hooks/forms/useForm';
import { useStoredValues } from '@/hooks/forms/useStoredValues';
import { callServer } from '@/lib/server/callServer';
import { showToast } from '@/lib/ui/toast';
import { ContactPhoneField, NameField } from './DetailFields';

export function DetailsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { role, displayName, phone } = useAccount();
  const stored = { displayName, phone: formatPhone(phone) };
  const form = useForm({
    initialValues: stored,
    schema: accountDetailsSchema,
    onSubmit: async (details) => {
      await callServer('updateAccount', details);
      onClose();
      showToast(t('account.details.saved'));
    },
  });
  useStoredValues(form, stored);
  const save = (
    <Button grow variant="accent" label={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
  );
  return (
    <Sheet title={t('account.details.title')} hasUnsavedWork={form.isDirty} onClose={onClose} actions={save}>
      <NameField {...form.field('displayName')} of={role} />
      <ContactPhoneField {...form.field('phone')} of={role} />
    </Sheet>
  );
}
