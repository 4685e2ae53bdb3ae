import { isInQuietHours } from '@regulars/core/messages/quiet-hours.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useLocalNow } from '../../state/use-local-now.ts';

/** Returns a sentence that points out the hour during quiet hours. */
export function useLateHourWarning(): string | undefined {
  const { profile, formatter } = useProfile();
  const now = useLocalNow(profile.timezone);
  return isInQuietHours(now) ? `It’s ${formatter.formatTime(now)}, so your clients may be asleep.` : undefined;
}
