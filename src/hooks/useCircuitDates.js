import { useTranslation } from 'react-i18next';
import {
  addCalendarDays,
  formatBerlinTime,
  getBerlinDate,
} from '../trackInfo/berlinTime';
import { useFormat } from './useFormat';

const DAY_OFFSETS = { yesterday: -1, today: 0, tomorrow: 1 };

// Constructing Intl formats is slow in Hermes.
const shortDateFormats = {};

function getShortDateFormat(localeTag) {
  shortDateFormats[localeTag] ??= new Intl.DateTimeFormat(localeTag, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  return shortDateFormats[localeTag];
}

/** Returns formatters for dates and times in Berlin, relative to `nowMs`. */
export function useCircuitDates(nowMs) {
  const { t } = useTranslation();
  const format = useFormat();
  const currentDate = getBerlinDate(nowMs);

  /** Formats `date` (YYYY-MM-DD), with its year unless that is the current. */
  function formatDate(date) {
    const [year, month, day] = date.split('-').map(Number);
    // Intl formats in the device's zone, so the Date is built in that zone too.
    const localNoon = new Date(year, month - 1, day, 12);
    return currentDate.startsWith(String(year))
      ? getShortDateFormat(format.localeTag).format(localNoon)
      : format.formatDate(localNoon);
  }

  function getDayName(date) {
    return (
      Object.keys(DAY_OFFSETS).find(
        name => addCalendarDays(currentDate, DAY_OFFSETS[name]) === date,
      ) ?? 'other'
    );
  }

  /** As a label: "Today", "Sat 20 Jun". */
  function formatDay(date) {
    return t(`trackInfo.days.${getDayName(date)}`, { date: formatDate(date) });
  }

  /** As a label: "Today 13:50". */
  function formatDayAndTime(time) {
    return `${formatDay(getBerlinDate(time))} ${formatBerlinTime(time)}`;
  }

  /** Within a sentence: "13:50" today, else "yesterday 13:50". */
  function formatInlineTime(time) {
    const date = getBerlinDate(time);
    return t(`trackInfo.inlineTimes.${getDayName(date)}`, {
      date: formatDate(date),
      time: formatBerlinTime(time),
    });
  }

  return { formatDay, formatDayAndTime, formatInlineTime };
}
