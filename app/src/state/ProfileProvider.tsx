import { getProfile } from '@regulars/book/profile/profile.ts';
import type { Profile } from '@regulars/book/profile/tables.ts';
import { createFormatter, type Formatter } from '@regulars/core/locale/formatter.ts';
import { getDatePart, type LocalDate } from '@regulars/core/time/local-time.ts';
import { createContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useRequiredContext } from './required-context.ts';
import { useBookQuery } from './use-book-query.ts';
import { useLocalNow } from './use-local-now.ts';
import { useServices } from './use-services.ts';

interface ProfileState {
  profile: Profile;
  formatter: Formatter;
  /** The current date in the owner's time zone. */
  today: LocalDate;
  /** An ISO weekday: 1 is Monday. */
  firstWeekday: number;
}

const ProfileContext = createContext<ProfileState | null>(null);

export function ProfileProvider({ children }: PropsWithChildren): ReactElement | undefined {
  const { deviceLocale } = useServices();
  const profile = useBookQuery(getProfile);
  const { timezone, region, currency } = profile ?? deviceLocale;
  const today = getDatePart(useLocalNow(timezone));
  const formatter = useMemo(
    () => createFormatter({ ...deviceLocale, region, currency }),
    [deviceLocale, region, currency],
  );
  const state = useMemo(
    () => profile && { profile, formatter, today, firstWeekday: deviceLocale.firstWeekday },
    [profile, formatter, today, deviceLocale],
  );
  return state && <ProfileContext value={state}>{children}</ProfileContext>;
}

export function useProfile(): ProfileState {
  return useRequiredContext(ProfileContext, 'ProfileProvider');
}
