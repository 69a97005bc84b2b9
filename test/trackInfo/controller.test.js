import { createStore } from 'zustand/vanilla';
import { createFixtureBody } from '../../dev/feeds/fixtureResponses';
import { createFixtureFeeds } from '../../dev/standIns/fixtureFeeds';
import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { createVirtualClock } from '../../dev/standIns/virtualClock';
import { createTrackInfoController } from '../../src/controllers/trackInfoController';
import {
  DEFAULT_SETTINGS,
  DISCLAIMER_VERSION,
} from '../../src/storage/settingsSchema';
import { FEED_KEYS } from '../../src/trackInfo/feedCatalog';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/utils/units';
import { createLoopbackFeeds, NOW_MS } from './loopbackFeeds';
import { respondWith } from './loopbackServer';

const ACCEPTED_SETTINGS = {
  disclaimerAcceptedAt: '2026-06-01T08:00:00.000Z',
  disclaimerVersion: DISCLAIMER_VERSION,
};

function createController({
  clock = createVirtualClock({ startEpochMs: NOW_MS }),
  feeds = createFixtureFeeds({ clock }),
  keyValueStore = createMemoryStore(),
  settings = ACCEPTED_SETTINGS,
} = {}) {
  const showToast = jest.fn();
  const controller = createTrackInfoController({
    services: { clock, feeds, keyValueStore },
    settings: { store: createStore(() => settings) },
    showToast,
  });
  return { controller, clock, feeds, keyValueStore, showToast };
}

async function createFilledStore() {
  const { controller, keyValueStore } = createController();
  await controller.refreshFeeds(FEED_KEYS);
  return keyValueStore;
}

function listEmptyFeedKeys({ store }) {
  return FEED_KEYS.filter(feedKey => store.getState()[feedKey].data === null);
}

test('makes no request before the safety notice is accepted', async () => {
  const { controller, feeds } = createController({
    settings: DEFAULT_SETTINGS,
  });

  await controller.refreshFeeds(FEED_KEYS);

  expect(feeds.requests).toEqual([]);
});

test('uses the fetch time as the update time', async () => {
  const { controller } = createController();

  await controller.refreshFeeds(['timetable']);

  expect(controller.store.getState().timetable.fetchedAt).toBe(
    '2026-06-14T12:20:00.000Z',
  );
});

describe('failures', () => {
  test.each(['timetable', 'forecast', 'rain'])(
    '%s fails alone',
    async feedKey => {
      const { controller } = createController(
        await createLoopbackFeeds({ [feedKey]: respondWith('', 500) }),
      );

      await controller.refreshFeeds(FEED_KEYS);

      expect(listEmptyFeedKeys(controller)).toEqual([feedKey]);
    },
  );

  test('one camera fails alone', async () => {
    const cameraDay = (response, url) =>
      response
        .writeHead(url.pathname.includes('/11220/') ? 422 : 200)
        .end(createFixtureBody(url, NOW_MS));
    const { controller } = createController(
      await createLoopbackFeeds({ cameraDay }),
    );

    await controller.refreshFeeds(FEED_KEYS);

    expect(listEmptyFeedKeys(controller)).toEqual(['webcam:11220']);
  });

  test('invalid responses replace no cached value', async () => {
    const keyValueStore = await createFilledStore();
    const expectedValues = new Map(keyValueStore.values);
    const { feeds, clock } = await createLoopbackFeeds(
      {
        timetable: respondWith({ nordschleife: { year_schedule: {} } }),
        forecast: respondWith({ hourly: { time: [] } }),
        rain: respondWith('[{"minutely_15":'),
        cameraImage: respondWith('<html></html>'),
      },
      NOW_MS + MS_PER_HOUR,
    );
    const { controller } = createController({ feeds, clock, keyValueStore });

    await controller.refreshFeeds(FEED_KEYS);

    expect(keyValueStore.values).toEqual(expectedValues);
    expect(listEmptyFeedKeys(controller)).toEqual([]);
  });
});

describe('toasts', () => {
  test.each([
    ['online', []],
    ['offline', [['trackInfo.toasts.offline']]],
    ['refuse', [['trackInfo.toasts.failed']]],
    ['slow', [['trackInfo.toasts.failed']]],
  ])('a refresh in %s mode shows %j', async (mode, expectedCalls) => {
    const { controller, feeds, clock, showToast } = createController();
    feeds.setMode(mode);

    await Promise.all([
      controller.refreshFeeds(FEED_KEYS),
      clock.advance(10000),
    ]);

    expect(showToast.mock.calls).toEqual(expectedCalls);
  });

  test('overlapping refreshes show one toast', async () => {
    const { controller, feeds, showToast } = createController();
    feeds.setMode('offline');

    await Promise.all([
      controller.refreshFeeds(FEED_KEYS),
      controller.refreshFeeds(FEED_KEYS),
    ]);

    expect(showToast).toHaveBeenCalledTimes(1);
  });

  test('a failure is reported even if a later refresh had nothing to fetch', async () => {
    const { controller, feeds, clock, showToast } = createController({
      keyValueStore: await createFilledStore(),
    });
    feeds.setMode('slow');
    const refresh = controller.refreshFeeds(FEED_KEYS);
    await controller.refreshFeeds(FEED_KEYS, { onlyIfStale: true });

    await Promise.all([refresh, clock.advance(10000)]);

    expect(showToast).toHaveBeenCalledTimes(1);
  });

  test('a failed cache write is reported, and the data is still shown', async () => {
    const { controller, keyValueStore, showToast } = createController();
    keyValueStore.setItem = () => Promise.reject(new Error('Disk full.'));

    await controller.refreshFeeds(FEED_KEYS);

    expect(showToast.mock.calls).toEqual([['trackInfo.toasts.notSaved']]);
    expect(listEmptyFeedKeys(controller)).toEqual([]);
  });
});

describe('cache', () => {
  test('is shown while the request is still pending', async () => {
    const { controller, feeds, clock } = createController({
      keyValueStore: await createFilledStore(),
    });
    feeds.setMode('slow');

    controller.refreshFeeds(['timetable']);
    await clock.advance(1000);

    expect(controller.store.getState().timetable).toMatchObject({
      data: expect.any(Array),
      isFetching: true,
    });
  });

  test.each([
    [14, 0],
    [15, 1],
    [-60, 1],
  ])(
    'a timetable aged %d min causes %d requests on focus',
    async (ageMinutes, requestCount) => {
      const { controller, feeds } = createController({
        keyValueStore: await createFilledStore(),
        clock: createVirtualClock({
          startEpochMs: NOW_MS + ageMinutes * MS_PER_MINUTE,
        }),
      });

      await controller.refreshFeeds(['timetable'], { onlyIfStale: true });

      expect(feeds.requests).toHaveLength(requestCount);
    },
  );

  test('overlapping refreshes share one request', async () => {
    const { controller, feeds } = createController();

    await Promise.all([
      controller.refreshFeeds(['timetable']),
      controller.refreshFeeds(['timetable']),
    ]);

    expect(feeds.requests).toHaveLength(1);
  });

  test('a damaged value is replaced', async () => {
    const { controller, keyValueStore } = createController();
    await keyValueStore.setItem('cache:timetable', '{"version":1,"data":{"da');

    await controller.refreshFeeds(FEED_KEYS, { onlyIfStale: true });

    expect(keyValueStore.values).toEqual((await createFilledStore()).values);
  });
});

describe('reset', () => {
  test('forgets every feed', async () => {
    const { controller } = createController();
    await controller.refreshFeeds(FEED_KEYS);

    await controller.reset();

    expect(listEmptyFeedKeys(controller)).toEqual(FEED_KEYS);
  });

  test('discards a response that arrives afterwards', async () => {
    const { controller, clock, keyValueStore } = createController(
      await createLoopbackFeeds(),
    );
    const refresh = controller.refreshFeeds(FEED_KEYS);
    await clock.advance(0);
    expect(controller.store.getState().timetable.isFetching).toBe(true);

    await controller.reset();
    await refresh;

    expect(await keyValueStore.getAllKeys()).toEqual([]);
  });
});
