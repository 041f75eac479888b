import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OnboardingScreen } from '@/features/onboarding/screens/onboarding-screen';
import { useHasProfile } from '@/store/profile';

import { stackRoutes } from './routes';
import { ScreenLayout } from './screen-layout';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const hasProfile = useHasProfile();
  const routes = Object.entries(stackRoutes).filter(([, route]) => hasProfile || route.isOpenWithoutProfile);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      {hasProfile ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
      {/* A change of the key closes every open screen of the group. */}
      <Stack.Group navigationKey={String(hasProfile)}>
        {routes.map(([name, { getScreen, isPremium }]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getScreen}
            layout={({ children }) => <ScreenLayout isPremium={isPremium}>{children}</ScreenLayout>}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
