import type { PastFormula } from '@regulars/book/appointments/client-visits.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import type { FieldProps } from '../../ui/fields/FieldFrame.tsx';
import { TextField } from '../../ui/fields/TextField.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { joinDetails } from './visit-text.ts';

const INPUT_STYLE = { minHeight: 72 };

/** Offers `lastFormula` while the field is empty, so that it never overwrites typed text. */
export function FormulaField({
  lastFormula,
  ...field
}: FieldProps<string> & { lastFormula: PastFormula | null }): ReactElement {
  const { formatter, today } = useProfile();
  return (
    <Column>
      <TextField
        {...field}
        kind="multiline"
        autoCorrect={false}
        placeholder="What you used, and how"
        style={INPUT_STYLE}
      />
      {lastFormula && field.value === '' && (
        <ListRow
          icon="history"
          title="Use last formula"
          subtitle={joinDetails(formatter.formatNearbyDate(lastFormula.localStart, today), lastFormula.formula)}
          trailing={null}
          onPress={() => field.onChange(lastFormula.formula)}
        />
      )}
    </Column>
  );
}
