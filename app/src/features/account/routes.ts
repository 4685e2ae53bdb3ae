import type { ScreenDefinitions } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    /** Goes back once the owner is signed in. */
    SignIn: { mode?: 'signIn' | 'signUp' } | undefined;
  }
}

export const accountScreens: ScreenDefinitions = {};
