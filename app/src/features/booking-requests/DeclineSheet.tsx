import { findBookingLink } from '@regulars/book/website/booking-link.ts';
import { hasErrorCode } from '@regulars/core/api/api-error.ts';
import type { BookingRequest } from '@regulars/core/booking/booking-request.ts';
import { declineBookingRequestRoute } from '@regulars/core/booking/booking-request-routes.ts';
import { createDeclineMessage } from '@regulars/core/booking/decline-message.ts';
import { formatStart } from '@regulars/core/booking/format-start.ts';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useServices } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { TextField } from '../../ui/fields/TextField.tsx';
import { Column } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { useAnswerSender } from './use-booking-requests.ts';

interface DeclineSheetProps {
  request: BookingRequest;
  onClose: () => void;
}

interface DeclineFormProps extends DeclineSheetProps {
  isDeclined: boolean;
  onDeclined: () => void;
}

function DeclineForm({ request, isDeclined, onDeclined, onClose }: DeclineFormProps): ReactElement {
  const { profile, formatter } = useProfile();
  const { launcher } = useServices();
  const sendAnswer = useAnswerSender();
  const bookingLink = useBookQuery(findBookingLink) ?? null;
  const [editedMessage, setEditedMessage] = useState<string>();

  const { id: requestId, firstName, phone, email, startAt } = request;
  const startText = startAt && formatStart(formatter, startAt, profile.timezone);
  const message =
    editedMessage ?? createDeclineMessage({ firstName, businessName: profile.businessName, startText, bookingLink });

  async function sendDecline(): Promise<void> {
    try {
      await sendAnswer(requestId, ({ api, ownerId }) =>
        api.request(declineBookingRequestRoute, { params: { ownerId, requestId } }),
      );
      onDeclined();
    } catch (error) {
      const isAlreadyAnswered = hasErrorCode(error, 'not_found', 'conflict');
      if (isAlreadyAnswered) onClose();
      throw error;
    }
  }

  /** The sheet stays open if `composeMessage` fails or resolves to `false`, because it has the only copy of the address. */
  const decline = useAction(async (composeMessage?: () => Promise<unknown>) => {
    if (!isDeclined) await sendDecline();
    if ((await composeMessage?.()) !== false) onClose();
  });

  return (
    <>
      <TextField
        label="Message"
        hint="It opens in your own messages or mail app, so it’s free."
        kind="multiline"
        value={message}
        onChange={setEditedMessage}
        style={{ minHeight: 160 }}
      />
      <Column gap="sm">
        {phone ? (
          <Button label="Decline and text" onPress={() => decline.run(() => launcher.composeText(phone, message))} />
        ) : null}
        {email ? (
          <Button
            variant={phone ? 'tonal' : 'primary'}
            label="Decline and email"
            onPress={() => decline.run(() => launcher.composeEmail(email, 'Your booking request', message))}
          />
        ) : null}
        <Button variant="text" label="Decline without a message" onPress={decline.run} />
      </Column>
    </>
  );
}

/** Declines a request, and offers a message that the owner sends from their own phone or mail app. */
export function DeclineSheet({ request, onClose }: DeclineSheetProps): ReactElement {
  const [isDeclined, setIsDeclined] = useState(false);
  return (
    <Sheet title={isDeclined ? 'Request declined' : `Decline ${request.firstName}’s request?`} onClose={onClose}>
      <DeclineForm request={request} isDeclined={isDeclined} onDeclined={() => setIsDeclined(true)} onClose={onClose} />
    </Sheet>
  );
}
