import {
  ARROW_VIEW_BOX_SIZE,
  createArrowPath,
} from '../../src/components/corners/arrowPath';
import { getBearingDeg } from '../../src/utils/math';

const SEVERITIES = [1, 2, 3, 4, 5, 6];

function parsePolylines(path) {
  return path
    .split('M')
    .slice(1)
    .map(polyline =>
      polyline.split('L').map(point => point.split(' ').map(Number)),
    );
}

function getTipOffsetX(direction, severity) {
  const [shaft] = parsePolylines(createArrowPath(direction, severity));
  return shaft.at(-1)[0] - shaft[0][0];
}

function getExitBearingDeg(severity) {
  const [shaft] = parsePolylines(createArrowPath('R', severity));
  const [[fromX, fromY], [toX, toY]] = shaft.slice(-2);
  return getBearingDeg(toX - fromX, fromY - toY);
}

test.each(SEVERITIES)(
  'grade %i points to the side of its direction',
  severity => {
    expect(getTipOffsetX('L', severity)).toBeLessThan(0);
    expect(getTipOffsetX('R', severity)).toBeGreaterThan(0);
  },
);

test.each(SEVERITIES.slice(1))(
  'grade %i bends less than the one below',
  severity => {
    expect(getExitBearingDeg(severity)).toBeLessThan(
      getExitBearingDeg(severity - 1),
    );
  },
);

test.each(SEVERITIES)('grade %i fits the view box', severity => {
  const coordinates = parsePolylines(createArrowPath('L', severity)).flat(2);

  expect(Math.min(...coordinates)).toBeGreaterThan(0);
  expect(Math.max(...coordinates)).toBeLessThan(ARROW_VIEW_BOX_SIZE);
});
