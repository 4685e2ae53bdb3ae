import type { Confirmation } from '../../ui/feedback/feedback.ts';

/** `clientNames` has one entry per client whose photos are being added. */
export function createConsentConfirmation(clientNames: readonly string[]): Confirmation {
  const explanation = 'Anyone can see the photos on your website. Names and captions are never shown.';
  return {
    title: clientNames.length === 1 ? `Did ${clientNames[0]} agree?` : 'Did these clients agree?',
    message: clientNames.length === 1 ? explanation : `${clientNames.join(', ')}.\n\n${explanation}`,
    confirmLabel: 'Yes, they agreed',
    cancelLabel: 'Not yet',
  };
}
