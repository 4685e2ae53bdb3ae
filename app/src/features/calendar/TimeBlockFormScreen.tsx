import {
  addTimeBlocks,
  deleteTimeBlock,
  moveOccurrences,
  updateTimeBlock,
  type TimeBlockDetails,
} from '@regulars/book/appointments/time-blocks.ts';
import { SERIES_SCOPES } from '@regulars/core/appointments/appointment.ts';
import { createTimeBlockFormSchema, type TimeBlockFormValues } from '@regulars/core/appointments/time-block-form.ts';
import {
  createBlockTimes,
  getBlockTimes,
  listBlockDates,
  scheduleBlock,
  type BlockTimes,
} from '@regulars/core/appointments/time-block.ts';
import { getDatePart, getTimePart, type LocalDate } from '@regulars/core/time/local-time.ts';
import { omit } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Button } from '../../ui/Button.tsx';
import { FormField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { DeleteButton } from '../appointments/DeleteButton.tsx';
import { OverlapNotice } from '../appointments/OverlapNotice.tsx';
import { WithRecord } from '../records/WithRecord.tsx';
import { TimeBlockFields } from './TimeBlockFields.tsx';

const SCOPE_LABELS = { single: 'This block', following: 'This and later' };
const TIMING_FIELDS = ['date', 'isAllDay', 'startTime', 'endTime'] as const;

interface TimeBlockFormProps {
  date: LocalDate;
  times: BlockTimes;
  /** Absent for a new block. */
  details?: TimeBlockDetails;
}

function TimeBlockForm({ date, times, details }: TimeBlockFormProps): ReactElement {
  const book = useBook();
  const { timezone, workingHours } = useProfile().profile;
  const initialValues: TimeBlockFormValues = {
    ...times,
    title: details?.block.title ?? '',
    date,
    lastDate: date,
    repeat: null,
    repeatUntil: null,
    scope: 'single',
  };

  const { form, save, closeWithoutSaving } = useEditForm({
    schema: createTimeBlockFormSchema(timezone),
    initialValues,
    onSave: (values, changedValues) =>
      book.write<unknown>((tx) => {
        if (!details) return addTimeBlocks(tx, values);
        const timing = TIMING_FIELDS.some((name) => name in changedValues) ? values : undefined;
        return updateTimeBlock(tx, details.block.id, { title: changedValues.title, timing }, values.scope);
      }),
  });
  // Without the title, so that typing it does not recompute a year of occurrences.
  const schedule = useWatch({ control: form.control, compute: (values) => omit(values, ['title']) });
  const movedOccurrences = details && moveOccurrences(details, schedule.scope, schedule.date);
  const dates = movedOccurrences?.map((occurrence) => occurrence.date) ?? listBlockDates(schedule, workingHours);
  const laterCount = details?.laterOccurrences.length ?? 0;

  const deleteButton = details && (
    <DeleteButton
      noun="block"
      laterCount={laterCount}
      confirmationMessage="The time opens up for bookings again."
      command={(tx, scope) => deleteTimeBlock(tx, details.block.id, scope)}
      onDeleted={closeWithoutSaving}
    />
  );
  const footer = (
    <>
      <OverlapNotice items={dates.map((blockDate) => scheduleBlock(blockDate, schedule, timezone))} ignoresBlocks />
      {laterCount > 0 && (
        <FormField
          control={form.control}
          name="scope"
          render={(field) => (
            <SegmentedControl {...field} label="Change" options={SERIES_SCOPES} optionLabels={SCOPE_LABELS} />
          )}
        />
      )}
      <Button label="Save" isPending={save.isPending} onPress={save.run} />
    </>
  );

  return (
    <Screen title={details ? 'Blocked time' : 'Block time'} actions={deleteButton} footer={footer}>
      <TimeBlockFields form={form} values={schedule} isNew={!details} />
    </Screen>
  );
}

function StoredTimeBlock({ details }: { details: TimeBlockDetails }): ReactElement {
  const { timezone } = useProfile().profile;
  const { block } = details;
  return (
    <TimeBlockForm date={getDatePart(block.localStart)} times={getBlockTimes(block, timezone)} details={details} />
  );
}

export function TimeBlockFormScreen({ route: { params } }: ScreenProps<'TimeBlockForm'>): ReactElement {
  if ('blockId' in params) {
    return (
      <WithRecord
        isForm
        kind="timeBlock"
        id={params.blockId}
        render={(details) => <StoredTimeBlock details={details} />}
      />
    );
  }
  return (
    <TimeBlockForm date={getDatePart(params.localStart)} times={createBlockTimes(getTimePart(params.localStart))} />
  );
}
