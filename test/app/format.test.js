import {
  formatDelta,
  formatLapTime,
  getFormatter,
} from '../../src/utils/format';

test.each([
  [585709, '9:45.70'],
  [59999, '0:59.99'],
  [5642100, '1:34:02.10'],
  [null, '–'],
])('formats the lap time %p as %s', (timeMs, expected) => {
  expect(formatLapTime(timeMs)).toBe(expected);
});

test.each([
  [-1240, '−1.24'],
  [-2, '+0.00'],
  [12710, '+12.71'],
  [59999, '+1:00.00'],
])('formats the delta %p as %s', (deltaMs, expected) => {
  expect(formatDelta(deltaMs)).toBe(expected);
});

test('converts to imperial units', () => {
  const { formatSpeed, formatDistance, formatTemperature } = getFormatter(
    'en',
    'imperial',
  );

  expect([
    formatSpeed(200),
    formatDistance(20786),
    formatTemperature(20),
  ]).toEqual(['124', '12.9 mi', '68°']);
});

test('writes a decimal comma in German', () => {
  expect(getFormatter('de', 'metric').formatDistance(20786)).toBe('20,8 km');
});
