import { hasErrorCode } from '@regulars/core/api/api-error.ts';
import type { Channel } from '@regulars/core/messages/message.ts';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useAction, type Action } from '../../state/use-action.ts';
import { ConfirmEmailSheet } from '../account/ConfirmEmailSheet.tsx';

export interface SendAction<Args extends unknown[]> extends Action<Args> {
  /** The calling screen must render this. */
  confirmEmailSheet: ReactNode;
}

/** A `useAction` that answers a refusal with what resolves it: Plans & Packs, sign-in or the address code. */
export function useSendAction<Args extends unknown[]>(
  handler: (...args: Args) => Promise<void>,
  channel?: Channel,
): SendAction<Args> {
  const navigation = useAppNavigation();
  const [argsAwaitingCode, setArgsAwaitingCode] = useState<Args | null>(null);

  const action = useAction(async (...args: Args) => {
    try {
      await handler(...args);
    } catch (error) {
      if (!navigation.isFocused()) throw error;
      if (hasErrorCode(error, 'quota_exceeded')) navigation.navigate('Plans', { notice: error.message, channel });
      else if (hasErrorCode(error, 'unauthorized')) navigation.navigate('SignIn', { mode: 'signIn' });
      else if (hasErrorCode(error, 'confirmation_required')) setArgsAwaitingCode(args);
      else throw error;
    }
  });

  const confirmEmailSheet = argsAwaitingCode && (
    <ConfirmEmailSheet
      onClose={() => setArgsAwaitingCode(null)}
      onConfirmed={() => {
        setArgsAwaitingCode(null);
        action.run(...argsAwaitingCode);
      }}
    />
  );
  return { ...action, confirmEmailSheet };
}
