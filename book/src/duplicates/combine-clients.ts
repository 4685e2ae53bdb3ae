import { MAX_ALERT_LENGTH, MAX_TAG_COUNT } from '@regulars/core/clients/client-form.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { DEFAULT_RETURN_INTERVAL_DAYS } from '@regulars/core/clients/due.ts';
import { formatPhone } from '@regulars/core/clients/phone.ts';
import { MAX_FREE_TEXT_LENGTH } from '@regulars/core/forms/input-schemas.ts';
import { foldText } from '@regulars/core/text/normalize.ts';
import { compact, uniq, uniqBy } from 'es-toolkit';
import type { ClientFields } from '../clients/tables.ts';

function sortDates(...dates: (string | null)[]): string[] {
  return compact(dates).sort();
}

function joinTexts(...texts: string[]): string {
  return uniq(compact(texts)).join('\n');
}

/** Prefers `primary`, unless `secondary` is the same day and adds the year. */
function combineBirthdays(primary: string | null, secondary: string | null): string | null {
  return primary === null || secondary?.endsWith(primary.slice(1)) ? secondary : primary;
}

/** Returns a line of notes for each detail of `secondary` that `combined` has no field left for. */
function listDisplacedDetails(
  secondary: ClientFields,
  combined: Omit<ClientFields, 'notes'>,
  region: string,
): string[] {
  const { phone, email, birthday } = secondary;
  const name = formatClientName(secondary);
  const isNameKept = [formatClientName(combined), combined.firstName].map(foldText).includes(foldText(name));
  return compact([
    !isNameKept && `Other name: ${name}`,
    phone && phone !== combined.phone && `Other phone: ${formatPhone(phone, region)}`,
    email && email !== combined.email && `Other email: ${email}`,
    birthday && !combined.birthday?.endsWith(birthday.slice(1)) && `Other birthday: ${birthday.replace('--', '')}`,
  ]);
}

/** Where a field holds one value and both clients have one, that of `primary` is kept. */
export function combineClients(primary: ClientFields, secondary: ClientFields, region: string): ClientFields {
  const hasOwnInterval = primary.returnIntervalDays !== DEFAULT_RETURN_INTERVAL_DAYS;
  const hasLastName =
    primary.lastName !== '' || foldText(primary.firstName).endsWith(foldText(` ${secondary.lastName}`));
  const combined = {
    firstName: primary.firstName,
    lastName: hasLastName ? primary.lastName : secondary.lastName,
    phone: primary.phone ?? secondary.phone,
    email: primary.email ?? secondary.email,
    birthday: combineBirthdays(primary.birthday, secondary.birthday),
    avatarPhotoId: primary.avatarPhotoId ?? secondary.avatarPhotoId,
    tags: uniqBy([...primary.tags, ...secondary.tags], foldText),
    alert: joinTexts(primary.alert, secondary.alert),
    returnIntervalDays: hasOwnInterval ? primary.returnIntervalDays : secondary.returnIntervalDays,
    optOutEmail: primary.optOutEmail || secondary.optOutEmail,
    optOutText: primary.optOutText || secondary.optOutText,
    archived: primary.archived && secondary.archived,
    createdAt: sortDates(primary.createdAt, secondary.createdAt).at(0) ?? null,
    clientSince: sortDates(primary.clientSince, secondary.clientSince).at(0) ?? null,
    recordedLastVisitOn: sortDates(primary.recordedLastVisitOn, secondary.recordedLastVisitOn).at(-1) ?? null,
    snoozedUntil: sortDates(primary.snoozedUntil, secondary.snoozedUntil).at(-1) ?? null,
    distinctFromIds: uniq([...primary.distinctFromIds, ...secondary.distinctFromIds]),
    mergedInto: null,
  };
  const displacedDetails = listDisplacedDetails(secondary, combined, region);
  return { ...combined, notes: joinTexts(primary.notes, secondary.notes, ...displacedDetails) };
}

/** Returns a message for the owner if the combined fields exceed a limit of the client form. */
export function findMergeProblem({ alert, notes, tags }: ClientFields): string | null {
  if (alert.length > MAX_ALERT_LENGTH) return 'The two alerts are too long to fit together. Shorten one, then merge.';
  if (notes.length > MAX_FREE_TEXT_LENGTH) return 'Their notes are too long to fit together. Shorten them, then merge.';
  if (tags.length > MAX_TAG_COUNT) return `Together they have over ${MAX_TAG_COUNT} tags. Remove some, then merge.`;
  return null;
}
