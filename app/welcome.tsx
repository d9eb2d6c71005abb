import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SafetyLink } from '@/components/safety/SafetyLink';
import { SignInCard } from '@/components/sign-in/SignInCard';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/frame/Logo';
import { AboveKeyboard, ScrollBody } from '@/components/ui/frame/Screen';
import { ScreenToast } from '@/components/ui/overlays/Toast';
import { Text } from '@/components/ui/Text';
import { APP_NAME } from '@/constants/app';
import { SPACE } from '@/constants/theme';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { useTheme } from '@/hooks/ui/useTheme';
import type { ScreenProps } from '@/types/navigation';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  return (
    <LinearGradient colors={[colors.accentTint, colors.page]} locations={[0, 0.5]} style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <AboveKeyboard>
          <ScrollBody>
            <Column gap="lg" style={styles.column}>
              <Column centred gap="sm" style={!isCramped && styles.brand}>
                {!isCramped && <Logo size={80} />}
                <Text variant="brand" heading={1} centred maxFontSizeMultiplier={1.2}>
                  {APP_NAME}
                </Text>
                {!isCramped && (
                  <Text variant="input" color="onQuiet" centred>
                    {t('account.tagline')}
                  </Text>
                )}
              </Column>
              <SignInCard />
              <SafetyLink />
              <Button
                variant="link"
                icon="help-circle"
                label={t('legal.help.link')}
                onPress={() => navigation.navigate('Help')}
              />
            </Column>
          </ScrollBody>
          <ScreenToast />
        </AboveKeyboard>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: 440, paddingHorizontal: SPACE.xs },
  brand: { paddingTop: 40, paddingBottom: SPACE.sm },
});
