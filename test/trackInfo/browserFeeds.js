/* eslint-env browser */
// Bundled into a blank page, to run the feeds module on the browser's network.
import { createOriginAxios } from '../../dev/feeds/originAxios';
import { systemClock } from '../../src/services/clock';
import { createFeeds } from '../../src/services/feeds';

window.connectFeeds = origin => {
  window.feeds = createFeeds({
    clock: systemClock,
    axiosInstance: createOriginAxios(origin),
  });
};
