import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LENGTH } from '@/constants/limits';
import { greetingSchema } from '@/domain/applications/schema';
import { useApplying } from '@/hooks/applications/useApplicationActions';
import { useForm } from '@/hooks/forms/useForm';
import { TextField } from '../ui/forms/TextField';
import { FormSheet } from '../ui/overlays/FormSheet';

export function GreetingSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { greeting, saveGreeting } = useApplying();
  const form = useForm({
    schema: greetingSchema,
    initialValues: { greeting },
    onSubmit: async (clean) => {
      saveGreeting(clean.greeting);
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('prices.greeting.title')}
      form={form}
      onClose={onClose}
      submitLabel={t('common.save')}
    >
      <TextField
        multiline
        label={t('prices.greeting.label')}
        hint={t('prices.greeting.hint')}
        placeholder={t('prices.greeting.example')}
        limit={TEXT_LENGTH.applicationMessage.max}
        {...form.field('greeting')}
      />
    </FormSheet>
  );
}
