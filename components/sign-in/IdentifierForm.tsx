import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CODE } from '@/constants/signIn';
import { identifierField } from '@/domain/accounts/identifiers';
import { requestCodeSchema } from '@/domain/accounts/schema';
import { useSignInForm } from '@/hooks/accounts/useSignInForm';
import { askForCode } from '@/lib/accounts/askForCode';
import { useLanguage } from '@/lib/accounts/language';
import type { IdentifierKind } from '@/types/user';
import { TextField } from '../ui/forms/TextField';
import { useSheetGuard } from '../ui/overlays/Sheet';
import { SubmitOrRetry } from './SubmitOrRetry';

type IdentifierFormProps = { only?: IdentifierKind; initial?: string; onSent(identifier: string): void };

const KEYBOARDS = {
  either: { inputMode: 'email', autoComplete: 'username' },
  email: { inputMode: 'email', autoComplete: 'email' },
  provedPhone: { inputMode: 'tel', autoComplete: 'tel' },
} as const;

export function IdentifierForm({ only, initial = '', onSent }: IdentifierFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const identifier = identifierField(only);
  const form = useSignInForm({
    initialValues: { identifier: initial },
    schema: requestCodeSchema.shape({ identifier }),
    toInput: (values) => ({ ...values, language }),
    onSubmit: async (input) => {
      await askForCode(input.identifier, language);
      onSent(input.identifier);
    },
  });
  useSheetGuard(form.isDirty);
  const kind = only ?? 'either';
  const typed = form.values.identifier;

  return (
    <>
      <TextField
        {...form.field('identifier')}
        {...KEYBOARDS[kind]}
        label={t(`account.identifier.${kind}.label`)}
        placeholder={t(`account.identifier.${kind}.placeholder`)}
        hint={t('account.identifier.hint', { digits: CODE.digits })}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitOrRetry label={t('account.identifier.send')} form={form} />
      {/* A code can arrive though its reply was lost, or the app was closed to read it. */}
      {identifier.isValidSync(typed) && (
        <Button
          variant="link"
          label={t('account.identifier.haveCode')}
          onPress={() => onSent(identifier.cast(typed))}
        />
      )}
    </>
  );
}
