import { CODE_LENGTH, confirmEmailFormSchema } from '@regulars/core/accounts/account-form.ts';
import { confirmEmailRoute, requestConfirmationCodeRoute } from '@regulars/core/accounts/account-routes.ts';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action.ts';
import { useServices, useSession } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { FormTextField } from '../../ui/forms/FormField.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { CODE_FIELD_PROPS } from './field-props.ts';
import { useAccountForm } from './use-account-form.ts';

interface ConfirmEmailSheetProps {
  /** Must unmount the sheet. `onClose` is called only if the owner dismisses it. */
  onConfirmed: () => void;
  onClose: () => void;
}

export function ConfirmEmailSheet({ onConfirmed, onClose }: ConfirmEmailSheetProps): ReactElement {
  const { api } = useServices();
  const { showToast } = useFeedback();
  const session = useSession();
  const queryClient = useQueryClient();

  const { form, submit, requestError } = useAccountForm({
    schema: confirmEmailFormSchema,
    initialValues: { code: '' },
    errorFields: { invalid_request: 'code' },
    async onSubmit(body) {
      await api.request(confirmEmailRoute, { body });
      void queryClient.invalidateQueries({ queryKey: ['account', session?.ownerId] });
      showToast('Your email is confirmed.');
      onConfirmed();
    },
  });
  const requestCode = useAction(async () => {
    await api.request(requestConfirmationCodeRoute, {});
    form.reset();
    showToast('A new code is on its way.');
  });

  return (
    <Sheet title="Confirm your email" onClose={onClose}>
      <Text color="softText">
        Enter the {CODE_LENGTH}-digit code we sent to {session?.email}. Your clients’ replies go to this address.
      </Text>
      {requestError && <Notice message={requestError.message} />}
      <FormTextField control={form.control} {...CODE_FIELD_PROPS} onSubmitEditing={() => submit.run()} />
      <Column gap="sm">
        <Button label="Confirm" isPending={submit.isPending} onPress={submit.run} />
        <Button
          isCompact
          label="Send a new code"
          variant="text"
          isPending={requestCode.isPending}
          onPress={requestCode.run}
        />
      </Column>
    </Sheet>
  );
}
