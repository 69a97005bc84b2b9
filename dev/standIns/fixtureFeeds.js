// SEAT(trackinfo): the feeds stand-in, used by the preview and the tests
export function createFixtureFeeds() {
  // mode: 'online', 'slow', 'offline' or 'refuse'
  return { setMode() {} };
}
