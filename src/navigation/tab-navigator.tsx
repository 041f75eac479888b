import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';
import { PremiumGate } from '@/features/subscription/components/premium-gate';
import { useTheme } from '@/theme';

import { tabRoutes } from './routes';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      }}
    >
      {Object.entries(tabRoutes).map(([name, { getScreen, isPremium, icon, focusedIcon }]) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getScreen}
          layout={isPremium ? ({ children }) => <PremiumGate isTab>{children}</PremiumGate> : undefined}
          options={{
            tabBarAccessibilityLabel: `${name} tab`,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? focusedIcon : icon} size={24} color={focused ? 'accent' : 'textMuted'} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="label"
                weight="semibold"
                color={focused ? 'accent' : 'textMuted'}
                maxFontSizeMultiplier={1}
                style={{ fontSize: 11, marginHorizontal: -4 }}
              >
                {name}
              </Text>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
