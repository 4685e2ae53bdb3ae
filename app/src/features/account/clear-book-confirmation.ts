import type { Confirmation } from '../../ui/feedback/feedback.ts';

export const CLEAR_BOOK_CONFIRMATION: Confirmation = {
  title: 'Remove the book from this phone?',
  message:
    'Clients, visits, photos and notes are erased from this phone. Anything that isn’t in your cloud copy or in an export is gone for good.',
  confirmLabel: 'Remove the book',
  isDestructive: true,
};
