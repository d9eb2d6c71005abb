import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { formatIdentifier } from '@/domain/accounts/identifiers';
import { useAndroidBack } from '@/hooks/ui/useAndroidBack';
import { useSignIn } from '@/hooks/accounts/useSignIn';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { setLanguage, useLanguage } from '@/lib/accounts/language';
import { settings } from '@/lib/settings';
import { CodeForm } from './CodeForm';
import { IdentifierForm } from './IdentifierForm';
import { SignUpForm } from './SignUpForm';

export function SignInCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCramped = useIsCramped();
  const { step, identifier, code, lapsed, awaitCode, startOver, verify } = useSignIn();
  useAndroidBack(step === 'code' ? startOver : null);

  return (
    <Card style={[styles.card, isCramped && styles.cramped]}>
      <Text variant="detailTitle" color="primary" heading={2} centred aria-live="polite">
        {t(`account.${step}.title`)}
      </Text>
      {step === 'identifier' && (
        <>
          <IdentifierForm
            only={settings.smsSignIn ? undefined : 'email'}
            initial={formatIdentifier(identifier)}
            onSent={awaitCode}
          />
          <Button
            variant="link"
            icon="globe"
            label={t('common.otherLanguage')}
            onPress={() => setLanguage(language === 'ro' ? 'en' : 'ro')}
          />
        </>
      )}
      {step === 'code' && (
        <CodeForm
          identifier={identifier}
          earlierFailure={lapsed?.failure}
          onCode={verify}
          onBack={startOver}
        />
      )}
      {step === 'signUp' && (
        <SignUpForm identifier={identifier} code={code} onSignUp={verify} onBack={startOver} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, paddingBottom: SPACE.sm, borderRadius: RADIUS.signIn },
  cramped: { paddingHorizontal: SPACE.sm },
});
