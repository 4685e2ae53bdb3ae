import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';

/** Both stores require the renewal terms and these two links wherever a subscription is sold. */
export function SubscriptionTerms(): ReactElement {
  const { launcher, legalUrls } = useServices();
  const { terms, privacy } = legalUrls;
  const openPage = useAction((url: string) => launcher.openWebPage(url));
  return (
    <Column>
      <Text variant="small" color="softText" isCentered>
        Plans are charged to your store account and renew every month unless you cancel at least 24 hours before the
        month ends. Cancel any time in your store’s subscription settings. Unlimited sending has daily limits against
        spam.
      </Text>
      <Row wrap justify="center">
        {terms ? <Button isCompact label="Terms of Use" variant="text" onPress={() => openPage.run(terms)} /> : null}
        {privacy ? (
          <Button isCompact label="Privacy Policy" variant="text" onPress={() => openPage.run(privacy)} />
        ) : null}
      </Row>
    </Column>
  );
}
