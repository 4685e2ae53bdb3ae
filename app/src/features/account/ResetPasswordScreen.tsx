import { CODE_LENGTH, resetPasswordFormSchema, resetRequestFormSchema } from '@regulars/core/accounts/account-form.ts';
import { requestResetCodeRoute, resetPasswordRoute } from '@regulars/core/accounts/account-routes.ts';
import { useState, type ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { useAction } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { FormTextField } from '../../ui/forms/FormField.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { CODE_FIELD_PROPS, EMAIL_FIELD_PROPS } from './field-props.ts';
import { OtherAccountSheet } from './OtherAccountSheet.tsx';
import { PasswordField } from './PasswordField.tsx';
import { useAccountForm } from './use-account-form.ts';
import { useSessionStart } from './use-session-start.ts';

function CodeRequestForm({
  initialEmail,
  onSent,
}: {
  initialEmail: string;
  onSent: (email: string) => void;
}): ReactElement {
  const { api } = useServices();
  const { form, submit, requestError } = useAccountForm({
    schema: resetRequestFormSchema,
    initialValues: { email: initialEmail },
    async onSubmit(body) {
      await api.request(requestResetCodeRoute, { body });
      onSent(body.email);
    },
  });
  return (
    <Screen
      title="Reset password"
      footer={<Button label="Email me a code" isPending={submit.isPending} onPress={submit.run} />}
    >
      <Text color="softText">Enter your account’s email and we’ll send you a code.</Text>
      {requestError && <Notice message={requestError.message} />}
      <FormTextField
        control={form.control}
        {...EMAIL_FIELD_PROPS}
        returnKeyType="send"
        onSubmitEditing={() => submit.run()}
      />
    </Screen>
  );
}

function NewPasswordForm({ email }: { email: string }): ReactElement {
  const navigation = useAppNavigation();
  const { api } = useServices();
  const { showToast } = useFeedback();
  const { signIn, otherAccountPrompt } = useSessionStart();

  const { form, submit, requestError } = useAccountForm({
    schema: resetPasswordFormSchema,
    initialValues: { email, code: '', password: '' },
    errorFields: { invalid_request: 'code' },
    async onSubmit(body) {
      const response = await api.request(resetPasswordRoute, { body });
      showToast('Your password is changed.');
      const isSignedIn = await signIn({ ...response, email });
      // A signed-in owner also leaves the SignIn screen below this one.
      if (navigation.isFocused()) navigation.pop(isSignedIn ? 2 : 1);
    },
  });
  const requestCode = useAction(async () => {
    await api.request(requestResetCodeRoute, { body: { email } });
    form.resetField('code');
    showToast('A new code is on its way.');
  });

  return (
    <Screen
      title="Reset password"
      footer={<Button label="Save and sign in" isPending={submit.isPending} onPress={submit.run} />}
    >
      <Text color="softText">
        If {email} has an account, a {CODE_LENGTH}-digit code is on its way there.
      </Text>
      {requestError && <Notice message={requestError.message} />}
      <FormTextField control={form.control} {...CODE_FIELD_PROPS} autoFocus />
      <PasswordField control={form.control} name="password" label="New password" isNew onSubmit={submit.run} />
      <Button
        isCompact
        label="Send a new code"
        variant="text"
        isPending={requestCode.isPending}
        onPress={requestCode.run}
      />
      {otherAccountPrompt && <OtherAccountSheet {...otherAccountPrompt} />}
    </Screen>
  );
}

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  if (recipientEmail === null) return <CodeRequestForm initialEmail={route.params.email} onSent={setRecipientEmail} />;
  return <NewPasswordForm email={recipientEmail} />;
}
