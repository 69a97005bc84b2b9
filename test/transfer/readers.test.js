import {
  assertFileSize,
  MAX_FILE_SIZE_BYTES,
  readRecording,
  readRecordingInSlices,
  writeRecording,
} from '../../src/formats';
import {
  APP_CSV,
  GPX,
  RACEBOX_CSV,
  RACECHRONO_CSV,
  SAMPLE_FILES,
  START_TIME_MS,
  TRACKADDICT_CSV,
  VBO,
} from './sampleFiles';
import { LAP_CSV, LAP_FIXES } from './support';

const EXPECTED_FIXES = [
  [START_TIME_MS, 50.35, 6.95, 144],
  [START_TIME_MS + 1000, 50.3501, 6.9505, 180],
].map(([t, lat, lon, speedKmh]) => ({
  t,
  lat: expect.closeTo(lat, 8),
  lon: expect.closeTo(lon, 8),
  speedKmh: expect.closeTo(speedKmh, 2),
}));

const VARIANTS = {
  'tab-separated CSV': APP_CSV.replaceAll(',', '\t'),
  'CSV with CR line ends': APP_CSV.replaceAll('\n', '\r'),
  'CSV with padded cells': APP_CSV.replaceAll(',', ' , '),
  'CSV with quoted cells and CRLF': APP_CSV.replace(
    /[^,\n]+/g,
    '"$&"',
  ).replaceAll('\n', '\r\n'),
  'CSV with grouped digits': APP_CSV.replace(
    '1781429400250',
    '"1,781,429,400,250"',
  ),
  'CSV with a repeated header': APP_CSV.replace(/(.*\n)(.*\n)/, '$1$2$1'),
  'CSV with a second row of units': RACECHRONO_CSV.replace(
    '1781429401.25',
    'ms,,deg,mph,deg,deg,mph,mph\r\n$&',
  ),
  'CSV cut off within a row': `${APP_CSV}1781429402250,50.3`,
  'CSV with a row without a position': `${APP_CSV}1781429402250,,,,,\n`,
  'CSV with German dates': RACEBOX_CSV.replaceAll('2026-06-14T', '14.06.2026 '),
  'CSV with UTC offsets': RACEBOX_CSV.replace(/T09(\S{10})Z/g, 'T11$1+02:00'),
  'VBO with lng before lat': VBO.replace('lat long', 'lng lat').replace(
    /(\+\S+) (-\S+)/g,
    '$2 $1',
  ),
  'VBO in upper case': VBO.toUpperCase(),
  'VBO in mph': VBO.replace('kmh', 'mph')
    .replace('144.000', '89.477')
    .replace('180.000', '111.847'),
  'VBO created in the evening': VBO.replace('09:25:00', '23:00:00'),
  'GPX with the speed in extensions': GPX.replace(
    /<speed>.*<\/speed>/g,
    '<extensions>$&</extensions>',
  ),
  'GPX with a namespace prefix': GPX.replace(/<(\/?)(\w)/g, '<$1g:$2'),
  'GPX with a commented-out point': GPX.replace(
    '</trkseg>',
    '<!-- <trkpt lat="1" lon="1"><time>2026-06-14T09:30:02Z</time></trkpt> -->$&',
  ),
  'GPX cut off within a point': GPX.replace(
    /<\/trkseg>.*/,
    '<trkpt lat="1" lon="1"><ti',
  ),
};

test.each(Object.entries({ ...SAMPLE_FILES, ...VARIANTS }))(
  'reads the times, positions and speeds of %s',
  (_, text) => {
    expect(readRecording(text).fixes).toMatchObject(EXPECTED_FIXES);
  },
);

test.each([
  ['Wet, then dry', RACECHRONO_CSV],
  ['Sunday run', VBO],
  ['Grüne Hölle & back', GPX],
  [null, APP_CSV],
])('reads the session name %s', (name, text) => {
  expect(readRecording(text).name).toBe(name);
});

test('reads accuracy and heading', () => {
  expect(readRecording(TRACKADDICT_CSV).fixes[0]).toMatchObject({
    accuracyM: 4.5,
    headingDeg: 90.5,
  });
});

test('reads an empty cell and -1 as unknown', () => {
  const [fix] = readRecording(APP_CSV.replace('144,4.5,90.5', '-1,,-1')).fixes;
  expect(fix).toMatchObject({
    speedKmh: null,
    accuracyM: null,
    headingDeg: null,
  });
});

test.each([
  ['t', 40],
  ['Time', 40000],
  ['Time (ms)', 40],
])('reads 40 in the column %s as %i ms', (heading, expectedMs) => {
  expect(readRecording(`${heading},lat,lon\n40,50,6`).fixes[0].t).toBe(
    expectedMs,
  );
});

test('keeps repeated, stale and corrupt-speed fixes in file order', () => {
  const { fixes } = readRecording(
    't,lat,lon,speedKmh\n2,50,6,9\n2,50,6,9\n1,50,6,138093',
  );
  expect(fixes.map(fix => [fix.t, fix.speedKmh])).toEqual([
    [2, 9],
    [2, 9],
    [1, 138093],
  ]);
});

test.each([
  ['km/h', 1],
  ['mph', 1.609344],
  ['m/s', 3.6],
  ['knots', 1.852],
])(
  'infers from the positions that an unlabelled speed is in %s',
  (_, kmhPerUnit) => {
    const rows = LAP_FIXES.map(({ t, lat, lon, speedKmh }) => [
      t,
      lat,
      lon,
      speedKmh / kmhPerUnit,
    ]);
    const { fixes } = readRecording(['t,lat,lon,Speed', ...rows].join('\n'));
    expect(fixes[0].speedKmh).toBeCloseTo(LAP_FIXES[0].speedKmh);
  },
);

test('dates a VBO by the next day if its first fix follows midnight', () => {
  const text = VBO.replace('09:25:00', '23:59:00').replaceAll(' 0930', ' 0001');
  expect(readRecording(text).fixes[0].t).toBe(
    Date.UTC(2026, 5, 15, 0, 1, 0, 250),
  );
});

test('reads multi-line cells that span the end of a slice', () => {
  const note = `"${'a line of notes\n'.repeat(20)}"`;
  const rows = LAP_FIXES.map(({ t, lat, lon }) => [t, note, lat, lon]);
  const { fixes } = readRecording(['t,note,lat,lon', ...rows].join('\n'));
  expect(fixes.map(fix => fix.t)).toEqual(LAP_FIXES.map(fix => fix.t));
});

test.each(['csv', 'gpx', 'vbo'])('reads %s in slices', format => {
  const text = writeRecording(format, {
    fixes: Array(4).fill(LAP_FIXES).flat(),
  });
  const [firstProgress] = readRecordingInSlices(text);
  expect(firstProgress).toBeLessThan(0.3);
});

test.each([
  ['an empty file', ' \n', 'The file is empty'],
  ['a ZIP archive', 'PK\u0003\u0004\u0000\u0000', 'not a UTF-8 text file'],
  ['a KML file', '<?xml version="1.0"?><kml></kml>', 'not a GPX or VBO'],
  [
    'a table of lap times',
    'Lap,Time\n1,9:45.70',
    'latitude and longitude columns',
  ],
  ['a header alone', 't,lat,lon\n', 'no recorded positions'],
  ['a CSV without times', 'lat,lon\n50,6', 'no time column'],
  ['a GPX without times', GPX.replace(/<time>.*<\/time>/g, ''), 'no times'],
  [
    'times rounded by a spreadsheet',
    LAP_CSV.replace(/^\d+/gm, '1.78142E+12'),
    'were rounded',
  ],
  [
    'an ambiguous date',
    RACEBOX_CSV.replace('2026-06-14T', '06/07/2026 '),
    'Line 2: “06/07/2026',
  ],
  [
    'a spreadsheet error value',
    APP_CSV.replace('1781429401250', '#DIV/0!'),
    'Line 3: “#DIV/0!”',
  ],
  [
    'a lost decimal point',
    APP_CSV.replace('50.3501', '503.501.000'),
    'Line 3: “503.501.000”',
  ],
  [
    'unquoted decimal commas',
    APP_CSV.replaceAll('.', ','),
    'Line 2 has more values',
  ],
  [
    'an unclosed quote',
    APP_CSV.replace('180', '"180'),
    'Line 3: a quotation mark',
  ],
  [
    'a word in a later slice',
    `t,lat,lon\n${'1,50,6\n'.repeat(9998)}1,north,6`,
    'Line 10000: “north”',
  ],
  [
    'a VBO time of day of 99 minutes',
    VBO.replace('093001', '099901'),
    'Line 18: “099901.25”',
  ],
  [
    'a VBO date in month 14',
    VBO.replace('14/06', '06/14'),
    '“06/14/2026” is not a date',
  ],
  [
    'an unclosed GPX point',
    GPX.replace('</trkpt>', ''),
    'Line 5: the GPX is damaged',
  ],
])('names the cause for %s', (_, text, expectedMessage) => {
  expect(() => readRecording(text)).toThrow(expectedMessage);
});

test('accepts a file of exactly the size limit', () => {
  expect(() => assertFileSize(MAX_FILE_SIZE_BYTES)).not.toThrow();
});
