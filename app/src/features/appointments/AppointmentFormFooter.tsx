import type { VisitDetails } from '@regulars/book/appointments/visit-details.ts';
import type { AppointmentFormInput } from '@regulars/core/appointments/appointment-form.ts';
import { SERIES_SCOPES } from '@regulars/core/appointments/appointment.ts';
import { listRepeatStarts, shiftStart } from '@regulars/core/appointments/repeat.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { isSkippedTime, toInstant, toLocalDateTime, type LocalDateTime } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useProfile } from '../../state/ProfileProvider.tsx';
import type { Action } from '../../state/use-action.ts';
import { Button } from '../../ui/Button.tsx';
import { FormField } from '../../ui/forms/FormField.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { OverlapNotice } from './OverlapNotice.tsx';
import { useVisitTiming, type AppointmentForm } from './use-appointment-form.ts';

const SCOPE_LABELS = { single: 'This visit', following: 'This and later' };

type Schedule = Pick<AppointmentFormInput, 'localStart' | 'repeatWeeks' | 'repeatUntil' | 'scope'>;

/** The starts of the later visits that saving would add or change. */
function listLaterStarts(
  { localStart, repeatWeeks, repeatUntil, scope }: Schedule,
  details?: VisitDetails,
): LocalDateTime[] {
  if (details?.appointment.repeatWeeks !== repeatWeeks) return listRepeatStarts(localStart, repeatWeeks, repeatUntil);
  if (scope === 'single') return [];
  const move = { from: details.appointment.localStart, to: localStart };
  return details.laterOccurrences.map((occurrence) => shiftStart(occurrence.localStart, move));
}

function SkippedTimeNotice({ starts }: { starts: LocalDateTime[] }): ReactElement | null {
  const { profile, formatter, today } = useProfile();
  const skippedStart = starts.find((start) => isSkippedTime(start, profile.timezone));
  if (!skippedStart) return null;
  const actualStart = toLocalDateTime(toInstant(skippedStart, profile.timezone), profile.timezone);
  return (
    <Notice
      icon="clock-alert-outline"
      message={`The clocks skip ${formatter.formatTime(skippedStart)} on ${formatter.formatNearbyDate(skippedStart, today)}, so that visit starts at ${formatter.formatTime(actualStart)}.`}
    />
  );
}

interface AppointmentFormFooterProps {
  form: AppointmentForm;
  /** Absent for a new visit. */
  details?: VisitDetails;
  save: Action<[]>;
}

/** Shows the consequences of saving next to Save, where they cannot be scrolled out of view. */
export function AppointmentFormFooter({ form, details, save }: AppointmentFormFooterProps): ReactElement {
  const { timezone } = useProfile().profile;
  const { control } = form;
  const timing = useVisitTiming(form);
  const [localStart, repeatWeeks, repeatUntil, scope] = useWatch({
    control,
    name: ['localStart', 'repeatWeeks', 'repeatUntil', 'scope'],
  });
  const laterStarts = listLaterStarts({ localStart, repeatWeeks, repeatUntil, scope }, details);
  const items = [localStart, ...laterStarts].map((start) => ({ ...timing, startAt: toInstant(start, timezone) }));

  const laterIds = details?.laterOccurrences.map(({ id }) => id) ?? [];
  const isRepeatChanged = repeatWeeks !== details?.appointment.repeatWeeks;
  const replacedLaterIds = isRepeatChanged || scope === 'following' ? laterIds : [];

  return (
    <>
      <OverlapNotice items={items} excludedIds={details && [details.appointment.id, ...replacedLaterIds]} />
      <SkippedTimeNotice starts={laterStarts} />
      {laterIds.length > 0 && isRepeatChanged && (
        <Notice
          message={`Saving ${repeatWeeks ? 'replaces' : 'deletes'} ${formatCount(laterIds.length, 'later visit')}.`}
        />
      )}
      {laterIds.length > 0 && !isRepeatChanged && (
        <FormField
          control={control}
          name="scope"
          render={(field) => (
            <SegmentedControl {...field} label="Change" options={SERIES_SCOPES} optionLabels={SCOPE_LABELS} />
          )}
        />
      )}
      <Button label="Save" isPending={save.isPending} onPress={save.run} />
    </>
  );
}
