import fc from 'fast-check';
import { decodeFixes, encodeFixes } from '../../src/storage/fixCodec';

const FIX = {
  t: 1781424000000,
  lat: 50.3378,
  lon: 6.9507,
  speedKmh: 120,
  accuracyM: 4,
  distM: 41,
};

function createNumberArbitrary(min, max) {
  return fc.double({ min, max, noNaN: true });
}

const fixesArbitrary = fc.array(
  fc.record({
    t: fc.oneof(fc.integer({ min: 0, max: 4e12 }), fc.nat(5000)),
    lat: createNumberArbitrary(-90, 90),
    lon: createNumberArbitrary(-180, 180),
    speedKmh: createNumberArbitrary(0, 450),
    accuracyM: fc.option(createNumberArbitrary(0, 30)),
    distM: fc.option(createNumberArbitrary(0, 21000)),
  }),
);

test.each([
  ['t', 0],
  ['lat', 5.001e-7],
  ['lon', 5.001e-7],
  ['speedKmh', 0.05001],
  ['accuracyM', 0.05001],
  ['distM', 0.05001],
])('a round trip keeps %s within %d', (field, tolerance) => {
  fc.assert(
    fc.property(fixesArbitrary, fixes => {
      const decodedFixes = decodeFixes(encodeFixes(fixes));

      expect(decodedFixes).toHaveLength(fixes.length);
      fixes.forEach((fix, index) => {
        const value = decodedFixes[index][field];
        expect(value === null).toBe(fix[field] === null);
        expect(Math.abs(value - fix[field])).toBeLessThanOrEqual(tolerance);
      });
    }),
    { seed: 1 },
  );
});

test('a block needs no escaping in JSON', () => {
  fc.assert(
    fc.property(fixesArbitrary, fixes => {
      const block = encodeFixes(fixes);

      expect(Buffer.byteLength(JSON.stringify(block))).toBe(block.length + 2);
    }),
    { seed: 1 },
  );
});

test('decoding rejects a block that ends inside a fix', () => {
  const block = encodeFixes([FIX]);

  for (let length = 1; length < block.length; length++) {
    expect(() => decodeFixes(block.slice(0, length))).toThrow(
      /truncated|ends inside/,
    );
  }
});

test('decoding rejects a character outside the alphabet', () => {
  expect(() => decodeFixes(`ü${encodeFixes([FIX])}`)).toThrow('index 0');
});
