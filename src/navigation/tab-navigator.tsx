import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';
import { useTheme } from '@/theme';

import { tabRoutes } from './routes';
import { ScreenLayout } from './screen-layout';
import { TabPreloader } from './tab-preloader';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      layout={({ navigation, children }) => (
        <>
          {children}
          <TabPreloader navigation={navigation} />
        </>
      )}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        // In the browser, keeps a screen's elements from inheriting the value that changes with each tab switch.
        sceneStyle: { pointerEvents: 'auto' },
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
          layout={({ children }) => (
            <ScreenLayout isTab isPremium={isPremium}>
              {children}
            </ScreenLayout>
          )}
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
