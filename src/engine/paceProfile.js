import { track } from '../track';

const SPORTS_CAR = {
  lateralMps2: 10,
  brakingMps2: 9,
  accelerationMps2: 4.5,
  topSpeedMps: 75,
  // The curvature by which the driver judges each point.
  curvatures: track.racingLine.curvature,
};

/** Returns the length of the racing line between each point and the next. */
function getRacingLineSteps() {
  const { xM, yM } = track.racingLine;
  return xM.map((x, index) => {
    const nextIndex = (index + 1) % track.pointCount;
    return Math.hypot(xM[nextIndex] - x, yM[nextIndex] - yM[index]);
  });
}

/**
 * Returns the speed in m/s at each point of the racing line for `vehicle`,
 * limited by grip, braking and acceleration, then scaled to `lapTimeSec`.
 */
export function createPaceProfile({ lapTimeSec, vehicle = SPORTS_CAR }) {
  const { lateralMps2, brakingMps2, accelerationMps2, topSpeedMps } = vehicle;
  const { pointCount } = track;
  const stepsM = getRacingLineSteps();
  const speeds = vehicle.curvatures.map(curvature =>
    Math.min(topSpeedMps, Math.sqrt(lateralMps2 / Math.abs(curvature))),
  );
  // Two laps in each direction carry the limits across the start of the loop.
  for (let count = 0; count < 2 * pointCount; count++) {
    const index = count % pointCount;
    const nextIndex = (count + 1) % pointCount;
    const availableMps2 =
      accelerationMps2 * (1 - (speeds[index] / topSpeedMps) ** 2);
    speeds[nextIndex] = Math.min(
      speeds[nextIndex],
      Math.sqrt(speeds[index] ** 2 + 2 * availableMps2 * stepsM[index]),
    );
  }
  for (let count = 2 * pointCount - 1; count >= 0; count--) {
    const index = count % pointCount;
    const nextSpeedMps = speeds[(count + 1) % pointCount];
    speeds[index] = Math.min(
      speeds[index],
      Math.sqrt(nextSpeedMps ** 2 + 2 * brakingMps2 * stepsM[index]),
    );
  }
  const unscaledTimeSec = stepsM.reduce(
    (totalSec, stepM, index) => totalSec + stepM / speeds[index],
    0,
  );
  return speeds.map(speedMps => (speedMps * unscaledTimeSec) / lapTimeSec);
}
