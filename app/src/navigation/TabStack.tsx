import { useIsFocused, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  useLayoutEffect,
  useMemo,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createObservable } from '../state/observable.ts';
import { ScreenFocusContext } from '../state/screen-focus.ts';
import { ScreenFrameContext } from '../ui/screen/screen-frame.ts';
import type { ScreenName, TabRoot } from './routes.ts';
import { SCREENS } from './screens.ts';
import { TAB_BAR_HEIGHT } from './TabBar.tsx';

const Stack = createNativeStackNavigator();

/** From iOS 26, a swipe anywhere goes back by default, which conflicts with the calendar's and the gallery's swipes. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const SCREEN_ELEMENTS = Object.entries(SCREENS).map(([name, { getComponent }]) => (
  <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
));

function ScreenContexts({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  const [focus] = useState(() => createObservable(isFocused));
  useLayoutEffect(() => focus.setValue(isFocused), [focus, isFocused]);

  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === route.key);
  const bottomInset =
    useSafeAreaInsets().bottom + (SCREENS[route.name as ScreenName]?.hidesTabBar ? 0 : TAB_BAR_HEIGHT);
  const frame = useMemo(
    () => ({ bottomInset, goBack: isFirstScreen ? undefined : () => navigation.goBack() }),
    [bottomInset, isFirstScreen, navigation],
  );
  return (
    <ScreenFocusContext value={focus}>
      <ScreenFrameContext value={frame}>{children}</ScreenFrameContext>
    </ScreenFocusContext>
  );
}

export function TabStack({ root }: { root: TabRoot }): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={root}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => <ScreenContexts>{children}</ScreenContexts>}
    >
      {SCREEN_ELEMENTS}
    </Stack.Navigator>
  );
}
