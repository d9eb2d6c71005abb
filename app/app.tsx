import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from '@/components/ui/overlays/Overlays';
import { COLUMN_WIDTH } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { syncAccount } from '@/lib/accounts/accountSync';
import { useSession } from '@/lib/accounts/session';
import { startCrashReports } from '@/lib/crashReports';
import { syncClock } from '@/lib/server/clock';
import { syncConnection } from '@/lib/server/connection';
import { allowServer, onceServerAllowed } from '@/lib/server/gate';
import { syncRelease } from '@/lib/server/release';
import { afterFirstScreen } from '@/lib/ui/firstScreen';
import { i18n } from '@/locales';
import { AccountScope } from './account-scope';
import { CrashBoundary } from './crash-boundary';
import { Navigator } from './navigator';
import './run-at-start';

/** Without them the account's data would not be read until the window was measured. Nothing is drawn that soon. */
const INITIAL_METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

void preventAutoHideAsync();

export function App(): ReactElement | null {
  const styles = useStyles();
  const [hasFonts, fontError] = useFonts({
    Inter_400Regular,
    Inter_700Bold,
    Inter_800ExtraBold,
    ...Feather.font,
  });
  const { account, isRestored } = useSession();

  useEffect(() => syncConnection(), []);
  useEffect(() => (isRestored ? onceServerAllowed(syncAccount) : undefined), [isRestored]);
  useEffect(() => afterFirstScreen(syncRelease), []);
  useEffect(() => afterFirstScreen(syncClock), []);
  useEffect(() => afterFirstScreen(startCrashReports), []);
  // The navigator allows it sooner than this, unless the app starts in the background and draws nothing.
  useEffect(() => afterFirstScreen(allowServer), []);

  if (!isRestored) return null;
  return (
    <View style={styles.window}>
      <SafeAreaProvider initialMetrics={INITIAL_METRICS}>
        <I18nextProvider i18n={i18n}>
          <StatusBar style="auto" />
          <View role="main" style={styles.column}>
            <CrashBoundary>
              <AccountScope key={account?.id} account={account}>
                {(hasFonts || fontError !== null) && <Navigator account={account} />}
              </AccountScope>
            </CrashBoundary>
          </View>
          <Overlays sheetId={null} />
        </I18nextProvider>
      </SafeAreaProvider>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.quiet },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    backgroundColor: colors.page,
  },
}));
