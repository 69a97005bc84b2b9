import { addCalendarDays } from '../../src/trackInfo/berlinTime';
import { getTrackStatus, listUpcomingDays } from '../../src/trackInfo/status';
import { createLoopbackFeeds, NOW_MS } from './loopbackFeeds';
import { respondWith } from './loopbackServer';

const TODAY = '2026-06-14';
const TOMORROW = '2026-06-15';
const CLOSED_DAY = { opened: false, status: 'closed', periods: [] };

function createOpenDay(...ranges) {
  const periods = ranges.map(range => {
    const [start, end] = range.split('-');
    return { start, end };
  });
  return { opened: true, status: 'opened', periods };
}

const OPEN_DAY = createOpenDay('08:00-19:00');

async function fetchDays(schedule, nowMs = NOW_MS, trackFields = {}) {
  const body = { nordschleife: { ...trackFields, year_schedule: schedule } };
  const { feeds } = await createLoopbackFeeds(
    { timetable: respondWith(body) },
    nowMs,
  );
  return feeds.fetchTimetable();
}

async function fetchStatus(
  schedule,
  { at, language = 'en', trackFields } = {},
) {
  const nowMs = at ? Date.parse(at) : NOW_MS;
  const data = await fetchDays(schedule, nowMs, trackFields);
  return getTrackStatus({ data, fetchedAt: null }, nowMs, language);
}

describe('state', () => {
  test.each([
    ['03:00:00', 'closed'],
    ['07:59:59', 'closed'],
    ['08:00:00', 'open'],
    ['18:59:59', 'open'],
    ['19:00:00', 'closed'],
  ])('at %s on a day opened from 08:00 to 19:00 is %s', async (time, state) => {
    const at = `${TODAY}T${time}+02:00`;

    expect(await fetchStatus({ [TODAY]: OPEN_DAY }, { at })).toMatchObject({
      state,
    });
  });

  test.each([
    [
      'an exclusion that opens a closed day',
      'open',
      { ...CLOSED_DAY, exclusion: OPEN_DAY },
    ],
    [
      'an exclusion that closes an open day',
      'closed',
      { ...OPEN_DAY, exclusion: CLOSED_DAY },
    ],
    [
      'an exclusion without periods',
      'closed',
      { ...OPEN_DAY, exclusion: { opened: true } },
    ],
    ['only an exclusion', 'open', { exclusion: OPEN_DAY }],
    ['a null exclusion', 'open', { ...OPEN_DAY, exclusion: null }],
    ['an empty exclusion', 'open', { ...OPEN_DAY, exclusion: {} }],
    ['periods but opened: false', 'closed', { ...OPEN_DAY, opened: false }],
    ['a status but opened: null', 'open', { ...OPEN_DAY, opened: null }],
    ['no field but opened: false', 'closed', { opened: false }],
    ['null periods', 'closed', { opened: true, periods: null }],
    ['a null message', 'open', { ...OPEN_DAY, message: null }],
    [
      'a blank period beside a valid one',
      'open',
      createOpenDay('-', '08:00-19:00'),
    ],
    ['a period that ends at midnight', 'open', createOpenDay('8:00-00:00')],
    ['unreadable hours', 'unknown', createOpenDay('8 Uhr-19 Uhr')],
    [
      'a period that ends before it starts',
      'unknown',
      createOpenDay('19:00-08:00'),
    ],
    ['a null entry', 'unknown', null],
  ])('of a day with %s is %s', async (_, state, entry) => {
    const status = await fetchStatus({ [TODAY]: entry, [TOMORROW]: OPEN_DAY });

    expect(status.state).toBe(state);
  });

  test('is unknown without an entry for today', async () => {
    expect((await fetchStatus({ [TOMORROW]: OPEN_DAY })).state).toBe('unknown');
  });

  test('is unknown without a timetable', () => {
    const status = getTrackStatus(
      { data: null, fetchedAt: null },
      NOW_MS,
      'en',
    );

    expect(status).toMatchObject({ state: 'unknown', message: '' });
  });

  test('ignores the track-level opened flag', async () => {
    const status = await fetchStatus(
      { [TODAY]: OPEN_DAY },
      { trackFields: { opened: false } },
    );

    expect(status.state).toBe('open');
  });

  test.each([
    ['restricted', { en: 'Entire track (Nordschleife + Grand Prix Track)' }],
    ['restricted', { en: 'Combined Nordschleife & Sprint Track' }],
    ['restricted', { de: 'Nordschleife mit GP-Strecke' }],
    ['restricted', { de: 'Gesamtstrecke' }],
    ['open', { en: 'Spring driving days' }],
    ['open', { en: 'Heavy traffic because of the Truck Grand Prix' }],
  ])('is %s with the message %j', async (state, message) => {
    const status = await fetchStatus({ [TODAY]: { ...OPEN_DAY, message } });

    expect(status.state).toBe(state);
  });

  test('is closed outside the hours of a combined layout', async () => {
    const entry = {
      ...createOpenDay('17:00-19:00'),
      message: { en: 'Combined with the sprint track' },
    };

    expect((await fetchStatus({ [TODAY]: entry })).state).toBe('closed');
  });

  test.each([
    ['2026-03-29T05:59:00Z', 'closed'],
    ['2026-03-29T06:00:00Z', 'open'],
    ['2026-03-29T17:00:00Z', 'closed'],
    ['2026-10-25T06:59:00Z', 'closed'],
    ['2026-10-25T07:00:00Z', 'open'],
    ['2026-10-25T17:59:00Z', 'open'],
  ])('at %s on a clock-change day is %s', async (at, state) => {
    const status = await fetchStatus({ [at.slice(0, 10)]: OPEN_DAY }, { at });

    expect(status.state).toBe(state);
  });

  test('follows the date in Berlin while UTC is still on the day before', async () => {
    const at = '2026-06-14T22:30:00Z';

    const status = await fetchStatus({ [TOMORROW]: OPEN_DAY }, { at });

    expect(status.state).toBe('closed');
  });
});

describe('closing and opening times', () => {
  test('closesAt spans periods that touch or overlap', async () => {
    const entry = createOpenDay('15:00-18:00', '08:00-15:00', '09:00-10:00');

    const status = await fetchStatus({ [TODAY]: entry });

    expect(status.closesAt).toBe('2026-06-14T16:00:00.000Z');
  });

  test('opensAt is the second period during a break', async () => {
    const entry = createOpenDay('08:00-12:00', '15:00-18:00');

    const status = await fetchStatus({ [TODAY]: entry });

    expect(status.opensAt).toBe('2026-06-14T13:00:00.000Z');
  });

  test('opensAt is the earliest opening of an unsorted timetable', async () => {
    const status = await fetchStatus({
      '2026-07-20': OPEN_DAY,
      '2026-07-04': createOpenDay('17:15-19:30'),
      [TODAY]: CLOSED_DAY,
    });

    expect(status.opensAt).toBe('2026-07-04T15:15:00.000Z');
  });
});

test.each([
  ['de', { en: 'Fog', de: 'Nebel' }, 'Nebel'],
  ['en', { en: '', de: 'Nebel' }, 'Nebel'],
  ['de', { en: 'Fog', de: null }, 'Fog'],
])('the %s message of %j is "%s"', async (language, message, expected) => {
  const schedule = { [TODAY]: { ...OPEN_DAY, message } };

  expect((await fetchStatus(schedule, { language })).message).toBe(expected);
});

test('lists 14 days, with unlisted ones as unknown', async () => {
  const days = await fetchDays({ [TODAY]: OPEN_DAY, [TOMORROW]: CLOSED_DAY });

  const states = listUpcomingDays(days, NOW_MS, 'en').map(day => day.state);

  expect(states).toEqual(['open', 'closed', ...Array(12).fill('unknown')]);
});

test.each([[null], [{}], [[]], [{ [TODAY]: null }], [{ note: OPEN_DAY }]])(
  'rejects the year_schedule %j',
  async schedule => {
    await expect(fetchDays(schedule)).rejects.toMatchObject({
      code: 'invalid',
    });
  },
);

test('accepts a timetable whose season has ended', async () => {
  expect(await fetchDays({ '2026-05-01': OPEN_DAY })).toEqual([]);
});

test('keeps a timetable of nearly 2 MB under 300 kB', async () => {
  const message = { en: 'x'.repeat(800), de: 'y'.repeat(800) };
  const entries = Array.from({ length: 1000 }, (_, dayOffset) => [
    addCalendarDays(TODAY, dayOffset),
    { ...OPEN_DAY, message },
  ]);

  const days = await fetchDays(Object.fromEntries(entries));

  expect(JSON.stringify(days).length).toBeLessThan(300000);
});
