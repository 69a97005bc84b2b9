export const DELETED_IDS_KEY = 'sessionsDeleted';
export const SESSION_ID_PATTERN = /^[0-9a-z]{1,16}$/;

const SESSION_KEY_PATTERN = /^(session|lap|fixes):([0-9a-z]+)(?::\d+)?$/;
const SESSION_ID_RADIX = 36;

export function createSessionId(startedAtMs) {
  return Math.abs(Math.round(startedAtMs)).toString(SESSION_ID_RADIX);
}

export function createLapId(sessionId, lapIndex) {
  return `${sessionId}-${lapIndex}`;
}

export function parseLapId(lapId) {
  const [sessionId, lapIndex] = lapId.split('-');
  return { sessionId, lapIndex: Number(lapIndex) };
}

export function getRecordKey(sessionId) {
  return `session:${sessionId}`;
}

export function getLapKey(sessionId, lapIndex) {
  return `lap:${sessionId}:${lapIndex}`;
}

export function getChunkKey(sessionId, blockIndex) {
  return `fixes:${sessionId}:${blockIndex}`;
}

/** Returns `{ prefix, sessionId }`, or null if `key` is another feature's. */
export function parseSessionKey(key) {
  const match = SESSION_KEY_PATTERN.exec(key);
  return match && { prefix: match[1], sessionId: match[2] };
}

/** Picks the lap and chunk keys of `sessionId` from `keys`. */
export function filterFixKeys(keys, sessionId) {
  const lapPrefix = getLapKey(sessionId, '');
  const chunkPrefix = getChunkKey(sessionId, '');
  return keys.filter(
    key => key.startsWith(lapPrefix) || key.startsWith(chunkPrefix),
  );
}

export function listSessionIds(keys) {
  const sessionIds = keys.map(key => parseSessionKey(key)?.sessionId);
  return [...new Set(sessionIds.filter(Boolean))];
}
