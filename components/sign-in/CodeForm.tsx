import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CODE } from '@/constants/signIn';
import { FONTS, TYPE } from '@/constants/theme';
import { formatIdentifier, identifierKind } from '@/domain/accounts/identifiers';
import { needsNewCode } from '@/domain/accounts/oneTimeCodes';
import { isWholeCode, proofSchema, readCode } from '@/domain/accounts/schema';
import { useSignInForm } from '@/hooks/accounts/useSignInForm';
import { useCodeInDoubt } from '@/lib/accounts/askForCode';
import { refusalOf } from '@/lib/server/errors';
import { TextField } from '../ui/forms/TextField';
import { Notice } from '../ui/Notice';
import { ResendButton } from './ResendButton';
import { SubmitOrRetry } from './SubmitOrRetry';

type CodeFormProps = {
  identifier: string;
  earlierFailure?: unknown;
  onCode(code: string): Promise<void>;
  onBack(): void;
};

export function CodeForm({ identifier, earlierFailure, onCode, onBack }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const kind = identifierKind(identifier);
  const isInDoubt = useCodeInDoubt((doubt) => doubt.identifier === identifier);
  const blank = { identifier, code: '' };
  const form = useSignInForm(
    { initialValues: blank, schema: proofSchema, onSubmit: ({ code }) => onCode(code) },
    earlierFailure,
  );
  const code = form.field('code');

  const submit = useEffectEvent(() => form.submit());
  useEffect(() => {
    if (isWholeCode(code.value)) submit();
  }, [code.value]);

  const clear = (): void => {
    form.reset(blank);
    form.setFailure(null);
  };

  return (
    <>
      {isInDoubt ? (
        <Notice
          announced
          tone="warning"
          message={t('account.code.accountsOnly', { identifier: formatIdentifier(identifier) })}
        />
      ) : (
        <Column accessible gap="none">
          <Text centred>{t(`account.code.sentTo.${kind}`)}</Text>
          <Text variant="section" centred>
            {formatIdentifier(identifier)}
          </Text>
        </Column>
      )}
      <TextField
        {...code}
        onChange={(typed) => code.onChange(readCode(typed))}
        label={t('account.code.label', { digits: CODE.digits })}
        hint={t(`account.code.hint.${kind}`, { minutes: CODE.minutes })}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onSubmitEditing={form.submit}
        style={styles.digits}
      />
      <SubmitOrRetry label={t('account.code.confirm')} form={form} />
      <ResendButton
        identifier={identifier}
        skipsWait={needsNewCode(refusalOf(form.failure))}
        onSent={clear}
      />
      <Button variant="link" icon="arrow-left" label={t(`account.code.change.${kind}`)} onPress={onBack} />
    </>
  );
}

const styles = StyleSheet.create({
  digits: {
    fontFamily: FONTS.bold,
    fontSize: TYPE.screenTitle.fontSize,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
