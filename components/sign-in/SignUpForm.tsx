import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ROLES } from '@/constants/signIn';
import { formatIdentifier, identifierKind, needsContactPhone } from '@/domain/accounts/identifiers';
import { verifyCodeSchema } from '@/domain/accounts/schema';
import { useSignInForm } from '@/hooks/accounts/useSignInForm';
import { askToDiscard } from '@/hooks/forms/useUnsavedGuard';
import { useAndroidBack } from '@/hooks/ui/useAndroidBack';
import { settings } from '@/lib/settings';
import { hideToast } from '@/lib/ui/toast';
import type { Role, SignUp } from '@/types/user';
import { ContactPhoneField, NameField } from '../accounts/DetailFields';
import { ChoiceCard } from '../ui/forms/ChoiceCard';
import { Field, FieldError } from '../ui/forms/Field';
import { Notice } from '../ui/Notice';
import { SubmitOrRetry } from './SubmitOrRetry';

type SignUpFormProps = {
  identifier: string;
  code: string;
  onSignUp(code: string, signUp?: SignUp): Promise<void>;
  onBack(): void;
};

const ROLE_ICONS = { household: 'home', installer: 'tool' } as const;

export function SignUpForm({ identifier, code, onSignUp, onBack }: SignUpFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSignInForm({
    initialValues: { role: null as Role | null, displayName: '', phone: '', acceptsTerms: false },
    schema: verifyCodeSchema,
    toInput: (signUp) => ({ identifier, code, signUp }),
    onSubmit: ({ signUp }) => onSignUp(code, signUp ?? undefined),
  });
  const { role, acceptsTerms } = form.values;
  const [roleError, termsError] = [form.errorOf('signUp.role'), form.errorOf('signUp.acceptsTerms')];
  const leave = async (): Promise<void> => {
    if (!form.isDirty || (await askToDiscard())) onBack();
  };
  useAndroidBack(leave);
  const kind = identifierKind(identifier);

  return (
    <>
      <Notice
        tone="info"
        title={t('account.signUp.noAccount', { identifier: formatIdentifier(identifier) })}
        message={settings.smsSignIn ? t(`account.signUp.usedOther.${kind}`) : undefined}
      >
        {settings.smsSignIn && (
          <Button small variant="outline" label={t(`account.signUp.useOther.${kind}`)} onPress={leave} />
        )}
      </Notice>
      <Field required label={t('account.signUp.role')} hint={t('account.signUp.roleHint')} error={roleError}>
        <Column role="radiogroup" aria-label={t('account.signUp.role')} gap="sm">
          {ROLES.map((choice) => (
            <ChoiceCard
              key={choice}
              icon={ROLE_ICONS[choice]}
              label={t(`account.roles.${choice}.name`)}
              hint={t(`account.roles.${choice}.hint`)}
              selected={choice === role}
              invalid={Boolean(roleError)}
              onPress={() => form.change({ role: choice })}
            />
          ))}
        </Column>
      </Field>
      <NameField {...form.field('displayName')} error={form.errorOf('signUp.displayName')} of={role} />
      {needsContactPhone(identifier) && (
        <ContactPhoneField {...form.field('phone')} error={form.errorOf('signUp.phone')} of={role} />
      )}
      <Column gap="xs">
        <ChoiceCard
          role="checkbox"
          label={t('account.signUp.acceptsTerms')}
          selected={acceptsTerms}
          invalid={Boolean(termsError)}
          onPress={() => form.change({ acceptsTerms: !acceptsTerms })}
        />
        <FieldError message={termsError} />
        <Row wrap centred gap="none">
          {(['terms', 'privacy'] as const).map((page) => (
            <Button
              key={page}
              variant="link"
              label={t(`legal.${page}.title`)}
              onPress={() => {
                hideToast();
                navigation.navigate('Legal', { page });
              }}
            />
          ))}
        </Row>
      </Column>
      <SubmitOrRetry label={t('account.signUp.submit')} form={form} />
      <Button variant="link" icon="arrow-left" label={t(`account.code.change.${kind}`)} onPress={leave} />
    </>
  );
}
