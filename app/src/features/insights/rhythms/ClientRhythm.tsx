import type { Client } from '@regulars/book/clients/tables.ts';
import { getClientHistory } from '@regulars/book/insights/rhythms.ts';
import { formatFrequency, toReturnInterval } from '@regulars/core/insights/rhythm.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../../state/use-book-query.ts';
import { Text } from '../../../ui/Text.tsx';
import { MIN_TARGET_SIZE, spacing } from '../../../ui/theme/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { joinDetails } from '../../appointments/visit-text.ts';
import { useApplyRhythms } from './use-apply-rhythms.ts';

/** The line under a client's name, with a button if their rhythm differs from their return interval. */
export function ClientRhythm({ client }: { client: Client }): ReactElement | null {
  const { formatter } = useProfile();
  const history = useBookQuery(getClientHistory, client.id);
  const applyRhythms = useApplyRhythms();
  if (!history?.visitCount) return null;
  const { visitCount, rhythmDays, paid } = history;
  return (
    <>
      <Text variant="caption" color="softText">
        {joinDetails(
          formatCount(visitCount, 'visit'),
          rhythmDays !== null && `about ${formatFrequency(rhythmDays)}`,
          paid > 0 && formatter.formatMoney(paid),
        )}
      </Text>
      {rhythmDays !== null && toReturnInterval(rhythmDays) !== client.returnIntervalDays && (
        <Touchable onPress={() => applyRhythms.run([{ ...client, rhythmDays }])} style={styles.action}>
          <Text variant="label" color="accent">{`Remind me ${formatFrequency(toReturnInterval(rhythmDays))}`}</Text>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -spacing.sm,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
});
