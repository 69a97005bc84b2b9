// The ids are Panomax camera ids.
export const CAMERAS = [
  { id: '2527', title: 'Entrance', feedKey: 'webcam:2527' },
  { id: '11220', title: 'Grand Prix track', feedKey: 'webcam:11220' },
  { id: '2835', title: 'Paddock and hotel', feedKey: 'webcam:2835' },
];

// Each feed is fetched, cached and reported on its own.
export const FEED_KEYS = [
  'timetable',
  'forecast',
  'rain',
  ...CAMERAS.map(camera => camera.feedKey),
];

export const PROVIDER_PAGE_URLS = {
  timetable: 'https://nuerburgring.de/open-hours',
  webcams: 'https://nuerburgring.de/info/nuerburgring/webcams',
  weather: 'https://open-meteo.com/',
};
