import { DEFAULT_WORKING_HOURS } from '@regulars/core/profile/working-hours.ts';
import {
  addDays,
  getWeekday,
  toLocalTime,
  toMinuteOfDay,
  type LocalDate,
  type LocalDateTime,
} from '@regulars/core/time/local-time.ts';
import { range, remove } from 'es-toolkit';
import type { Random } from './random.ts';
import { SAMPLE_SERVICES, type SampleService } from './sample-menu.ts';

const BOOKING_HORIZON_DAYS = 35;
const ACTIVE_CLIENTS_PER_CHAIR = 260;
const VISITS_PER_CHAIR = 12_500;

export interface ClientSchedule {
  service: SampleService;
  intervalDays: number;
  visitCount: number;
  /** Latest first. */
  visitStarts: LocalDateTime[];
  /** The latest day, relative to today, on which the next visit to generate can fall. */
  latestDayOffset: number;
}

function createSchedules(clientCount: number, visitCount: number, random: Random): ClientSchedule[] {
  const schedules = range(clientCount).map((): ClientSchedule => {
    const service = random.pickItem(SAMPLE_SERVICES);
    const intervalDays = random.pickInteger(...service.intervalWeeks) * 7;
    const lastVisitOffset = -random.pickInteger(0, intervalDays + 3);
    const isRebooked = random.pickInteger(0, BOOKING_HORIZON_DAYS) > lastVisitOffset + intervalDays;
    return {
      service,
      intervalDays,
      visitCount: 1,
      visitStarts: [],
      latestDayOffset: lastVisitOffset + (isRebooked ? intervalDays : 0),
    };
  });
  const weightedSchedules = schedules.flatMap((schedule) => range(random.pickInteger(0, 9)).map(() => schedule));
  for (let index = clientCount; index < visitCount; index += 1) random.pickItem(weightedSchedules).visitCount += 1;
  return schedules;
}

/** Fills one chair for one day with visits that do not overlap. */
function fillDay(activeSchedules: ClientSchedule[], date: LocalDate, dayOffset: number, random: Random): void {
  const hours = DEFAULT_WORKING_HOURS.find(({ weekday }) => weekday === getWeekday(date));
  if (!hours) return;
  const candidates = activeSchedules
    .filter((schedule) => schedule.latestDayOffset >= dayOffset)
    .sort((first, second) => second.latestDayOffset - first.latestDayOffset);

  let minute = toMinuteOfDay(hours.start) + random.pickItem([0, 0, 30]);
  for (const schedule of candidates) {
    if (minute + schedule.service.durationMin > toMinuteOfDay(hours.end)) break;
    schedule.visitStarts.push(`${date}T${toLocalTime(minute)}`);
    schedule.latestDayOffset = dayOffset - schedule.intervalDays + random.pickInteger(-4, 4);
    minute += schedule.service.durationMin + random.pickItem([0, 0, 15, 15, 45]);
  }
}

/** Generates visits backwards in time. When a client's history is complete, a former client takes the slot. */
export function generateSchedules(
  clientCount: number,
  visitCount: number,
  today: LocalDate,
  random: Random,
): ClientSchedule[] {
  const schedules = createSchedules(clientCount, visitCount, random);
  const chairCount = Math.ceil(visitCount / VISITS_PER_CHAIR);
  const formerSchedules = [...schedules];
  const activeSchedules = formerSchedules.splice(0, chairCount * ACTIVE_CLIENTS_PER_CHAIR);

  for (let dayOffset = BOOKING_HORIZON_DAYS; activeSchedules.length > 0; dayOffset -= 1) {
    for (let chair = 0; chair < chairCount; chair += 1)
      fillDay(activeSchedules, addDays(today, dayOffset), dayOffset, random);
    const completed = remove(activeSchedules, (schedule) => schedule.visitStarts.length === schedule.visitCount);
    for (const schedule of formerSchedules.splice(0, completed.length)) {
      schedule.latestDayOffset = dayOffset - random.pickInteger(1, schedule.intervalDays);
      activeSchedules.push(schedule);
    }
  }
  return schedules;
}
