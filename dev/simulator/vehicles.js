import { track } from '../../src/track';
import { interpolate } from '../../src/utils/math';
import { createRandom } from './random';

const GRIP_VARIATION = 0.15;
const POINTS_PER_GRIP_SAMPLE = 60;

/**
 * Returns a seeded car and driver for `createPaceProfile`. The line, the use
 * of grip in each corner and the braking points all differ from the reference
 * lap by which the engine predicts.
 */
export function createRandomVehicle(seed) {
  const { nextUniform } = createRandom(-seed);
  const racingLineShare = nextUniform();
  const gripFactors = Array.from(
    { length: Math.ceil(track.pointCount / POINTS_PER_GRIP_SAMPLE) + 1 },
    () => nextUniform(1 - GRIP_VARIATION, 1 + GRIP_VARIATION),
  );
  return {
    lateralMps2: nextUniform(9, 12),
    brakingMps2: nextUniform(7, 10.5),
    accelerationMps2: nextUniform(3.5, 6),
    topSpeedMps: nextUniform(65, 80),
    curvatures: track.curvature.map((curvature, index) => {
      const position = index / POINTS_PER_GRIP_SAMPLE;
      const gripFactor = interpolate(
        gripFactors[Math.floor(position)],
        gripFactors[Math.floor(position) + 1],
        position % 1,
      );
      return (
        interpolate(
          curvature,
          track.racingLine.curvature[index],
          racingLineShare,
        ) / gripFactor
      );
    }),
  };
}
