import type { ReactElement } from 'react';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../accessibility/use-announcement.ts';
import { radius } from '../theme/tokens.ts';
import type { ToastAction } from './feedback.ts';

/** A toast sits below the header, where neither the keyboard nor the main action is. */
const TOP_OFFSET = 56;

interface ToastProps {
  message: string;
  action?: ToastAction;
  onDismiss: () => void;
}

export function Toast({ message, action, onDismiss }: ToastProps): ReactElement {
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <Portal>
      <Snackbar
        visible
        action={action}
        duration={action ? 6000 : 4000}
        onDismiss={onDismiss}
        wrapperStyle={{ top: top + TOP_OFFSET, bottom: 'auto' }}
        style={{ borderRadius: radius.card }}
      >
        {message}
      </Snackbar>
    </Portal>
  );
}
