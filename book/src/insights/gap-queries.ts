import {
  findGapFit,
  joinSlots,
  MIN_GAP_DURATION_MIN,
  NEARLY_DUE_DAYS,
  SLOT_DURATION_MIN,
  type Gap,
  type GapFit,
  type PastVisit,
} from '@regulars/core/insights/gaps.ts';
import {
  addDays,
  addMonths,
  getDatePart,
  type Instant,
  type LocalDate,
  type LocalDateTime,
} from '@regulars/core/time/local-time.ts';
import { desc, sql, type SQL } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';
import { listOpenTimes } from '../appointments/open-times.ts';
import type { Book } from '../book.ts';
import type { DueClient } from '../clients/due-queries.ts';
import { clients } from '../clients/tables.ts';
import { isOptedOutByClient } from '../messages/opt-outs.ts';
import type { BookReader } from '../store/database.ts';

const MAX_CANDIDATE_COUNT = 500;
const VISIT_SAMPLE_SIZE = 5;

export interface GapSearch extends Gap {
  /** The client who cancelled. */
  excludedClientId?: string;
}

export type GapCandidate = GapFit &
  Omit<DueClient, 'snoozedUntil' | 'lastService' | 'isLapsed' | 'hasPendingInvitation'>;

const IS_REACHABLE = sql`(
  (email is not null and not opt_out_email and not ${isOptedOutByClient('email')})
  or (phone is not null and not opt_out_text and not ${isOptedOutByClient('text')}))`;

const LATEST_VISITS_JSON = sql<string>`(
  select json_group_array(
    json_object('localStart', local_start, 'durationMin', duration_min, 'service', service) order by local_start desc)
  from (
    select local_start, duration_min, service from appointments
    where client_id = clients.id and status = 'done' order by local_start desc limit ${VISIT_SAMPLE_SIZE}))`;

/** Returns the free working time that is still ahead on the date of `earliest`, from `earliest` on. */
export async function listGaps(book: Book, earliest: LocalDate | LocalDateTime): Promise<Gap[]> {
  const slotStarts = await listOpenTimes(book, { date: getDatePart(earliest), durationMin: SLOT_DURATION_MIN });
  const gaps = joinSlots(slotStarts.filter((localStart) => localStart >= earliest));
  return gaps.filter(({ durationMin }) => durationMin >= MIN_GAP_DURATION_MIN);
}

function isCandidate({ localStart, excludedClientId = '' }: GapSearch, today: LocalDate): SQL {
  return sql`archived = 0 and due_on <= ${addDays(getDatePart(localStart), NEARLY_DUE_DAYS)}
    and ifnull(snoozed_until, '') <= ${today} and ifnull(last_booked_on, '') < ${today}
    and last_visit_on > ${addMonths(today, -12)} and last_visit_on < ${today}
    and id <> ${excludedClientId} and ${IS_REACHABLE}`;
}

/** Sorts clients who usually come at the gap's time first, then those who come on its weekday, then by latest due date. */
export async function listGapCandidates(
  { db }: BookReader,
  search: GapSearch,
  today: LocalDate,
): Promise<GapCandidate[]> {
  const rows = await db
    .select({
      id: clients.id,
      firstName: clients.firstName,
      lastName: clients.lastName,
      avatarPhotoId: clients.avatarPhotoId,
      dueOn: sql<LocalDate>`${clients.dueOn}`,
      lastVisitOn: sql<LocalDate>`${clients.lastVisitOn}`,
      lastInvitedAt: sql<Instant | null>`(select max(invited_at) from invitations where client_id = clients.id)`,
      visitsJson: LATEST_VISITS_JSON,
    })
    .from(clients)
    .where(isCandidate(search, today))
    .orderBy(desc(clients.dueOn))
    .limit(MAX_CANDIDATE_COUNT);

  const candidates = rows.flatMap(({ visitsJson, ...client }) => {
    const fit = findGapFit(search, JSON.parse(visitsJson) as PastVisit[]);
    return fit ? { ...client, ...fit } : [];
  });
  return orderBy(candidates, ['isUsualTime', 'isUsualWeekday'], ['desc', 'desc']);
}
