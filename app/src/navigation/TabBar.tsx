import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../ui/Icon.tsx';
import { Row } from '../ui/layout.tsx';
import { Text } from '../ui/Text.tsx';
import { useColors } from '../ui/theme/ThemeProvider.tsx';
import { MAX_CONTENT_WIDTH } from '../ui/theme/tokens.ts';
import { Touchable } from '../ui/Touchable.tsx';
import { TAB_ROOTS, type ScreenName, type TabRoot } from './routes.ts';
import { SCREENS } from './screens.ts';

export const TAB_BAR_HEIGHT = 60;

const TAB_ICONS: Record<TabRoot, IconName> = {
  Home: 'home-outline',
  Clients: 'account-multiple-outline',
  Calendar: 'calendar-blank-outline',
  Messages: 'message-outline',
  More: 'dots-horizontal',
};

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  root: TabRoot;
  routeKey: string | undefined;
  isSelected: boolean;
}

/** Memoized, because the bar renders again on every navigation. */
const TabButton = memo(function TabButton({ root, routeKey, isSelected, navigation }: TabButtonProps): ReactElement {
  const color = isSelected ? 'accent' : 'softText';

  function selectTab(): void {
    // The focused stack listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(`${root}Tab`);
  }

  return (
    <Touchable role="tab" aria-label={root} aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
      <Icon name={TAB_ICONS[root]} size={24} color={color} />
      <Text variant={isSelected ? 'smallStrong' : 'small'} color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {root}
      </Text>
    </Touchable>
  );
});

/** The bar overlays the screens, so hiding it for a form does not resize the screen underneath. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const colors = useColors();
  const focusedTab = state.routes[state.index];
  const screenName = focusedTab && (getFocusedRouteNameFromRoute(focusedTab) as ScreenName | undefined);
  if (screenName && SCREENS[screenName]?.hidesTabBar) return null;

  return (
    <Row
      role="tablist"
      aria-label="Main"
      justify="center"
      style={[styles.bar, { paddingBottom: insets.bottom, backgroundColor: colors.card, borderColor: colors.line }]}
    >
      {TAB_ROOTS.map((root, index) => (
        <TabButton
          key={root}
          root={root}
          routeKey={state.routes[index]?.key}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, borderTopWidth: 1 },
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / TAB_ROOTS.length,
    height: TAB_BAR_HEIGHT - 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
