import { deleteAccountFormSchema } from '@regulars/core/accounts/account-form.ts';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Progress } from '../../ui/Progress.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { PasswordField } from './PasswordField.tsx';
import { useAccountDeletion } from './use-account-deletion.ts';
import { useAccountForm } from './use-account-form.ts';

export function DeleteAccountScreen(): ReactElement {
  const { billing } = useServices();
  const { deleteAccount, progress } = useAccountDeletion();
  const manageSubscription = useAction(() => billing.openSubscriptionSettings());
  const { form, submit, requestError } = useAccountForm({
    schema: deleteAccountFormSchema,
    initialValues: { password: '' },
    errorFields: { invalid_credentials: 'password' },
    onSubmit: deleteAccount,
  });

  return (
    <Screen
      title="Delete account"
      footer={
        <>
          {requestError && <Notice message={requestError.message} />}
          {progress && <Progress {...progress} />}
          <Button label="Delete my account" variant="danger" isPending={submit.isPending} onPress={submit.run} />
        </>
      }
    >
      <Text>
        This erases your cloud backup, website, booking requests, waiting reminders and unused texts, for good.
      </Text>
      <Text color="softText">
        Your book stays on this phone. We first copy over any photos and client opt-outs that are only in the cloud.
      </Text>
      <Notice
        message="This doesn’t cancel a monthly plan. Cancel it in your app store, or you’ll keep being charged."
        action={{ label: 'Manage subscription', onPress: manageSubscription.run }}
      />
      <PasswordField control={form.control} name="password" label="Password" />
    </Screen>
  );
}
