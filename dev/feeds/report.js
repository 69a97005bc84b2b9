import { CAMERAS } from '../../src/trackInfo/feedCatalog';
import { listForecastHours } from '../../src/trackInfo/forecast';
import { getTrackStatus } from '../../src/trackInfo/status';

function selectWebcamFields({ id, title, imageUrl, capturedAt }) {
  return { id, title, imageUrl, capturedAt };
}

function selectForecastFields({ time, tempC, precipPct, windKmh }) {
  return { time, tempC, precipPct, windKmh };
}

/** Fetches every feed once; returns `{ status, webcams, forecast, errors }`. */
export async function createFeedsReport(feeds, nowMs) {
  const errors = [];

  function recordFailure(feed, request) {
    return request.catch(({ code, message }) => {
      errors.push({ feed, code, message });
      return null;
    });
  }

  const [timetable, forecast, webcams] = await Promise.all([
    recordFailure('status', feeds.fetchTimetable()),
    recordFailure('forecast', feeds.fetchForecast()),
    Promise.all(
      CAMERAS.map(camera =>
        recordFailure(camera.feedKey, feeds.fetchWebcam(camera)),
      ),
    ),
    // The rain outlook is validated, but not printed.
    recordFailure('rain', feeds.fetchRain()),
  ]);
  const fetchedAt = timetable && new Date(nowMs).toISOString();
  return {
    status: getTrackStatus({ data: timetable, fetchedAt }, nowMs, 'en'),
    webcams: webcams.filter(webcam => webcam !== null).map(selectWebcamFields),
    forecast:
      forecast && listForecastHours(forecast, nowMs).map(selectForecastFields),
    errors,
  };
}
