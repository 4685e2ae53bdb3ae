import { TEST_TODAY } from '../../support/clock.ts';

/** `time` is as the app shows it, such as "2:30 PM". */
export async function chooseTime(phone, label, time) {
  const [, hour, minutes, period] = /^(\d+)(:\d+) (\w+)$/.exec(time);
  await phone.tap(new RegExp(`^${label}:`));
  await phone.tap(new RegExp(`^${hour}\\s${period}$`), 'radio');
  await phone.tap(minutes, 'radio');
  await phone.tap('Done');
}

/** Chooses `date` (YYYY-MM-DD) in the open date sheet, which shows the month of `shownDate`. */
export async function chooseDate(phone, date, shownDate = TEST_TODAY) {
  const [year, month, day] = date.split('-').map(Number);
  const [shownYear, shownMonth] = shownDate.split('-').map(Number);
  const monthOffset = (year - shownYear) * 12 + month - shownMonth;
  for (let index = 0; index < Math.abs(monthOffset); index += 1) await phone.tap(monthOffset > 0 ? 'Next' : 'Previous');
  // The picker keeps the adjacent months mounted and names a day by its number alone.
  await phone.root.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`).click();
}

export async function chooseClient(phone, fullName) {
  await phone.tap(/^Client:/);
  await phone.root.getByRole('dialog').getByRole('textbox').fill(fullName);
  await phone.root.getByRole('dialog').getByRole('button', { name: fullName }).click();
}

/** Fills the given fields of the open Appointment form, without saving. */
export async function fillAppointmentForm(phone, { date, time, service, durationMin, price }) {
  if (date) {
    await phone.tap(/^Date:/);
    await chooseDate(phone, date);
  }
  if (time) await chooseTime(phone, 'Time', time);
  if (service) await phone.fill('Service', service);
  if (durationMin) await phone.fill('Duration in minutes', String(durationMin));
  if (price) await phone.fill('Price', String(price));
}

/** Books a visit from the open Client detail, and ends there. `fields` is as for `fillAppointmentForm`. */
export async function bookAppointment(phone, fields = {}) {
  await phone.tap('Book');
  await fillAppointmentForm(phone, { service: 'Cut', ...fields });
  await phone.tap('Save');
  await phone.getByRole('tab', 'Visits').waitFor();
}
