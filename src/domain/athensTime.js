// Every date in the app is shown and picked in Greek time. A "day" is a YYYY-MM-DD string.
export const ATHENS_TIME_ZONE = 'Europe/Athens';
export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const hourFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: ATHENS_TIME_ZONE,
  hour: '2-digit',
  hour12: false,
});

// Hermes lacks the `longOffset` format on which time zone libraries rely, so the offset, always a
// whole number of hours in Greece, is derived from the formatted hour.
function getAthensOffsetMs(date) {
  return ((parseInt(hourFormat.format(date), 10) - date.getUTCHours() + 24) % 24) * HOUR_MS;
}

/** Returns the `day` and the `time` (HH:mm) that a clock in Athens shows at `instant`. */
export function splitAthensTime(instant) {
  const date = new Date(instant);
  const wallClock = new Date(date.getTime() + getAthensOffsetMs(date)).toISOString();
  return { day: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

export function getAthensDay(instant) {
  return splitAthensTime(instant).day;
}

export function createAthensDate(day, time) {
  const wallClockMs = Date.parse(`${day}T${time}:00Z`);
  const estimate = new Date(wallClockMs - getAthensOffsetMs(new Date(wallClockMs)));
  return new Date(wallClockMs - getAthensOffsetMs(estimate));
}

export function addDays(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(firstDay, lastDay) {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_MS;
}

/** Returns the days from Monday to Sunday of the week that contains `day`. */
export function listWeekDays(day) {
  const daysSinceMonday = (new Date(day).getUTCDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, index) => addDays(day, index - daysSinceMonday));
}

export function isDeviceOnAthensTime(instant) {
  const date = new Date(instant);
  return -date.getTimezoneOffset() * 60_000 === getAthensOffsetMs(date);
}
