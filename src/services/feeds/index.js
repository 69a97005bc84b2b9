import axios from 'axios';
import { createFeedClient } from './feedClient';
import { fetchTimetable } from './timetableFeed';
import { fetchForecast, fetchRain } from './weatherFeed';
import { fetchWebcam } from './webcamFeed';

/** Creates the feeds service. Each method rejects with a FeedError. */
export function createFeeds({ clock, axiosInstance = axios.create() }) {
  const client = createFeedClient({ clock, axiosInstance });
  return {
    fetchTimetable: () => fetchTimetable(client, clock.getEpochMs()),
    fetchForecast: () => fetchForecast(client, clock.getEpochMs()),
    fetchRain: () => fetchRain(client, clock.getEpochMs()),
    fetchWebcam: (camera, cachedWebcam) =>
      fetchWebcam(client, camera, cachedWebcam),
  };
}
