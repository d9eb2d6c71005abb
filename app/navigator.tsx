import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide } from 'expo-splash-screen';
import { useState, type ReactElement } from 'react';
import { DeviceAlerts } from '@/components/alerts/DeviceAlerts';
import { InboxBell } from '@/components/alerts/InboxBell';
import { AppHeader, BellContext } from '@/components/ui/frame/AppHeader';
import { APP_NAME, APP_SCHEME } from '@/constants/app';
import { useTheme } from '@/hooks/ui/useTheme';
import { allowServerOnceDrawn } from '@/lib/server/gate';
import { useIsOutdated } from '@/lib/server/release';
import { screenDrawn } from '@/lib/ui/firstScreen';
import { showToast } from '@/lib/ui/toast';
import { i18n } from '@/locales';
import type { StackRoutes } from '@/types/navigation';
import type { Role, User } from '@/types/user';
import { forgetLink, LINKS, pathOf, screenAt, stateAt, takeOpeningPath, watchLinks } from './opening-link';
import { OutdatedScreen } from './outdated';
import { RestrictedScreen } from './restricted';
import { BlockedScreen } from './stack/blocked';
import { ConversationScreen } from './stack/conversation';
import { FiguresScreen } from './stack/figures';
import { HelpScreen } from './stack/help';
import { ServiceBookScreen } from './stack/home';
import { HomeEditorScreen } from './stack/home-editor';
import { HomesScreen } from './stack/homes';
import { InboxScreen } from './stack/inbox';
import { InstallerProfileScreen } from './stack/installer-profile';
import { JobDetailScreen } from './stack/job-detail';
import { LegalScreen } from './stack/legal';
import { MarketScreen } from './stack/market';
import { ModerationScreen } from './stack/moderation';
import { ModerationNoticeScreen } from './stack/moderation-notice';
import { MyReviewsScreen } from './stack/my-reviews';
import { NewRequestScreen } from './stack/new-request';
import { ProfileEditorScreen } from './stack/profile-editor';
import { RequestDetailScreen } from './stack/request-detail';
import { SafetyScreen } from './stack/safety';
import { TabNavigator } from './tabs/tab-navigator';
import { WelcomeScreen } from './welcome';

const Stack = createNativeStackNavigator<StackRoutes>();

/** A pushed screen draws its own header, with its title. */
const WITH_WORDMARK = { headerShown: true, header: (): ReactElement => <AppHeader /> };

/** The screens that only one role has, below. */
const ROLE_OF_SCREEN: Partial<Record<string, Role>> = {
  NewRequest: 'household',
  BookCheck: 'household',
  Homes: 'household',
  Home: 'household',
  HomeEditor: 'household',
  RequestDetail: 'household',
  JobDetail: 'installer',
  ProfileEditor: 'installer',
  MyReviews: 'installer',
  Figures: 'installer',
} satisfies Partial<Record<keyof StackRoutes, Role>>;

/** Whether a link is for the other role, in which case this says so. */
function turnsAway(account: User | null, path: string): boolean {
  const role = ROLE_OF_SCREEN[screenAt(path) ?? ''];
  if (!account || !role || role === account.role) return false;
  showToast(i18n.t(`alerts.otherRole.${role}`));
  return true;
}

export function Navigator({ account }: { account: User | null }): ReactElement {
  const { colors, scheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.heading,
      border: colors.border,
      notification: colors.accent,
    },
  };
  const home = account ? 'Tabs' : 'Welcome';
  const linking: LinkingOptions<StackRoutes> = {
    prefixes: [`${APP_SCHEME}://`],
    subscribe: (follow) => watchLinks((url) => turnsAway(account, pathOf(url)) || follow(url)),
    config: LINKS[home],
    getStateFromPath: stateAt,
  };
  const [openingPath] = useState(takeOpeningPath);
  const [initialState] = useState(() => stateAt(openingPath, linking.config) ?? { routes: [{ name: home }] });
  const isOutdated = useIsOutdated();
  // A suspended account, like an outdated app, keeps only the explanation and the pages that anyone may read.
  const member = isOutdated || account?.suspension ? null : account;

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      onReady={() => {
        if (account) forgetLink();
        turnsAway(account, openingPath);
        hide();
        allowServerOnceDrawn();
        screenDrawn();
      }}
      documentTitle={{ formatter: () => APP_NAME }}
    >
      <BellContext value={member && <InboxBell />}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isOutdated ? (
            <Stack.Screen name={home} getComponent={() => OutdatedScreen} options={WITH_WORDMARK} />
          ) : account ? (
            <Stack.Screen
              name="Tabs"
              getComponent={() => (member ? TabNavigator : RestrictedScreen)}
              options={WITH_WORDMARK}
            />
          ) : (
            <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
          )}
          {member && (
            <>
              <Stack.Screen name="InstallerProfile" getComponent={() => InstallerProfileScreen} />
              <Stack.Screen name="Inbox" getComponent={() => InboxScreen} />
              <Stack.Screen name="Blocked" getComponent={() => BlockedScreen} />
              <Stack.Screen name="Conversation" getComponent={() => ConversationScreen} />
              <Stack.Screen name="ModerationNotice" getComponent={() => ModerationNoticeScreen} />
            </>
          )}
          {member?.role === 'household' && (
            <>
              <Stack.Screen name="NewRequest" getComponent={() => NewRequestScreen} />
              <Stack.Screen name="BookCheck" getComponent={() => NewRequestScreen} />
              <Stack.Screen name="Homes" getComponent={() => HomesScreen} />
              <Stack.Screen name="Home" getComponent={() => ServiceBookScreen} />
              <Stack.Screen name="HomeEditor" getComponent={() => HomeEditorScreen} />
              <Stack.Screen name="RequestDetail" getComponent={() => RequestDetailScreen} />
            </>
          )}
          {member?.role === 'installer' && (
            <>
              <Stack.Screen name="JobDetail" getComponent={() => JobDetailScreen} />
              <Stack.Screen name="ProfileEditor" getComponent={() => ProfileEditorScreen} />
              <Stack.Screen name="MyReviews" getComponent={() => MyReviewsScreen} />
              <Stack.Screen name="Figures" getComponent={() => FiguresScreen} />
            </>
          )}
          {member?.moderator && <Stack.Screen name="Moderation" getComponent={() => ModerationScreen} />}
          {member?.moderator && <Stack.Screen name="Market" getComponent={() => MarketScreen} />}
          <Stack.Screen name="Safety" getComponent={() => SafetyScreen} />
          <Stack.Screen name="Help" getComponent={() => HelpScreen} />
          <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
        </Stack.Navigator>
      </BellContext>
      {member && <DeviceAlerts />}
    </NavigationContainer>
  );
}
