// Europe/Berlin, computed from the EU summer-time rule. Time-zone libraries
// read the offset from Intl's `longOffset`, which Hermes needs a polyfill for.
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../utils/units';

const STANDARD_OFFSET_MS = MS_PER_HOUR;
const SUMMER_OFFSET_MS = 2 * MS_PER_HOUR;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Returns 01:00 UTC on the last Sunday of a month of 31 days. */
function getTransitionMs(year, monthIndex) {
  const lastDay = new Date(Date.UTC(year, monthIndex, 31, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * MS_PER_DAY;
}

function getBerlinOffsetMs(epochMs) {
  const year = new Date(epochMs).getUTCFullYear();
  const isSummerTime =
    epochMs >= getTransitionMs(year, MARCH_INDEX) &&
    epochMs < getTransitionMs(year, OCTOBER_INDEX);
  return isSummerTime ? SUMMER_OFFSET_MS : STANDARD_OFFSET_MS;
}

function toBerlinIsoString(time) {
  const epochMs = new Date(time).getTime();
  return new Date(epochMs + getBerlinOffsetMs(epochMs)).toISOString();
}

/** Returns YYYY-MM-DD in Berlin; `time` is epoch ms or an ISO timestamp. */
export function getBerlinDate(time) {
  return toBerlinIsoString(time).slice(0, 10);
}

/** Returns HH:mm in Berlin; `time` is epoch ms or an ISO timestamp. */
export function formatBerlinTime(time) {
  return toBerlinIsoString(time).slice(11, 16);
}

/**
 * Converts `date` (YYYY-MM-DD) and `timeOfDay` (HH:mm or HH:mm:ss) in Berlin
 * to epoch ms. The hour that repeats in October resolves to its first instance.
 */
export function parseBerlinTime(date, timeOfDay) {
  const [hours, minutes, seconds = 0] = timeOfDay.split(':').map(Number);
  const wallClockMs = new Date(date).setUTCHours(hours, minutes, seconds);
  return wallClockMs - getBerlinOffsetMs(wallClockMs - SUMMER_OFFSET_MS);
}

/** Adds `dayCount` to `date` (YYYY-MM-DD), independently of any time zone. */
export function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

export function isDeviceOnBerlinTime(epochMs) {
  const deviceOffsetMs = -new Date(epochMs).getTimezoneOffset() * MS_PER_MINUTE;
  return deviceOffsetMs === getBerlinOffsetMs(epochMs);
}
