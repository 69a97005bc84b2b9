import {
  createScales,
  downsamplePoints,
  getValueAt,
  layOutSectionLabels,
} from '../../src/components/charts/chartLayout';
import { formatTimeGap } from '../../src/components/sessions/timeGap';
import { downsampleFixes } from '../../src/components/sessions/traceFixes';
import { LAYOUTS } from '../../src/engine/layouts';
import { getSectionAt } from '../../src/track';

const POINTS = [100, 200, 150, null, 120, 110, 130].map((value, index) => ({
  distanceM: 10 * index,
  value,
}));

test.each([
  ['interpolates between points', 5, 150],
  ['is null in a gap', 25, null],
  ['is null past the last point', 61, null],
])('the value at the cursor %s', (_, distanceM, expectedValue) => {
  expect(getValueAt(POINTS, distanceM)).toBe(expectedValue);
});

test('downsampling keeps both ends and both edges of a gap', () => {
  const values = downsamplePoints(POINTS, 1000).map(point => point.value);

  expect(values).toEqual([100, 150, null, 120, 130]);
});

test.each(Object.keys(LAYOUTS))(
  'each label of a %s lap points into its section',
  layout => {
    const { startDistM, lengthM } = LAYOUTS[layout];
    const { scaleX } = createScales({
      series: [],
      lengthM,
      width: 660,
      height: 160,
    });

    const labels = layOutSectionLabels(scaleX, startDistM);

    expect(labels.length).toBeGreaterThan(4);
    for (const { name, tickX } of labels) {
      expect(getSectionAt(startDistM + scaleX.invert(tickX)).name).toBe(name);
    }
  },
);

test('a parked car adds two points to a trace', () => {
  const fixes = Array(10000).fill({ lat: 50.34, lon: 6.95, speedKmh: 0 });

  expect(downsampleFixes(fixes)).toHaveLength(2);
});

test('a gap equals the difference of the two displayed times', () => {
  // 9:58.41 against 9:45.70.
  expect(formatTimeGap(598419, 585700)).toBe('+12.71');
});
