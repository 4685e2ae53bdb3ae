import { changeCurrency } from '@regulars/book/profile/change-currency.ts';
import { updateProfile } from '@regulars/book/profile/profile.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { getFractionDigits } from '@regulars/core/money/money.ts';
import { isValidTimezone } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction, useBookAction } from '../../state/use-action.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { SelectField } from '../../ui/fields/SelectField.tsx';
import { Column } from '../../ui/layout.tsx';
import { Progress } from '../../ui/Progress.tsx';
import { getCurrencyOptions, getRegionOptions, getTimezoneOptions } from './locale-options.ts';

export function LocaleSettings(): ReactElement {
  const book = useBook();
  const { confirm } = useFeedback();
  const { region, currency, timezone } = useProfile().profile;

  const setRegion = useBookAction((tx, value: string) => updateProfile(tx, { region: value }));
  const setTimezone = useBookAction(async (tx, value: string) => {
    if (!isValidTimezone(value)) throw new UserError('This phone doesn’t know that time zone. Choose a nearby city.');
    await updateProfile(tx, { timezone: value });
  });
  const setCurrency = useAction(async (value: string) => {
    const roundsPrices = getFractionDigits(value) < getFractionDigits(currency);
    const confirmation = {
      title: `Switch to ${value}?`,
      message: `${value} has fewer decimals than ${currency}, so the prices in your book will be rounded.`,
      confirmLabel: 'Switch currency',
    };
    if (!roundsPrices || (await confirm(confirmation))) await book.write((tx) => changeCurrency(tx, value));
  });

  return (
    <Column gap="lg">
      <SelectField
        label="Region"
        hint="Phone numbers without a country code are read as from here."
        options={getRegionOptions()}
        placeholder={region}
        value={region}
        onChange={setRegion.run}
      />
      <SelectField
        label="Currency"
        hint="Prices keep their numbers. They are not converted."
        options={getCurrencyOptions()}
        placeholder={currency}
        value={currency}
        onChange={setCurrency.run}
      />
      {setCurrency.isPending && <Progress label="Updating prices" />}
      <SelectField
        label="Time zone"
        hint="Your calendar stays in this zone when you travel."
        options={getTimezoneOptions(region)}
        placeholder={timezone}
        value={timezone}
        onChange={setTimezone.run}
      />
    </Column>
  );
}
