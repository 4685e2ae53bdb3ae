import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { PaperProvider, Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../Button.tsx';
import { Column } from '../layout.tsx';
import { Sheet } from '../Sheet.tsx';
import { Text } from '../Text.tsx';
import { createPaperTheme } from '../theme/paper-theme.ts';
import { useColors } from '../theme/ThemeProvider.tsx';
import { radius } from '../theme/tokens.ts';
import { FeedbackContext, type Confirmation, type Feedback, type ToastAction } from './feedback.ts';

/** A toast sits below the header, where neither the keyboard nor the main action is. */
const TOAST_TOP_OFFSET = 56;

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

interface Toast {
  id: number;
  message: string;
  action?: ToastAction;
}

function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  resolve,
}: PendingConfirmation): ReactElement {
  return (
    <Sheet title={title} onClose={() => resolve(false)}>
      <Text color="softText">{message}</Text>
      <Column gap="sm">
        <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => resolve(true)} />
        <Button label={cancelLabel} variant="outline" onPress={() => resolve(false)} />
      </Column>
    </Sheet>
  );
}

/** Hosts sheets, confirmations and toasts. */
export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const paperTheme = useMemo(() => createPaperTheme(colors), [colors]);
  const [confirmations, setConfirmations] = useState<PendingConfirmation[]>([]);
  const [toast, setToast] = useState<Toast | null>(null);
  const [confirmation] = confirmations;

  const feedback = useMemo<Feedback>(
    () => ({
      confirm: (request) => new Promise((resolve) => setConfirmations((queue) => [...queue, { ...request, resolve }])),
      showToast: (message, action) => setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, action })),
    }),
    [],
  );

  function resolveConfirmation(isConfirmed: boolean): void {
    setConfirmations((queue) => queue.filter((pending) => pending !== confirmation));
    confirmation?.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <PaperProvider theme={paperTheme}>
        {children}
        {confirmation && <ConfirmationSheet {...confirmation} resolve={resolveConfirmation} />}
        {toast && (
          <Portal key={toast.id}>
            <Snackbar
              visible
              action={toast.action}
              duration={toast.action ? 6000 : 4000}
              onDismiss={() => setToast((current) => (current === toast ? null : current))}
              wrapperStyle={{ top: top + TOAST_TOP_OFFSET, bottom: 'auto' }}
              style={{ borderRadius: radius.card }}
            >
              {toast.message}
            </Snackbar>
          </Portal>
        )}
      </PaperProvider>
    </FeedbackContext>
  );
}
