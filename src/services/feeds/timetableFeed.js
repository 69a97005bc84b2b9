import * as v from 'valibot';
import { getBerlinDate, parseBerlinTime } from '../../trackInfo/berlinTime';
import { FeedError } from './feedError';

const TIMETABLE_URL = 'https://nuerburgring.de/track_status';
// These three bound the size of the cached value.
const MAX_DAY_COUNT = 366;
const MAX_PERIOD_COUNT = 8;
const MAX_MESSAGE_LENGTH = 300;

const responseSchema = v.object({
  nordschleife: v.object({ year_schedule: v.record(v.string(), v.unknown()) }),
});

const textSchema = v.fallback(v.pipe(v.string(), v.trim()), '');
const timeOfDaySchema = v.pipe(
  v.nullish(v.string(), ''),
  v.trim(),
  v.regex(/^((([01]?\d|2[0-3]):[0-5]\d|24:00)(:[0-5]\d)?)?$/),
);
const periodSchema = v.object({ start: timeOfDaySchema, end: timeOfDaySchema });

const entrySchema = v.object({
  opened: v.nullish(v.boolean()),
  status: textSchema,
  periods: v.nullish(
    v.pipe(v.array(v.nullable(periodSchema)), v.maxLength(MAX_PERIOD_COUNT)),
    [],
  ),
  message: v.fallback(v.object({ en: textSchema, de: textSchema }), {
    en: '',
    de: '',
  }),
});

/** A non-empty `exclusion` replaces the whole entry; it is not merged. */
function selectEffectiveEntry(entry) {
  const hasExclusion = Object.keys(entry?.exclusion ?? {}).length > 0;
  return hasExclusion ? entry.exclusion : entry;
}

function convertPeriod(date, { start, end }) {
  const endsAtMidnight = end === '00:00' && start !== end;
  const endMs = parseBerlinTime(date, endsAtMidnight ? '24:00' : end);
  return {
    start: new Date(parseBerlinTime(date, start)).toISOString(),
    end: new Date(endMs).toISOString(),
  };
}

/** Sorts `periods` and joins those that touch, so each `end` is a closure. */
function mergePeriods(periods) {
  const sortedPeriods = periods
    .filter(({ start, end }) => start < end)
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  const mergedPeriods = [];
  for (const period of sortedPeriods) {
    const previous = mergedPeriods.at(-1);
    if (!previous || previous.end < period.start) {
      mergedPeriods.push({ ...period });
    } else if (previous.end < period.end) {
      previous.end = period.end;
    }
  }
  return mergedPeriods;
}

function truncateMessage(text) {
  return text.length > MAX_MESSAGE_LENGTH
    ? `${text.slice(0, MAX_MESSAGE_LENGTH)}…`
    : text;
}

/** Returns null for a malformed entry: its state is unknown, not closed. */
function parseDay(date, entry) {
  const result = v.safeParse(entrySchema, selectEffectiveEntry(entry));
  if (!result.success) {
    return null;
  }
  const { opened, status, periods: listedPeriods, message } = result.output;
  const isOpened = opened ?? status === 'opened';
  const periods = (isOpened ? listedPeriods : [])
    .filter(period => period?.start && period.end)
    .map(period => convertPeriod(date, period));
  if (periods.some(({ start, end }) => end < start)) {
    return null;
  }
  return {
    date,
    periods: mergePeriods(periods),
    message: {
      en: truncateMessage(message.en),
      de: truncateMessage(message.de),
    },
  };
}

/** Returns the days from today on, each `{ date, periods, message }`. */
export async function fetchTimetable(client, nowMs) {
  const { nordschleife } = await client.fetchJson(
    TIMETABLE_URL,
    responseSchema,
  );
  const schedule = nordschleife.year_schedule;
  const dates = Object.keys(schedule).filter(key => v.ISO_DATE_REGEX.test(key));
  if (dates.length === 0) {
    throw new FeedError('invalid', 'year_schedule has no date.');
  }
  const currentDate = getBerlinDate(nowMs);
  const upcomingDates = dates
    .filter(date => date >= currentDate)
    .sort()
    .slice(0, MAX_DAY_COUNT);
  const days = upcomingDates
    .map(date => parseDay(date, schedule[date]))
    .filter(day => day !== null);
  // After the season, a timetable with only past dates is valid.
  if (upcomingDates.length > 0 && days.length === 0) {
    throw new FeedError('invalid', 'year_schedule has no valid upcoming day.');
  }
  return days;
}
