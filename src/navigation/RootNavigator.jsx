import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import { getLayoutDirection, OverlayHost } from '../components';
import { useServices } from '../hooks';
import { colors } from '../theme';
import { getScreens, WARD_SCREENS } from './screenGroups';
import { useLinking } from './useLinking';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.surface } };
const EXPIRED_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

const renderScreens = screens =>
  Object.entries(screens).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      getId={({ params }) => params?.chatId}
    />
  ));

export function RootNavigator() {
  const { session, navigationRef } = useServices();
  const { account, isExpired } = useStore(session.store);
  const { key, screens } = getScreens(account);
  const wardIds = account?.wards.map(ward => ward.profileId).join();
  const linking = useLinking(screens);

  return (
    <NavigationContainer
      // Deleting the account can expire the session first, and must still end on Welcome.
      key={isExpired ? 'expired' : key}
      ref={navigationRef}
      theme={THEME}
      direction={getLayoutDirection()}
      linking={linking}
      initialState={isExpired ? EXPIRED_STATE : undefined}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {renderScreens(screens)}
          {/* The key closes an open thread as soon as a ward revokes her wali. */}
          {wardIds ? (
            <Stack.Group navigationKey={wardIds}>{renderScreens(WARD_SCREENS)}</Stack.Group>
          ) : null}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
