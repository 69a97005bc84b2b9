import fc from 'fast-check';
import {
  EXPORT_FORMATS,
  readRecording,
  TransferError,
  writeRecording,
} from '../../src/formats';
import { APP_CSV, SAMPLE_FILES } from './sampleFiles';

const RUN_OPTIONS = { seed: 7, numRuns: 300 };
const TOKENS = [
  ...[
    '',
    '"',
    ',',
    ';',
    ' ',
    '\n',
    '\r',
    '#',
    '-',
    ':',
    '\ufeff',
    '1e999',
    'NaN',
  ],
  ...[
    '<',
    '>',
    '&',
    '<!--',
    '<![CDATA[',
    '<?',
    '<trkpt>',
    '</trkpt>',
    '<trkpt/>',
  ],
  ...[
    '<__proto__>',
    '<!DOCTYPE',
    '[data]',
    '[header]',
    'constructor',
    'deg',
    'gps',
  ],
];

const fragmentArbitrary = fc.oneof(
  fc.constantFrom(...TOKENS),
  fc.string({ unit: 'binary' }),
);
const editArbitrary = fc.record({
  offset: fc.noBias(fc.nat(1000)),
  deleteCount: fc.nat(12),
  insertion: fragmentArbitrary,
});

function applyEdit(text, { offset, deleteCount, insertion }) {
  const index = offset % (text.length + 1);
  return text.slice(0, index) + insertion + text.slice(index + deleteCount);
}

function isValidFix({ t, lat, lon, ...measurements }) {
  return (
    Number.isSafeInteger(t) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    Object.values(measurements).every(value => value === null || value >= 0)
  );
}

function givesFixesOrClearError(text) {
  try {
    return readRecording(text).fixes.every(isValidFix);
  } catch (error) {
    return error instanceof TransferError && /^[A-Z].+\.$/.test(error.message);
  }
}

test.each(Object.entries(SAMPLE_FILES))(
  'a corrupted %s gives valid fixes or a one-line error',
  (_, text) => {
    const corruptedTextArbitrary = fc
      .array(editArbitrary, { minLength: 1, maxLength: 4 })
      .map(edits => edits.reduce(applyEdit, text));
    fc.assert(
      fc.property(corruptedTextArbitrary, givesFixesOrClearError),
      RUN_OPTIONS,
    );
  },
);

test.each(EXPORT_FORMATS)(
  'no session name changes the fixes of a %s export',
  format => {
    const { fixes } = readRecording(APP_CSV);
    const readBackFixes = name =>
      readRecording(writeRecording(format, { name, fixes })).fixes;
    const expectedFixes = readBackFixes('Plain');
    fc.assert(
      fc.property(fc.array(fragmentArbitrary), fragments => {
        expect(readBackFixes(fragments.join(''))).toEqual(expectedFixes);
      }),
      RUN_OPTIONS,
    );
  },
);
