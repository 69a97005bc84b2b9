import fc from 'fast-check';
import {
  formatBerlinTime,
  getBerlinDate,
  parseBerlinTime,
} from '../../src/trackInfo/berlinTime';

const referenceFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Berlin',
  dateStyle: 'short',
  timeStyle: 'short',
});

function matchesReference(epochMs) {
  return (
    `${getBerlinDate(epochMs)} ${formatBerlinTime(epochMs)}` ===
    referenceFormat.format(epochMs)
  );
}

test('matches the time-zone database at random instants from 2000 to 2060', () => {
  const instants = fc.integer({ min: Date.UTC(2000), max: Date.UTC(2060) });

  fc.assert(fc.property(instants, matchesReference), {
    seed: 1,
    numRuns: 1000,
  });
});

test('matches the time-zone database around every clock change until 2060', () => {
  const instants = [];
  for (let year = 2000; year <= 2060; year += 1) {
    for (let day = 24; day <= 31; day += 1) {
      for (const monthIndex of [2, 9]) {
        const candidateMs = Date.UTC(year, monthIndex, day, 1);
        instants.push(candidateMs - 1, candidateMs);
      }
    }
  }

  expect(instants.filter(epochMs => !matchesReference(epochMs))).toEqual([]);
});

test.each([
  ['2026-03-29', '01:59', '2026-03-29T00:59:00Z'],
  ['2026-03-29', '03:00', '2026-03-29T01:00:00Z'],
  ['2026-10-25', '02:30', '2026-10-25T00:30:00Z'],
  ['2026-10-25', '03:00', '2026-10-25T02:00:00Z'],
  ['2026-10-25', '24:00', '2026-10-25T23:00:00Z'],
  ['2026-01-31', '09:16:02', '2026-01-31T08:16:02Z'],
])('parses %s %s in Berlin as %s', (date, timeOfDay, expected) => {
  expect(parseBerlinTime(date, timeOfDay)).toBe(Date.parse(expected));
});
