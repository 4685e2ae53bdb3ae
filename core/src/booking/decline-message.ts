interface DeclineMessageValues {
  firstName: string;
  businessName: string;
  /** The requested time in words. Null if the visitor chose none. */
  startText: string | null;
  bookingLink: string | null;
}

export function createDeclineMessage({
  firstName,
  businessName,
  startText,
  bookingLink,
}: DeclineMessageValues): string {
  return [
    businessName ? `Hi ${firstName}, it’s ${businessName}.` : `Hi ${firstName}!`,
    'Thank you for your request.',
    startText ? `I’m sorry, I can’t do ${startText}.` : 'I’m sorry, I can’t fit you in then.',
    bookingLink ? `You can pick another time at ${bookingLink}` : 'Would another time work?',
  ].join(' ');
}
