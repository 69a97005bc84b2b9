import { addCalendarDays, getBerlinDate } from './berlinTime';

const UPCOMING_DAY_COUNT = 14;
const OTHER_TRACK_PATTERN = /grand.?prix|\bGP\b|sprint|gesamtstrecke/i;
const COMBINATION_PATTERN =
  /[ck]ombin|entire|gesamt|in[ck]l|[+&]|nordschleife (and|with|und|mit)/i;

// An event's name ("Truck Grand Prix") matches the first pattern only.
function hasCombinedLayout(day) {
  return Object.values(day.message).some(
    text => OTHER_TRACK_PATTERN.test(text) && COMBINATION_PATTERN.test(text),
  );
}

function getDayState(day, isOpen) {
  if (!day) {
    return 'unknown';
  }
  if (!isOpen) {
    return 'closed';
  }
  return hasCombinedLayout(day) ? 'restricted' : 'open';
}

function selectMessage(day, language) {
  return day ? day.message[language] || day.message.en || day.message.de : '';
}

/**
 * Derives the TrackStatus at `nowMs` from the timetable feed, whose `data` is
 * its days in date order, or null. `closesAt` is set while the track is open,
 * and otherwise `opensAt`, if the timetable lists another opening.
 */
export function getTrackStatus({ data, fetchedAt }, nowMs, language) {
  const days = data ?? [];
  const currentDate = getBerlinDate(nowMs);
  const today = days.find(day => day.date === currentDate);
  const period = days
    .flatMap(day => day.periods)
    .find(({ end }) => nowMs < Date.parse(end));
  const isOpen = period !== undefined && Date.parse(period.start) <= nowMs;
  return {
    state: getDayState(today, isOpen),
    message: selectMessage(today, language),
    updatedAt: fetchedAt,
    closesAt: isOpen ? period.end : null,
    opensAt: period && !isOpen ? period.start : null,
  };
}

/** Lists 14 days from today; a date missing from `days` is 'unknown'. */
export function listUpcomingDays(days, nowMs, language) {
  const currentDate = getBerlinDate(nowMs);
  return Array.from({ length: UPCOMING_DAY_COUNT }, (_, dayOffset) => {
    const date = addCalendarDays(currentDate, dayOffset);
    const day = days.find(candidate => candidate.date === date);
    const periods = day?.periods ?? [];
    return {
      date,
      periods,
      state: getDayState(day, periods.length > 0),
      message: selectMessage(day, language),
    };
  });
}
