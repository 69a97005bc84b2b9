import { parseDateTime } from '../../src/formats/times';

test.each([
  '2026-13-01T10:00:00Z',
  '2026-06-45T10:00:00Z',
  '2026-02-29T10:00:00Z',
  '2026-06-14T24:00:00Z',
])('rejects the impossible time %s', text => {
  expect(parseDateTime(text)).toBeNaN();
});

test('accepts a leap day', () => {
  expect(parseDateTime('29.02.2028 10:00:00')).toBe(Date.UTC(2028, 1, 29, 10));
});
