import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Notice } from '../../ui/Notice.tsx';

/** Renders nothing if the profile has a business name. */
export function BusinessNameNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const { businessName } = useProfile().profile;
  if (businessName) return null;
  return (
    <Notice
      tone="neutral"
      message="Without a business name, clients may not know who this is from."
      action={{ label: 'Add your business name', onPress: () => navigation.navigate('BusinessProfile') }}
    />
  );
}
