import { createNavigationContainerRef, useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** The parameters of each screen. Every feature adds its own in its `routes.ts`, by declaration merging. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ScreenParams {}

export type StackParams = { [Name in keyof ScreenParams]: ScreenParams[Name] };
export type ScreenName = keyof StackParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;

export const TAB_ROOTS = ['Home', 'Clients', 'Calendar', 'Messages', 'More'] as const;
export type TabRoot = (typeof TAB_ROOTS)[number];
export type TabParams = Record<`${TabRoot}Tab`, NavigatorScreenParams<StackParams> | undefined>;

export type ScreenDefinitions = {
  [Name in ScreenName]?: {
    /** A function, so that Metro's `inlineRequires` evaluates the screen's module when it first opens. */
    getComponent: () => ComponentType<ScreenProps<Name>>;
    /** Set on forms and other tasks that the owner finishes or cancels. */
    hidesTabBar?: boolean;
  };
};

/** For navigation that starts outside a screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef<TabParams>();

export function useAppNavigation(): NativeStackNavigationProp<StackParams & TabParams> {
  return useNavigation();
}
