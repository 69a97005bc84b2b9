import { createStore } from 'zustand/vanilla';
import {
  createFeedCache,
  forecastSchema,
  rainSchema,
  timetableSchema,
  webcamSchema,
} from '../storage/feedCache';
import { hasAcceptedDisclaimer } from '../storage/settingsSchema';
import { CAMERAS, FEED_KEYS } from '../trackInfo/feedCatalog';
import { MS_PER_MINUTE } from '../utils/units';
import { createFeedLoader, INITIAL_FEED_STATE } from './trackInfoFeed';

const TIMETABLE_MAX_AGE_MS = 15 * MS_PER_MINUTE;
const WEATHER_MAX_AGE_MS = 10 * MS_PER_MINUTE;
const WEBCAM_MAX_AGE_MS = 5 * MS_PER_MINUTE;

const INITIAL_STATE = Object.fromEntries(
  FEED_KEYS.map(feedKey => [feedKey, INITIAL_FEED_STATE]),
);

function listFeedDefinitions(feeds) {
  return [
    {
      feedKey: 'timetable',
      dataSchema: timetableSchema,
      maxAgeMs: TIMETABLE_MAX_AGE_MS,
      fetchData: () => feeds.fetchTimetable(),
    },
    {
      feedKey: 'forecast',
      dataSchema: forecastSchema,
      maxAgeMs: WEATHER_MAX_AGE_MS,
      fetchData: () => feeds.fetchForecast(),
    },
    {
      feedKey: 'rain',
      dataSchema: rainSchema,
      maxAgeMs: WEATHER_MAX_AGE_MS,
      fetchData: () => feeds.fetchRain(),
    },
    ...CAMERAS.map(camera => ({
      feedKey: camera.feedKey,
      dataSchema: webcamSchema,
      maxAgeMs: WEBCAM_MAX_AGE_MS,
      fetchData: cachedWebcam => feeds.fetchWebcam(camera, cachedWebcam),
    })),
  ];
}

/** `results` holds an error code or null for each feed of one refresh. */
function selectToastKey(results) {
  const errorCodes = results.filter(result => result !== null);
  if (errorCodes.length === 0) {
    return null;
  }
  if (errorCodes.every(code => code === 'cacheWrite')) {
    return 'trackInfo.toasts.notSaved';
  }
  if (errorCodes.length < results.length) {
    return 'trackInfo.toasts.partlyFailed';
  }
  return errorCodes.every(code => code === 'network')
    ? 'trackInfo.toasts.offline'
    : 'trackInfo.toasts.failed';
}

/**
 * Holds `{ data, fetchedAt, errorCode, isFetching }` for each feed key. Caches
 * are read on first use, so pictures never delay the launch.
 */
export function createTrackInfoController({ services, settings, showToast }) {
  const { clock, feeds, keyValueStore } = services;
  const store = createStore(() => INITIAL_STATE);
  let loaders = createLoaders();
  let toastCount = 0;

  function createLoader({ feedKey, dataSchema, maxAgeMs, fetchData }) {
    return createFeedLoader({
      clock,
      maxAgeMs,
      fetchData,
      cache: createFeedCache({ keyValueStore, feedKey, dataSchema }),
      getState: () => store.getState()[feedKey],
      updateState: patch =>
        store.setState(state => ({
          [feedKey]: { ...state[feedKey], ...patch },
        })),
    });
  }

  function createLoaders() {
    return Object.fromEntries(
      listFeedDefinitions(feeds).map(definition => [
        definition.feedKey,
        createLoader(definition),
      ]),
    );
  }

  /** Refreshes `feedKeys` without a toast; resolves to their error codes. */
  async function refreshSilently(feedKeys, { onlyIfStale = false } = {}) {
    if (!hasAcceptedDisclaimer(settings.store.getState())) {
      return [];
    }
    return Promise.all(
      feedKeys.map(feedKey => loaders[feedKey].refresh({ onlyIfStale })),
    );
  }

  async function refreshFeeds(feedKeys, options) {
    const initialToastCount = toastCount;
    const toastKey = selectToastKey(await refreshSilently(feedKeys, options));
    // Overlapping refreshes share their requests, so only the first reports.
    if (toastKey && toastCount === initialToastCount) {
      toastCount += 1;
      showToast(toastKey);
    }
  }

  function dispose() {
    return Promise.all(Object.values(loaders).map(loader => loader.dispose()));
  }

  async function reset() {
    await dispose();
    loaders = createLoaders();
    store.setState(INITIAL_STATE);
  }

  return { store, refreshFeeds, refreshSilently, reset, dispose };
}
