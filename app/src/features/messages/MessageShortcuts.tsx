import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { ActionTile } from '../../ui/ActionTile.tsx';
import { Row } from '../../ui/layout.tsx';

export function MessageShortcuts(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row gap="sm" align="stretch">
      <ActionTile label="Review request" icon="star-outline" onPress={() => navigation.navigate('ReviewRequest')} />
      <ActionTile label="Visit reminders" icon="bell-outline" onPress={() => navigation.navigate('VisitReminders')} />
      <ActionTile label="Templates" icon="bookmark-outline" onPress={() => navigation.navigate('Templates')} />
    </Row>
  );
}
