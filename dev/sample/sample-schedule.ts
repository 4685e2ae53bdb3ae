import { DEFAULT_WORKING_HOURS } from '@regulars/core/profile/working-hours.ts';
import {
  addDays,
  getWeekday,
  toLocalTime,
  toMinuteOfDay,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '@regulars/core/time/local-time.ts';
import { range, remove, sumBy } from 'es-toolkit';
import type { Random } from './random.ts';
import { getSampleTreatment, SAMPLE_TREATMENTS, type SampleTreatment } from './sample-menu.ts';

const ACTIVE_CLIENTS_PER_CHAIR = 260;
const VISITS_PER_CHAIR = 12_500;
/** The longest notice of a client who does not rebook at their visit. */
export const MAX_NOTICE_DAYS = 12;

interface Shift {
  start: LocalTime;
  end: LocalTime;
}

export const LUNCH: Shift = { start: '13:00', end: '13:45' };
const MORNING: Shift = { start: '09:00', end: LUNCH.start };
const AFTERNOON: Shift = { start: LUNCH.end, end: '18:00' };

/** The visits of the first clients, which fall on today whatever its weekday. */
export const TODAY_VISITS = [
  { time: '10:45', serviceNames: ['Color', 'Cut'], intervalDays: 35, visitCount: 15 },
  { time: '09:00', serviceNames: ['Gloss'], intervalDays: 56, visitCount: 8 },
  { time: '14:30', serviceNames: ['Skin fade'], intervalDays: 21, visitCount: 20 },
  { time: '16:30', serviceNames: ['Color'], intervalDays: 49, visitCount: 6 },
];

export interface ClientSchedule {
  treatment: SampleTreatment;
  intervalDays: number;
  shift: Shift;
  /** Whether the client books each visit at the previous one. */
  isRebooker: boolean;
  visitCount: number;
  /** Latest first. */
  visitStarts: LocalDateTime[];
  /** The latest day, relative to today, on which the next visit to generate can fall. */
  latestDayOffset: number;
}

function createTodaySchedules(today: LocalDate): ClientSchedule[] {
  return TODAY_VISITS.map(({ time, serviceNames, intervalDays, visitCount }) => ({
    treatment: getSampleTreatment(serviceNames),
    intervalDays,
    shift: time < LUNCH.start ? MORNING : AFTERNOON,
    isRebooker: true,
    visitCount,
    visitStarts: [`${today}T${time}`],
    latestDayOffset: -intervalDays,
  }));
}

function createSchedules(clientCount: number, visitCount: number, random: Random): ClientSchedule[] {
  const schedules = range(clientCount).map((index): ClientSchedule => {
    const treatment = random.pickItem(SAMPLE_TREATMENTS);
    const intervalDays = random.pickInteger(...treatment.intervalWeeks) * 7;
    const nextVisitOffset = random.pickInteger(1, intervalDays);
    const isRebooker = random.pickBoolean(55);
    const isNextVisitBooked = isRebooker || nextVisitOffset <= random.pickInteger(0, MAX_NOTICE_DAYS);
    return {
      treatment,
      intervalDays,
      shift: index % 2 === 0 ? MORNING : AFTERNOON,
      isRebooker,
      visitCount: 1,
      visitStarts: [],
      latestDayOffset: isNextVisitBooked ? nextVisitOffset : nextVisitOffset - intervalDays,
    };
  });
  const weightedSchedules = schedules.flatMap((schedule) => range(random.pickInteger(0, 30)).map(() => schedule));
  for (let index = clientCount; index < visitCount; index += 1) random.pickItem(weightedSchedules).visitCount += 1;
  return schedules;
}

/** Fills one chair for one day with visits that do not overlap. */
function fillDay(activeSchedules: ClientSchedule[], date: LocalDate, dayOffset: number, random: Random): void {
  const candidates = activeSchedules
    .filter((schedule) => schedule.latestDayOffset >= dayOffset)
    .sort((first, second) => second.latestDayOffset - first.latestDayOffset);

  for (const shift of [MORNING, AFTERNOON]) {
    let minute = toMinuteOfDay(shift.start);
    for (const schedule of candidates) {
      const { durationMin } = schedule.treatment.selection;
      if (schedule.shift !== shift || minute + durationMin > toMinuteOfDay(shift.end)) continue;
      schedule.visitStarts.push(`${date}T${toLocalTime(minute)}`);
      // A closed or full day moves a visit earlier, which the asymmetric jitter offsets.
      schedule.latestDayOffset = dayOffset - schedule.intervalDays + random.pickInteger(-3, 5);
      minute += durationMin + random.pickItem([0, 0, 0, 15]);
    }
  }
}

/** Generates visits backwards in time. When a client's history is complete, a former client takes the slot. */
export function generateSchedules(
  clientCount: number,
  visitCount: number,
  today: LocalDate,
  random: Random,
): ClientSchedule[] {
  const todaySchedules = createTodaySchedules(today);
  const remainingVisitCount = visitCount - sumBy(todaySchedules, (schedule) => schedule.visitCount);
  const schedules = [
    ...todaySchedules,
    ...createSchedules(clientCount - todaySchedules.length, remainingVisitCount, random),
  ];
  const chairCount = Math.ceil(visitCount / VISITS_PER_CHAIR);
  const formerSchedules = [...schedules];
  const activeSchedules = formerSchedules.splice(0, chairCount * ACTIVE_CLIENTS_PER_CHAIR);
  const lastDayOffset = Math.max(...activeSchedules.map(({ latestDayOffset }) => latestDayOffset));

  for (let dayOffset = lastDayOffset; activeSchedules.length > 0; dayOffset -= 1) {
    const date = addDays(today, dayOffset);
    if (!DEFAULT_WORKING_HOURS.some(({ weekday }) => weekday === getWeekday(date))) continue;
    // Today, `TODAY_VISITS` occupy one chair.
    const freeChairCount = date === today ? chairCount - 1 : chairCount;
    for (let chair = 0; chair < freeChairCount; chair += 1) fillDay(activeSchedules, date, dayOffset, random);
    const completed = remove(activeSchedules, (schedule) => schedule.visitStarts.length === schedule.visitCount);
    for (const schedule of formerSchedules.splice(0, completed.length)) {
      schedule.latestDayOffset = dayOffset - schedule.intervalDays;
      activeSchedules.push(schedule);
    }
  }
  return schedules;
}
