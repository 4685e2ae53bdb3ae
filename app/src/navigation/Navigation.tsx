import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useColors } from '../ui/theme/ThemeProvider.tsx';
import { navigationRef, TAB_ROOTS, type TabParams } from './routes.ts';
import { TabBar } from './TabBar.tsx';
import { TabStack } from './TabStack.tsx';

const Tab = createBottomTabNavigator<TabParams>();

export function Navigation({ onReady }: { onReady?: () => void }): ReactElement {
  const { background, card, text, line, accent } = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { background, card, text, border: line, primary: accent, notification: accent },
    }),
    [background, card, text, line, accent],
  );
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }} onReady={onReady}>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TAB_ROOTS.map((root) => (
          <Tab.Screen key={root} name={`${root}Tab`}>
            {() => <TabStack root={root} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
