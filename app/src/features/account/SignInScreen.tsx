import { getAccountLink } from '@regulars/book/account/account-link.ts';
import { signInFormSchema, signUpFormSchema } from '@regulars/core/accounts/account-form.ts';
import { signInRoute } from '@regulars/core/accounts/account-routes.ts';
import type { ApiError, ApiErrorCode } from '@regulars/core/api/api-error.ts';
import { useState, type ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useNetwork, useServices } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { FormTextField } from '../../ui/forms/FormField.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Tabs } from '../../ui/Tabs.tsx';
import { AccountBenefits } from './AccountBenefits.tsx';
import { EMAIL_FIELD_PROPS } from './field-props.ts';
import { OtherAccountSheet } from './OtherAccountSheet.tsx';
import { PasswordField } from './PasswordField.tsx';
import { useAccountForm } from './use-account-form.ts';
import { useSessionStart } from './use-session-start.ts';

const TAB_LABELS = ['Sign in', 'Sign up'] as const;
const OUTAGE_CODES: ApiErrorCode[] = ['unreachable', 'timeout', 'unavailable'];

type TabLabel = (typeof TAB_LABELS)[number];

function SignInNotice({ error }: { error: ApiError | null }): ReactElement | null {
  const isOffline = useNetwork() === 'offline';
  if (isOffline || (error && OUTAGE_CODES.includes(error.code))) {
    return <Notice icon="cloud-off-outline" message="Sign-in unavailable, working offline" />;
  }
  return error && <Notice message={error.message} />;
}

function SignInForm({ initialTab, initialEmail }: { initialTab: TabLabel; initialEmail: string }): ReactElement {
  const navigation = useAppNavigation();
  const { api } = useServices();
  const { showToast } = useFeedback();
  const { signIn, signUp, otherAccountPrompt } = useSessionStart();
  const [selectedTab, setSelectedTab] = useState(initialTab);
  const isSignUp = selectedTab === 'Sign up';

  const { form, submit, requestError } = useAccountForm({
    schema: isSignUp ? signUpFormSchema : signInFormSchema,
    initialValues: { email: initialEmail, password: '' },
    errorFields: { conflict: 'email', invalid_credentials: 'password' },
    async onSubmit(body) {
      const isSignedIn = isSignUp
        ? await signUp(body)
        : await signIn({ ...(await api.request(signInRoute, { body })), email: body.email });
      if (!isSignedIn) return;
      showToast(isSignUp ? 'Welcome! We emailed you a confirmation code.' : 'You’re signed in.');
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  function selectTab(label: TabLabel): void {
    form.clearErrors();
    setSelectedTab(label);
  }

  return (
    <Screen
      title={isSignUp ? 'Create your account' : 'Welcome back'}
      footer={
        <Button label={isSignUp ? 'Create account' : 'Sign in'} isPending={submit.isPending} onPress={submit.run} />
      }
    >
      <Tabs labels={TAB_LABELS} selectedLabel={selectedTab} onSelect={selectTab} />
      <SignInNotice error={requestError} />
      <FormTextField
        control={form.control}
        {...EMAIL_FIELD_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" label="Password" isNew={isSignUp} onSubmit={submit.run} />
      {!isSignUp && (
        <Button
          isCompact
          label="Forgot your password?"
          variant="text"
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      )}
      {isSignUp && <AccountBenefits />}
      {otherAccountPrompt && <OtherAccountSheet {...otherAccountPrompt} />}
    </Screen>
  );
}

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactElement {
  const link = useBookQuery(getAccountLink);
  if (link === undefined) return <Screen />;
  const hasAccount = link !== null || route.params?.mode === 'signIn';
  return <SignInForm initialTab={hasAccount ? 'Sign in' : 'Sign up'} initialEmail={link?.email ?? ''} />;
}
