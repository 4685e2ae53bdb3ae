import { buildWebsiteSnapshot, updateWebsiteDraft } from '@regulars/book/website/website-draft.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { WebsiteContent } from '@regulars/core/website/website-content.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBookAction } from '../../state/use-action.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useServices } from '../../state/use-services.ts';
import { ListCard } from '../../ui/Card.tsx';
import { SwitchField } from '../../ui/fields/SwitchField.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { joinDetails } from '../appointments/visit-text.ts';
import { PaletteCard } from './PaletteCard.tsx';
import { PublishFooter } from './PublishFooter.tsx';
import { WebsiteStatus } from './WebsiteStatus.tsx';

function describeContactButtons({ callPhone, textPhone, email, instagramHandle }: WebsiteContent): string {
  return joinDetails(callPhone && 'Call', textPhone && 'Text', email && 'Email', instagramHandle && 'Instagram');
}

export function WebsiteScreen({ navigation }: ScreenProps<'Website'>): ReactElement {
  const snapshot = useBookQuery(buildWebsiteSnapshot, useServices().deviceLocale.locale);
  const updateDraft = useBookAction(updateWebsiteDraft);
  if (!snapshot) return <Screen title="Website" />;

  const { slug, content } = snapshot;
  const { services, photoIds } = content;
  return (
    <Screen title="Website" footer={<PublishFooter />}>
      <WebsiteStatus snapshot={snapshot} />
      <PaletteCard content={content} />
      <ListCard>
        <ListRow
          icon="format-text"
          title="Headline and about"
          subtitle={content.headline || 'Say what you do best'}
          onPress={() => navigation.navigate('WebsiteText')}
        />
        <ListRow
          icon="image-multiple-outline"
          title="Photos"
          subtitle={photoIds.length > 0 ? formatCount(photoIds.length, 'photo') : 'Choose from your galleries'}
          onPress={() => navigation.navigate('WebsitePhotos')}
        />
        <ListRow
          icon="tag-outline"
          title="Services and prices"
          subtitle={services.length > 0 ? formatCount(services.length, 'service') : 'Add what visitors can book'}
          onPress={() => navigation.navigate('WebsiteServices')}
        />
        <ListRow
          icon="phone-outline"
          title="Contact buttons"
          subtitle={describeContactButtons(content) || 'Add ways to reach you'}
          onPress={() => navigation.navigate('WebsiteContact')}
        />
        <ListRow
          icon="storefront-outline"
          iconTone={content.businessName ? 'accent' : 'attention'}
          title="Name, logo and hours"
          subtitle={content.businessName ? 'From your Business profile' : 'Add your business name'}
          onPress={() => navigation.navigate('BusinessProfile')}
        />
        <ListRow
          icon="link-variant"
          title="Web address"
          subtitle={slug || 'Choose your link'}
          onPress={() => navigation.navigate('WebsiteAddress', { slug })}
        />
      </ListCard>
      <ListCard>
        <SwitchField
          label="Booking request form"
          hint="Visitors pick a free time. You accept or decline."
          value={content.isBookingEnabled}
          onChange={(isBookingEnabled) => updateDraft.run({ isBookingEnabled })}
        />
        <ListRow title="Booking requests" onPress={() => navigation.navigate('BookingRequests')} />
      </ListCard>
    </Screen>
  );
}
