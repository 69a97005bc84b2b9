import { MAX_SESSION_NAME_LENGTH } from '../storage/sessionSchemas';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns `name` as one trimmed line within the length limit. */
export function normalizeSessionName(name) {
  return name
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_SESSION_NAME_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE, '');
}

export function getDefaultSessionName(startedAtMs, i18n) {
  const hour = new Date(startedAtMs).getHours();
  if (hour < AFTERNOON_START_HOUR) {
    return i18n.t('sessions.defaultNames.morning');
  }
  return hour < EVENING_START_HOUR
    ? i18n.t('sessions.defaultNames.afternoon')
    : i18n.t('sessions.defaultNames.evening');
}
