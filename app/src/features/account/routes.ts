import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { ResetPasswordScreen } from './ResetPasswordScreen.tsx';
import { SignInScreen } from './SignInScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    /** Goes back once the owner is signed in. */
    SignIn: { mode?: 'signIn' | 'signUp' } | undefined;
    ResetPassword: { email: string };
  }
}

export const accountScreens: ScreenDefinitions = {
  SignIn: { component: SignInScreen, hidesTabBar: true },
  ResetPassword: { component: ResetPasswordScreen, hidesTabBar: true },
};
