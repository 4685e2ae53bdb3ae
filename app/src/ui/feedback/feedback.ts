import { createContext } from 'react';
import { useRequiredContext } from '../../state/required-context.ts';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Feedback {
  /** Resolves to whether the owner confirmed. */
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  showToast: (message: string, action?: ToastAction) => void;
  /** Hides the visible toast if its text is `message`. */
  hideToast: (message: string) => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackProvider');
}
