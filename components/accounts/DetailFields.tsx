import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../ui/forms/TextField';
import type { Role } from '@/types/user';

type DetailFieldProps = {
  /** Decides what the hint says of who sees it. */
  of: Role | null;
  value: string;
  error: string | undefined;
  onChange(value: string): void;
};

export function NameField({ of, ...field }: DetailFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      required
      label={t('account.details.name')}
      hint={of ? t(`account.details.nameHint.${of}`) : undefined}
      autoCapitalize="words"
      autoComplete="name"
    />
  );
}

export function ContactPhoneField({ of, ...field }: DetailFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      required
      label={t('account.details.phone')}
      hint={of ? t(`account.details.phoneHint.${of}`) : undefined}
      placeholder={t('account.identifier.provedPhone.placeholder')}
      inputMode="tel"
      autoComplete="tel"
    />
  );
}
