import { parseArgs } from 'node:util';
import { systemClock } from '../../src/services/clock';
import { createFeeds } from '../../src/services/feeds';
import { createOriginAxios } from './originAxios';
import { createFeedsReport } from './report';

const USAGE = `Usage: npm run -s feeds -- (--live | --origin URL) [--at ISO]

Runs the app's feeds module and prints {status, webcams, forecast, errors} as JSON.

  --live        call the real providers
  --origin URL  send each request's path and query to this server instead
  --at ISO      the current time, with its offset (2026-06-14T12:00:00Z)`;

const USAGE_EXIT_CODE = 2;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:?\d\d)$/;

function parseOptions() {
  const { live, origin, at } = parseArgs({
    options: {
      live: { type: 'boolean', default: false },
      origin: { type: 'string' },
      at: { type: 'string', default: new Date().toISOString() },
    },
  }).values;
  if (live === (origin !== undefined)) {
    throw new Error('Exactly one of --live and --origin is required.');
  }
  if (!live && !(URL.canParse(origin) && /^https?:/.test(origin))) {
    throw new Error(`--origin must be an http(s) URL, got "${origin}".`);
  }
  const nowMs = Date.parse(at);
  if (!TIMESTAMP_PATTERN.test(at) || Number.isNaN(nowMs)) {
    throw new Error(`--at must be an ISO time with an offset, got "${at}".`);
  }
  return { live, origin, nowMs };
}

async function printReport({ live, origin, nowMs }) {
  const feeds = createFeeds({
    clock: { ...systemClock, getEpochMs: () => nowMs },
    axiosInstance: live ? undefined : createOriginAxios(origin),
  });
  console.log(JSON.stringify(await createFeedsReport(feeds, nowMs), null, 2));
}

try {
  printReport(parseOptions());
} catch (error) {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = USAGE_EXIT_CODE;
}
