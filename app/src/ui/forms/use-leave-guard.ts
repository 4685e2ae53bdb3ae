import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from '../feedback/feedback.ts';

/**
 * Asks before the screen closes with unsaved changes, by button, gesture or Android's back key.
 * Returns a function that disables the guard; call it after saving.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isDisabledRef.current) return navigation.dispatch(action);
    void confirm({
      title: 'Discard your changes?',
      message: 'What you changed here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  return () => {
    isDisabledRef.current = true;
  };
}
