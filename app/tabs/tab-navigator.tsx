import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AfterFirstScreen } from '@/components/storage/AfterFirstScreen';
import { KeptOffline } from '@/components/storage/KeptOffline';
import { TabBar, TabPane } from '@/components/ui/frame/TabBar';
import { ScreenToast } from '@/components/ui/overlays/Toast';
import { useAccount } from '@/hooks/accounts/useAccount';
import type { TabRoutes } from '@/types/navigation';
import { AccountScreen } from './account';
import { FavouritesScreen } from './favourites';
import { FindScreen } from './find';
import { JobsScreen } from './jobs';
import { MyApplicationsScreen } from './my-applications';
import { OwnProfileScreen } from './own-profile';
import { RequestsScreen } from './requests';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { role } = useAccount();
  return (
    <>
      <AfterFirstScreen>
        <KeptOffline />
      </AfterFirstScreen>
      <Tab.Navigator
        tabBar={(props) => (
          <>
            <ScreenToast />
            <TabBar {...props} />
          </>
        )}
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => <TabPane {...props} />}
      >
        {role === 'household' ? (
          <>
            <Tab.Screen name="Find" getComponent={() => FindScreen} />
            <Tab.Screen name="Requests" getComponent={() => RequestsScreen} />
            <Tab.Screen name="Favourites" getComponent={() => FavouritesScreen} />
          </>
        ) : (
          <>
            <Tab.Screen name="Jobs" getComponent={() => JobsScreen} />

            <Tab.Screen name="MyApplications" getComponent={() => MyApplicationsScreen} />
            <Tab.Screen name="Profile" getComponent={() => OwnProfileScreen} />
          </>
        )}
        <Tab.Screen name="Account" getComponent={() => AccountScreen} />
      </Tab.Navigator>
    </>
  );
}
