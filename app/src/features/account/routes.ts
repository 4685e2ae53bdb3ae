import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { DeleteAccountScreen } from './DeleteAccountScreen.tsx';
import { ResetPasswordScreen } from './ResetPasswordScreen.tsx';
import { SignInScreen } from './SignInScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    /** Goes back once the owner is signed in. */
    SignIn: { mode?: 'signIn' | 'signUp' } | undefined;
    ResetPassword: { email: string };
    DeleteAccount: undefined;
  }
}

export const accountScreens: ScreenDefinitions = {
  SignIn: { getComponent: () => SignInScreen, hidesTabBar: true },
  ResetPassword: { getComponent: () => ResetPasswordScreen, hidesTabBar: true },
  DeleteAccount: { getComponent: () => DeleteAccountScreen, hidesTabBar: true },
};
