import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabBar, TabPane } from '@/components/ui/frame/TabBar';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useStoredFavourites } from '@/hooks/favourites/useFavourites';
import { useRequestsUnderWay } from '@/hooks/requests/useOwnRequests';
import { useOpenVisits } from '@/hooks/visits/useOpenVisits';
import type { TabRoutes } from '@/types/navigation';
import { AccountScreen } from './account';
import { FavouritesScreen } from './favourites';
import { FindScreen } from './find';
import { JobsScreen } from './jobs';
import { MyApplicationsScreen } from './my-applications';
import { OwnProfileScreen } from './own-profile';
import { RequestsScreen } from './requests';

const Tab = createBottomTabNavigator<TabRoutes>();

/** Keeps favourites and chosen installers callable offline, even if their tabs are never opened. */
function KnownNumbers(): null {
  useStoredFavourites();
  useRequestsUnderWay();
  useOpenVisits();
  return null;
}

export function TabNavigator(): ReactElement {
  const { role } = useAccount();
  return (
    <>
      {role === 'household' && <KnownNumbers />}
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => <TabPane {...props} />}
      >
        {role === 'household' ? (
          <>
            <Tab.Screen name="Find" component={FindScreen} />
            <Tab.Screen name="Requests" component={RequestsScreen} />
            <Tab.Screen name="Favourites" component={FavouritesScreen} />
          </>
        ) : (
          <>
            <Tab.Screen name="Jobs" component={JobsScreen} />
            {/* Mounted from the start, as it keeps accepted jobs' addresses ready for offline use. */}
            <Tab.Screen name="MyApplications" component={MyApplicationsScreen} options={{ lazy: false }} />
            <Tab.Screen name="Profile" component={OwnProfileScreen} />
          </>
        )}
        <Tab.Screen name="Account" component={AccountScreen} />
      </Tab.Navigator>
    </>
  );
}
