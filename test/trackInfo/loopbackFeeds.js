import { createOriginAxios } from '../../dev/feeds/originAxios';
import { createVirtualClock } from '../../dev/standIns/virtualClock';
import { createFeeds } from '../../src/services/feeds';
import { startLoopbackServer } from './loopbackServer';

// 14:20 in Berlin.
export const NOW_MS = Date.parse('2026-06-14T12:20:00Z');

const openServers = [];

afterEach(() => Promise.all(openServers.splice(0).map(item => item.close())));

/** Connects the real feeds module to a server that closes after the test. */
export async function createLoopbackFeeds(handlers, nowMs = NOW_MS) {
  const server = await startLoopbackServer(nowMs, handlers);
  openServers.push(server);
  const clock = createVirtualClock({ startEpochMs: nowMs });
  const axiosInstance = createOriginAxios(server.origin);
  return { server, clock, feeds: createFeeds({ clock, axiosInstance }) };
}
