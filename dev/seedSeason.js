import { createSessionDraft } from '../src/controllers/sessionDraft';
import { decodeFixes, encodeFixes } from '../src/storage/fixCodec';
import { createSessionId } from '../src/storage/sessionKeys';
import { track } from '../src/track';
import { MS_PER_DAY, MS_PER_HOUR } from '../src/utils/units';
import { createReplay } from './replay/replayDrive';
import {
  simulateLaps,
  simulateShortcutLap,
  simulateTouristLaps,
} from './simulator';
import { createRandom } from './simulator/random';

// Newest first, so the driver gets quicker over the season.
const SEASON = [
  { simulate: simulateLaps, lapCount: 4, lapTimeSec: 556 },
  { simulate: simulateTouristLaps, lapCount: 2, lapTimeSec: 590 },
  { simulate: simulateLaps, lapCount: 3, lapTimeSec: 571, hasSignalGap: true },
  { simulate: simulateLaps, lapCount: 2, lapTimeSec: 566 },
  { simulate: simulateShortcutLap, lapCount: 1, lapTimeSec: 600 },
  { simulate: simulateTouristLaps, lapCount: 3, lapTimeSec: 615 },
  { simulate: simulateLaps, lapCount: 2, lapTimeSec: 592 },
  { simulate: simulateTouristLaps, lapCount: 1, lapTimeSec: 640 },
  { simulate: simulateLaps, lapCount: 1, lapTimeSec: 604 },
  { simulate: simulateLaps, lapCount: 1, lapTimeSec: 621 },
  { simulate: simulateTouristLaps, lapCount: 1, lapTimeSec: 668 },
  { simulate: simulateTouristLaps, lapCount: 1, lapTimeSec: 690 },
];
// Further sessions copy the last ones: single laps, so 500 fit in localStorage.
const TEMPLATE_COUNT = 5;
const SLOW_ZONES_PER_LAP = 5;
const SLOW_ZONE_LENGTH_M = 200;
const DAYS_BETWEEN_SESSIONS = 7;

/** Returns a speed limit that holds each lap up at a few random positions. */
function createTraffic(lapCount, random) {
  const zones = Array.from({ length: lapCount * SLOW_ZONES_PER_LAP }, () => ({
    startM: random.nextUniform(0, lapCount * track.lengthM),
    speedMps: random.nextUniform(22, 34),
  }));
  return (distM, travelledM) =>
    zones.find(
      ({ startM }) =>
        travelledM >= startM && travelledM < startM + SLOW_ZONE_LENGTH_M,
    )?.speedMps ?? Infinity;
}

async function recordSession(plan, startTimeMs, seed) {
  const { simulate, hasSignalGap, ...options } = plan;
  const limitSpeed = createTraffic(plan.lapCount, createRandom(seed));
  const { fixes } = simulate({ ...options, seed, startTimeMs, limitSpeed });
  if (hasSignalGap) {
    fixes.splice(Math.floor(fixes.length / 2), 8);
  }
  const { drive, play } = createReplay(fixes, {
    voiceOn: false,
    hasTimers: false,
  });
  const draft = createSessionDraft(drive);
  await play();
  return draft.finish();
}

/** Returns `archive` moved to `startedAtMs` and slowed down by `timeScale`. */
function copySession({ record, laps, chunks }, startedAtMs, timeScale) {
  const scaleTime = timeMs => Math.round(timeMs * timeScale);
  const moveTime = timeMs =>
    startedAtMs + scaleTime(timeMs - record.startedAtMs);
  const copyBlock = block =>
    encodeFixes(
      decodeFixes(block).map(fix => ({
        ...fix,
        t: moveTime(fix.t),
        speedKmh: fix.speedKmh / timeScale,
      })),
    );

  function copySummary(summary) {
    const sectorMs = summary.sectorMs.map(scaleTime);
    return {
      ...summary,
      startedAtMs: moveTime(summary.startedAtMs),
      timeMs: sectorMs.reduce((sumMs, timeMs) => sumMs + timeMs),
      sectorMs,
      topSpeedKmh: summary.topSpeedKmh / timeScale,
    };
  }

  return {
    id: createSessionId(startedAtMs),
    record: {
      ...record,
      startedAtMs,
      endedAtMs: moveTime(record.endedAtMs),
      totals: {
        ...record.totals,
        topSpeedKmh: record.totals.topSpeedKmh / timeScale,
      },
      laps: record.laps.map(copySummary),
    },
    laps: laps.map(lap => ({
      ...lap,
      summary: copySummary(lap.summary),
      leadIn: copyBlock(lap.leadIn),
      blocks: lap.blocks.map(copyBlock),
      leadOut: copyBlock(lap.leadOut),
    })),
    chunks: chunks.map(chunk => ({ ...chunk, block: copyBlock(chunk.block) })),
  };
}

/** Adds simulated past sessions. A second call on the same day adds nothing. */
export async function seedSeason(
  runtime,
  { sessionCount = SEASON.length } = {},
) {
  const random = createRandom(1);
  const nowMs = runtime.services.clock.getEpochMs();
  const yesterdayMs = nowMs - (nowMs % MS_PER_DAY) - MS_PER_DAY;
  const archives = [];
  for (let index = 0; index < sessionCount; index++) {
    const startedAtMs =
      yesterdayMs -
      index * DAYS_BETWEEN_SESSIONS * MS_PER_DAY +
      Math.round(random.nextUniform(7, 18) * MS_PER_HOUR);
    if (index < SEASON.length) {
      archives.push(await recordSession(SEASON[index], startedAtMs, index + 1));
    } else {
      const template = archives[SEASON.length - 1 - (index % TEMPLATE_COUNT)];
      const timeScale = Math.round(random.nextUniform(1000, 1060)) / 1000;
      archives.push(copySession(template, startedAtMs, timeScale));
    }
  }
  await Promise.all(archives.map(runtime.sessions.addSession));
}
