import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal, Snackbar } from 'react-native-paper';
import { useObservable } from '../../state/use-services.ts';
import { useAnnouncement } from '../accessibility/use-announcement.ts';
import { radius } from '../theme/tokens.ts';
import type { ToastAction } from './feedback.ts';
import { toastAnchor } from './toast-anchor.ts';

interface ToastProps {
  message: string;
  action?: ToastAction;
  onDismiss: () => void;
}

/** Sits above the screen's main action and the keyboard. Without an action, it lets taps through. */
export function Toast({ message, action, onDismiss }: ToastProps): ReactElement {
  const { bottomInset, mainActionHeight } = useObservable(toastAnchor);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  useAnnouncement(message);
  return (
    <Portal>
      <Snackbar
        visible
        action={action}
        duration={action ? 6000 : 4000}
        pointerEvents={action ? 'auto' : 'none'}
        onDismiss={onDismiss}
        wrapperStyle={{ paddingBottom: Math.max(bottomInset, keyboardHeight) + mainActionHeight }}
        style={{ borderRadius: radius.card }}
      >
        {message}
      </Snackbar>
    </Portal>
  );
}
