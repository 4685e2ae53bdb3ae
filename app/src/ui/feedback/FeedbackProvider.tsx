import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { PaperProvider } from 'react-native-paper';
import { ModalLayer, ModalLayerProvider } from '../accessibility/ModalLayer.tsx';
import { Button } from '../Button.tsx';
import { Column } from '../layout.tsx';
import { Sheet } from '../Sheet.tsx';
import { Text } from '../Text.tsx';
import { createPaperTheme } from '../theme/paper-theme.ts';
import { useColors } from '../theme/ThemeProvider.tsx';
import { FeedbackContext, type Confirmation, type Feedback, type ToastAction } from './feedback.ts';
import { Toast } from './Toast.tsx';

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

interface VisibleToast {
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
  const paperTheme = useMemo(() => createPaperTheme(colors), [colors]);
  const [confirmations, setConfirmations] = useState<PendingConfirmation[]>([]);
  const [toast, setToast] = useState<VisibleToast | null>(null);
  const [confirmation] = confirmations;

  const feedback = useMemo<Feedback>(
    () => ({
      confirm: (request) => new Promise((resolve) => setConfirmations((queue) => [...queue, { ...request, resolve }])),
      showToast: (message, action) => setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, action })),
      hideToast: (message) => setToast((current) => (current?.message === message ? null : current)),
    }),
    [],
  );

  function resolveConfirmation(isConfirmed: boolean): void {
    setConfirmations((queue) => queue.filter((pending) => pending !== confirmation));
    confirmation?.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <ModalLayerProvider>
        <PaperProvider theme={paperTheme}>
          <ModalLayer>{children}</ModalLayer>
          {confirmation && <ConfirmationSheet {...confirmation} resolve={resolveConfirmation} />}
          {toast && (
            <Toast
              key={toast.id}
              message={toast.message}
              action={toast.action}
              onDismiss={() => setToast((current) => (current === toast ? null : current))}
            />
          )}
        </PaperProvider>
      </ModalLayerProvider>
    </FeedbackContext>
  );
}
