import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Fragment } from 'react';
import { Chats } from '../features/chats/screens/Chats';
import { Discover } from '../features/discover/screens/Discover';
import { Explore } from '../features/explore/screens/Explore';
import { Interests } from '../features/interests/screens/Interests';
import { Profile } from '../features/profile/screens/Profile';
import { TakenDown } from '../features/profile/screens/TakenDown';
import { useActiveProfile } from '../features/session';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const TAB_SCREENS = { Discover, Explore, Interests, Chats, Profile };

/** The key gives each profile its own screen state, so a switch mixes nothing. */
function ProfileBoundary({ children }) {
  const profile = useActiveProfile();
  return profile.isTakenDown ? (
    <TakenDown profile={profile} />
  ) : (
    <Fragment key={profile.id}>{children}</Fragment>
  );
}

export const Tabs = () => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={({ children }) => <ProfileBoundary>{children}</ProfileBoundary>}
    tabBar={props => <TabBar {...props} />}
  >
    {Object.entries(TAB_SCREENS).map(([name, component]) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
);
